import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '@/testing/actions';
import { launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';

const server = serverForTests();

test('the first run asks for the position and finds the area, and the next goes straight to the menu', async () => {
  Object.assign(phone, { locationAsked: false, locationAllowed: true, position: { lat: 18.5153, lng: 73.8568 } });
  await launchApp(server);
  await screen.findByText('We deliver here');
  await press('See the menu');
  await screen.findByRole('tab', { name: 'Home' });

  server.signal.cut();
  const app = await launchApp(server);
  await waitFor(() => expect(app.path()).toBe('/home'));
});

test('someone who has an area is not asked for their position at the start', async () => {
  phone.locationAsked = false;
  await launchApp(server, { area: await server.coverage() });
  await screen.findByRole('button', { name: 'Add Chicken 65' });
  expect(phone.locationAsked).toBe(false);
});

test('with location refused, a PIN code outside every area names the served cities and still allows browsing', async () => {
  const app = await launchApp(server);
  await press('Use my location');
  await screen.findByText(/Type your PIN code instead/);
  await type('PIN code', '302 001');
  await screen.findByText('Not yet in your area');
  expect(screen.getByText('We deliver in parts of Hyderabad, Lucknow and Pune.')).toBeTruthy();
  await press('Browse the menu');
  await waitFor(() => expect(app.path()).toBe('/home'));
});

test('a closed kitchen is said to be closed', async () => {
  const { token } = await server.signIn('9000000011');
  await server.as(token).patch('/kitchen', { open: false });
  await launchApp(server);
  await type('PIN code', '500001');
  await screen.findByText('Not yet in your area');
  expect(screen.getByText('The kitchen for this area is closed just now.')).toBeTruthy();
});

test('a short PIN code is explained, and a failed look-up can be tried again', async () => {
  await launchApp(server);
  await type('PIN code', '4110');
  await press('Check PIN code');
  await screen.findByText('Enter a 6-digit PIN code.');

  server.signal.cut();
  await type('PIN code', '४११००१');
  await screen.findByText(/could not reach the server/);
  server.signal.restore();
  await press('Try again');
  await screen.findByText('We deliver here');
});
