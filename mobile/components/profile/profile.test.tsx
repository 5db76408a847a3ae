import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '@/testing/actions';
import { appModule, closeApp, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';

const server = serverForTests();

const kept = () => [...phone.storage.values(), ...phone.keychain.values()].join();

test('a customer reorders, calls the kitchen and deletes their data, which empties storage and keychain', async () => {
  const account = await server.signIn('9753108642', 'Zubeida Qwertywala');
  const dish = (await server.menu()).dishes.find(({ name }) => name === 'Chicken Seekh Kebab');
  const request = {
    lines: [{ dishId: dish?.id, portion: 'full', qty: 2 }],
    paymentMethod: 'cod',
    address: { line1: 'Xanadu Towers', pincode: '411001' },
  };
  await server.as(account.token).post('/orders', request, { headers: { 'Idempotency-Key': 'first' } });
  const app = await launchApp(server, { at: '/orders', account, area: await server.coverage() });
  await press('Reorder');
  await screen.findByRole('button', { name: 'Checkout · ₹450' });

  await press('Back');
  await press('Profile', 'tab');
  await press('Help');
  await press(/Call the kitchen/);
  expect(phone.openedUrls).toEqual(['tel:9000000000']);

  await press('Back');
  await waitFor(() => expect(kept()).toMatch(/Xanadu/));
  await press('Delete my data');
  await screen.findByText(/Order #1 will be cancelled/);
  fireEvent.press(screen.getByLabelText('Delete my data'));
  await screen.findByText('Where should we deliver?');
  expect(app.path()).toBe('/');
  await waitFor(() => expect(kept()).not.toMatch(/Zubeida|9753108642|Xanadu|Seekh/));
  expect(kept()).not.toContain(account.token);
  await expect(server.as(account.token).get('/me')).rejects.toMatchObject({ status: 401 });
});

test('when the reply to deleting the account is lost, the app says so, and then that the data is deleted', async () => {
  const account = await server.signIn('9753108643', 'Zubeida Qwertywala');
  await launchApp(server, { at: '/profile', account, area: await server.coverage() });
  await press('Delete my data');
  await screen.findByText(/This cannot be undone/);
  const { api } = appModule('@/lib/api/client');
  jest.spyOn(api, 'delete').mockImplementationOnce(async () => {
    server.signal.cut();
    await server.as(account.token).delete('/me');
    throw new (appModule('@/lib/api/errors').Unreachable)();
  });
  fireEvent.press(screen.getByLabelText('Delete my data'));
  await screen.findByText(/may already be deleted/);

  await closeApp();
  server.signal.restore();
  await launchApp(server);
  await screen.findByText('Your data has been deleted.');
  await waitFor(() => expect(kept()).not.toMatch(/Zubeida|9753108643/));
});
