import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '@/testing/actions';
import { appModule, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';

const server = serverForTests();

async function register(number) {
  await type('Mobile number', number);
  await press('Send code');
  await press('Use this code');
  await type('Your name', 'आशा कुलकर्णी');
  await press('Create account');
}

async function expectHomeWithNoHistory(app) {
  await waitFor(() => expect(app.path()).toBe('/home'));
  await screen.findByRole('tab', { name: 'Home', selected: true });
  expect(app.router.canGoBack()).toBe(false);
  expect(phone.pressBackExitsApp()).toBe(true);
}

test('acceptance check 2: after registration Home shows, and back exits the app', async () => {
  const app = await launchApp(server);
  await press('Sign in');
  await register('+91 98765-43210');
  await expectHomeWithNoHistory(app);
  expect(phone.keychain.get('account')).toContain('आशा कुलकर्णी');
  expect([...phone.storage.values()].join()).not.toContain(appModule('@/store/session').accountToken());
});

test.each([
  ['/cart', '9876500001'],
  ['/profile', '9876500002'],
])('acceptance check 2: also when sign-up began from %s, and the cart is kept', async (from, number) => {
  const { kitchen, dishes } = await server.menu();
  const [{ id, name, category, portions }] = dishes;
  const line = {
    dishId: id,
    name,
    category,
    portion: portions[0].name,
    qty: 2,
    unitPricePaise: portions[0].pricePaise,
  };
  const app = await launchApp(server, {
    area: await server.coverage(),
    cart: { kitchenId: kitchen.id, lines: [line] },
  });
  for (const path of ['/home', from]) {
    await waitFor(() => expect(app.path()).toBe(path));
    app.router.navigate(path === from ? '/sign-in' : from);
  }
  await register(number);
  await expectHomeWithNoHistory(app);
  expect(appModule('@/store/cart').useCart.getState().lines).toEqual([line]);
});

test('an unreachable server offers "Try again" and stores nothing; a wrong code can be retried', async () => {
  await server.signIn('9876500003');
  await server.advance(60_000);
  const app = await launchApp(server, { at: '/sign-in' });
  await type('Mobile number', '98765');
  await press('Send code');
  await screen.findByText('Enter a 10-digit Indian mobile number.');

  server.signal.cut();
  await type('Mobile number', '9876500003');
  await press('Send code');
  await screen.findByText(/could not reach the server/);
  server.signal.restore();
  await press('Try again');

  const [code] = /\d{6}/.exec((await screen.findByText(/Your demo code is/)).props.children);
  expect(screen.getByRole('button', { name: /Resend code in \d+ s/ })).toBeDisabled();
  await type('One-time code', code === '000000' ? '111111' : '000000');
  await waitFor(() => expect(screen.getByLabelText('One-time code').props['aria-invalid']).toBe(true));
  expect(phone.keychain.size).toBe(0);

  await type('One-time code', code);
  await expectHomeWithNoHistory(app);
});

test('demo staff land on their console, and other roles’ links lead back to it', async () => {
  const first = await launchApp(server, { at: '/sign-in' });
  await press(/Kitchen · 9000000001/);
  await waitFor(() => expect(first.path()).toBe('/kitchen'));

  for (const at of ['/', '/cart', '/rider']) {
    const app = await launchApp(server, { at });
    await waitFor(() => expect(app.path()).toBe('/kitchen'));
  }
});
