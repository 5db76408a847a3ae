import { waitFor } from '@testing-library/react-native';
import { appModule, bootApp } from '@/testing/app';
import { ScriptedSocket } from '@/testing/scripted-socket';
import { serverForTests } from '@/testing/server';

const server = serverForTests();
const leavers = [];
afterEach(() => leavers.splice(0).forEach((leave) => leave()));

function join(token) {
  const subscriber = { connected: jest.fn(), received: jest.fn() };
  const leave = appModule('@/lib/live/connection').joinLive(token, subscriber);
  leavers.push(leave);
  return { ...subscriber, leave };
}
const stateOf = (token) => appModule('@/lib/live/connection').useLiveStates.getState().states.get(token);

test('users of a token share one socket, which closes when the last one leaves', async () => {
  const socket = new ScriptedSocket();
  await bootApp(server, { socket });
  const first = join('token');
  await waitFor(() => expect(first.connected).toHaveBeenCalledTimes(1));
  const second = join('token');
  expect(second.connected).toHaveBeenCalledTimes(1);
  expect(socket.openCount).toBe(1);

  first.leave();
  socket.emit('menu', { kitchenId: 'k' });
  expect(first.received).not.toHaveBeenCalled();
  expect(second.received).toHaveBeenCalledWith('menu', { kitchenId: 'k' });
  second.leave();
  expect(socket.openCount).toBe(0);
});

test('a real socket comes back after a server restart, and hears each event once', async () => {
  const { token } = await server.signIn('9000000001');
  const [dish] = (await server.menu()).dishes;
  await bootApp(server);
  const cook = join(token);
  await waitFor(() => expect(stateOf(token)).toBe('connected'));

  await server.restart();
  await waitFor(() => expect(cook.connected).toHaveBeenCalledTimes(2));
  await server.as(token).patch(`/dishes/${dish.id}`, { available: false });
  await server.as(token).patch(`/dishes/${dish.id}`, { available: true });
  await waitFor(() => expect(cook.received.mock.calls.map(([, { dish }]) => dish.available)).toEqual([false, true]));
});

test('a socket whose account token has died signs the device out instead of retrying', async () => {
  const account = await server.signIn('9876500021');
  await bootApp(server, { account });
  join(account.token);
  await waitFor(() => expect(stateOf(account.token)).toBe('connected'));

  await server.as(account.token).post('/auth/sign-out', {});
  await waitFor(() => expect(appModule('@/store/session').accountToken()).toBeNull());
  expect(stateOf(account.token)).toBe('refused');
});
