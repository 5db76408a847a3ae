import { screen, waitFor } from '@testing-library/react-native';
import { press } from '@/testing/actions';
import { launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';
import { shiftForTests } from '@/testing/shift';

const server = serverForTests();
const { staff, orderAt, read, takeTo } = shiftForTests(server);

test('the bell rings until every order is answered, on the menu tab too, with the screen kept awake', async () => {
  await launchApp(server, { at: '/kitchen/menu', account: staff.cook });
  await waitFor(() => expect(phone.isKeptAwake).toBe(true));
  expect(phone.isRinging).toBe(false);

  const [first, second] = [await orderAt('placed'), await orderAt('placed')];
  await screen.findByText('2 new orders are waiting');
  await waitFor(() => expect(phone.isRinging).toBe(true));
  await takeTo(first.id, 'accepted');
  await screen.findByText('1 new order is waiting');
  expect(phone.isRinging).toBe(true);

  await press('See orders');
  await press('Accept');
  await press('Accept · 20 min');
  await waitFor(() => expect(phone.isRinging).toBe(false));
  expect(await read(second.id)).toMatchObject({ status: 'accepted', prepMinutes: 20 });
});

test('a cook can call the customer, and signing out silences the bell', async () => {
  const order = await orderAt('placed');
  await launchApp(server, { at: '/kitchen', account: staff.cook });
  await press(/^Call Imran/);
  expect(phone.openedUrls).toEqual([`tel:${order.contactPhone}`]);
  await waitFor(() => expect(phone.isRinging).toBe(true));

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Yes, sign out');
  await waitFor(() => expect([phone.isRinging, phone.isKeptAwake]).toEqual([false, false]));
});
