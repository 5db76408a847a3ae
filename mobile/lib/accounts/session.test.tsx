import { screen, waitFor } from '@testing-library/react-native';
import { press } from '@/testing/actions';
import { appModule, bootApp, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';
import { shiftForTests } from '@/testing/shift';

const server = serverForTests();
const { guestOrderAt } = shiftForTests(server);
const onDevice = () => [...phone.storage.values(), ...phone.keychain.values()].join();
const splash = () => screen.findByRole('button', { name: 'Use my location' });

test('scenario 9: a keychain read that throws is tried again, and nobody is signed out', async () => {
  const account = await server.signIn('9000000002');
  await bootApp(server, { account });
  expect(phone.keychainOptions.get('account')).toEqual({ keychainAccessible: 'after first unlock' });

  phone.failingKeychainReads = 2;
  let app = await launchApp(server);
  await waitFor(() => expect(app.path()).toBe('/rider'));

  phone.failingKeychainReads = Infinity;
  app = await launchApp(server);
  await screen.findByText(/could not read its saved data/);
  expect(phone.keychain.get('account')).toContain(account.token);
  phone.failingKeychainReads = 0;
  await press('Try again');
  await waitFor(() => expect(app.path()).toBe('/rider'));
});

test('tokens that outlive a reinstall are wiped on the first run', async () => {
  await bootApp(server, { account: await server.signIn('9876500011'), guestTokens: { order: 'guest-token' } });
  phone.storage.clear();
  await launchApp(server);
  await splash();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test('a dead token signs out to Splash and leaves nothing on the device', async () => {
  const account = await server.signIn('9876500012', 'Zubeida Contractor');
  const app = await launchApp(server, { account, area: await server.coverage(), at: '/home' });
  await screen.findByRole('tab', { name: 'Home' });
  app.router.push('/settings');
  await appModule('@/store/device-store').createDeviceStore('later', {}, { secure: true }).save({ by: 'Zubeida' });

  await server.as(account.token).post('/auth/sign-out', {});
  await appModule('@/lib/accounts/session').checkSession();
  await splash();
  expect(app.router.canGoBack()).toBe(false);
  await waitFor(() => expect(onDevice()).not.toMatch(/Zubeida|9876500012/));
  expect(phone.keychain.size).toBe(0);
});

describe('the stored query cache', () => {
  const query = (queryFn) => ({ queryKey: ['mine'], queryFn, retry: false, meta: { persist: true } });
  async function start(options) {
    await bootApp(server, options);
    await appModule('@/lib/start-up').restoreDevice();
    return appModule('@/lib/query-client').queryClient;
  }

  test('keeps data through a failed refetch, holds only what asks for it, and serves one account only', async () => {
    let client = await start({ account: await server.signIn('9876500013') });
    await client.fetchQuery(query(async () => 'kept'));
    await client.prefetchQuery(query(() => Promise.reject(new Error('offline'))));
    await client.fetchQuery({ queryKey: ['passing'], queryFn: async () => 'dropped' });
    await waitFor(() => expect(onDevice()).toContain('"errorUpdateCount":1'));

    client = await start();
    expect(client.getQueryState(['mine'])).toMatchObject({ status: 'success', data: 'kept' });
    expect(client.getQueryData(['passing'])).toBeUndefined();

    client = await start({ account: await server.signIn('9876500014') });
    expect(client.getQueryData(['mine'])).toBeUndefined();
  });

  test('never takes a reply that arrives after its account has signed out', async () => {
    await start({ account: await server.signIn('9876500015') });
    const late = appModule('@/lib/api/client').api.get('/me');
    void appModule('@/lib/forget-device').forgetDevice();
    await expect(late).rejects.toThrow('You were signed out');
  });

  test("never takes a guest's order from a reply that arrives after the device was wiped", async () => {
    const { order, guestToken } = await guestOrderAt('placed');
    const client = await start({ guestTokens: { [order.id]: guestToken } });
    const late = appModule('@/lib/orders/api').moveOrder(order.id, { status: 'cancelled' });
    void appModule('@/lib/forget-device').forgetDevice();
    appModule('@/lib/orders/cache').rememberOrder(await late);
    expect(client.getQueryCache().getAll()).toEqual([]);
  });
});

test('what another release stored is opened, whatever its version', async () => {
  await bootApp(server, {});
  phone.storage.set('chicken-mutton.kept', JSON.stringify({ version: 2, state: { dish: 'Nihari' } }));
  const store = appModule('@/store/device-store').createDeviceStore('kept', { dish: '', qty: 1 });
  await store.save({ qty: 2 });
  expect(JSON.parse(phone.storage.get('chicken-mutton.kept')!)).toEqual({
    version: 1,
    state: { dish: 'Nihari', qty: 2 },
  });
});
