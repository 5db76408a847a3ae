import { screen, waitFor } from '@testing-library/react-native';
import { press } from '@/testing/actions';
import { appModule, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { ScriptedSocket } from '@/testing/scripted-socket';
import { serverForTests } from '@/testing/server';
import { shiftForTests } from '@/testing/shift';

const server = serverForTests();
const { staff, orderAt, takeTo } = shiftForTests(server);

const eventOf = ({ id, status, paymentStatus, etaAt, version, updatedAt }) => ({
  orderId: id,
  status,
  paymentStatus,
  etaAt,
  version,
  at: updatedAt,
});

/** Opens the board, after which each of its fetches is answered by the server but held until the test lets it go. */
async function boardWithHeldReplies(lanes: string) {
  const socket = new ScriptedSocket();
  await launchApp(server, { at: '/kitchen', account: staff.cook, socket });
  await screen.findByLabelText(lanes);
  const { api } = appModule('@/lib/api/client');
  const { get } = api;
  const held: (() => void)[] = [];
  let fetches = 0;
  api.get = async (path, options) => {
    if (path !== '/kitchen/orders') return get(path, options);
    fetches++;
    const reply = await get(path, options);
    await new Promise<void>((release) => held.push(release));
    return reply;
  };
  const { kitchenFeed } = appModule('@/lib/kitchen/queue');
  const nextReply = async () => {
    await waitFor(() => expect(held).toHaveLength(1));
    return held.pop()!;
  };
  // One more fetch, asked for while none is under way, takes in any that start-up still has planned.
  const { queryClient } = appModule('@/lib/query-client');
  await waitFor(() => {
    expect(held.length > 0 || queryClient.isFetching() === 0).toBe(true);
    if (held.length === 0) kitchenFeed.refresh();
  });
  (await nextReply())();
  fetches = 0;
  return { socket, kitchenFeed, nextReply, fetches: () => fetches };
}

test('an older reply or event neither rewinds a ticket nor brings one back', async () => {
  const [cooking, leaving] = [await orderAt('accepted'), await orderAt('accepted')];
  const { socket, kitchenFeed, nextReply } = await boardWithHeldReplies('2 Accepted');
  const newcomer = await orderAt('placed');
  kitchenFeed.refresh();
  const releaseOldReply = await nextReply();

  socket.emit('queue', eventOf(await takeTo(cooking.id, 'ready')));
  socket.emit('queue', eventOf(await takeTo(leaving.id, 'delivered')));
  socket.emit('queue', eventOf(cooking));
  releaseOldReply();

  await screen.findByText(`#${newcomer.number}`);
  expect(screen.getByLabelText('0 Accepted')).toBeTruthy();
  expect(screen.getByLabelText('1 Ready')).toBeTruthy();
  expect(screen.queryByText(`#${leaving.number}`)).toBeNull();
});

test('a burst of new orders during a fetch costs one more fetch, and misses none', async () => {
  await orderAt('accepted');
  const { socket, nextReply, fetches } = await boardWithHeldReplies('1 Accepted');
  socket.emit('queue', eventOf(await orderAt('placed')));
  const releaseFirst = await nextReply();
  for (let count = 0; count < 11; count++) socket.emit('queue', eventOf(await orderAt('placed')));

  releaseFirst();
  (await nextReply())();
  await screen.findByLabelText('12 Placed');
  expect(fetches()).toBe(2);
});

test('a failed fetch does not hold up new orders while the board is hidden', async () => {
  const socket = new ScriptedSocket();
  await launchApp(server, { at: '/kitchen', account: staff.cook, socket });
  await screen.findByText('No open orders');
  phone.setAppState('background');
  server.signal.cut();
  socket.emit('queue', eventOf(await orderAt('placed')));
  await screen.findByText('Reconnecting…');
  server.signal.restore();
  await waitFor(() => expect(phone.isRinging).toBe(true));
});

test('a tap redraws its own ticket, and a refetch only those that changed', async () => {
  const tapped = await orderAt('preparing');
  for (let count = 0; count < 3; count++) await orderAt('accepted');
  await launchApp(server, { at: '/kitchen', account: staff.cook });
  await screen.findByLabelText('3 Accepted');
  await screen.findByText(`#${tapped.number}`);
  const drawn = jest.spyOn(appModule('@/lib/kitchen/steps'), 'useIsMoving');

  await press('Mark ready');
  await screen.findByText('Waiting for a rider');
  const newcomer = await orderAt('placed');
  await screen.findByText(`#${newcomer.number}`);
  expect(new Set(drawn.mock.calls.flat())).toEqual(new Set([tapped.id, newcomer.id]));
});
