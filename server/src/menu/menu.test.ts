import { expect, test } from 'vitest';
import { heard, openPune } from '../testing/fixtures';
import { findDish } from '../testing/people';

test('an unchanged menu is a 304, and a sold-out dish changes it and reaches open menus', async () => {
  const { server, kitchen } = await openPune();
  const { id, kitchenId } = await findDish(server, 'Butter Chicken');
  const path = `/kitchens/${kitchenId}/menu`;
  const cached = { 'if-none-match': (await server.as().get(path)).headers.get('etag') as string };
  const socket = await server.connect();
  await socket.emitWithAck('menu.watch', { kitchenId });
  const changes = heard(socket, 'menu');
  expect((await server.as().get(path, undefined, cached)).status).toBe(304);

  await kitchen.patch(`/dishes/${id}`, { available: false });

  await expect.poll(() => changes).toEqual([{ kitchenId, dish: { id, available: false } }]);
  const { dishes } = (await server.as().get(path, undefined, cached)).body;
  expect(dishes.filter(({ available }) => !available)).toMatchObject([{ id }]);
});
