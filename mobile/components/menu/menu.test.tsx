import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { press, type } from '@/testing/actions';
import { appModule, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';

// Every part of the screen has some text, so the texts that render show which parts did.
const mockDrawn: unknown[] = [];
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text(props: any) {
      mockDrawn.push(props.children);
      return Text(props);
    },
  };
});

const server = serverForTests();
const openMenu = async () => launchApp(server, { at: '/home', area: await server.coverage() });

test('Add redraws only its own row and the cart bar', async () => {
  await openMenu();
  const add = await screen.findByRole('button', { name: 'Add Chicken 65' });
  // The chips follow the first dishes, and their first draw is not the tap's doing.
  await screen.findByRole('checkbox', { name: 'Boneless' });
  expect(screen.getAllByRole('button', { name: /^Add / }).length).toBeGreaterThan(5);

  mockDrawn.length = 0;
  fireEvent.press(add);
  screen.getByRole('button', { name: /^View cart, 1 item/ });
  const ownRow = [1, '250 g'];
  const cartBar = ['View cart', '1 item · ₹240', 'Add ₹10 more to order'];
  expect(mockDrawn).toEqual([...ownRow, ...cartBar]);
});

test("the sheet adds a portion, and Android's back button closes it without adding", async () => {
  const app = await openMenu();
  await type('Search dishes', 'gosht biriyani');
  await press('Add Mutton Biryani');
  await screen.findByRole('button', { name: /^Add to cart/ });
  // While a modal shows, Android gives its back button to the modal alone.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Add to cart/ })).toBeNull());
  expect(app.path()).toBe('/home');

  await press('Add Mutton Biryani');
  await press(/^Full/, 'radio');
  await press(/^Add to cart/);
  expect(appModule('@/store/cart').useCart.getState().lines).toMatchObject([
    { name: 'Mutton Biryani', portion: 'full', qty: 1 },
  ]);
});

test('scenario 12: after a failed refetch and a restart with no signal, the menu is there, read-only', async () => {
  await openMenu();
  await press('Add Chicken 65');
  await waitFor(() => expect([...phone.storage.values()].join()).toContain('Mutton Nihari'));
  server.signal.cut();
  await appModule('@/lib/query-client').queryClient.refetchQueries();

  await launchApp(server);
  await screen.findByText('You are offline');
  await screen.findByRole('button', { name: /^View cart, 1 item/ });
  await press('Mutton', 'tab');
  expect(await screen.findByRole('button', { name: 'Add Mutton Nihari' })).toBeDisabled();
});
