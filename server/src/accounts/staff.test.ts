import { expect, test } from 'vitest';
import { startWithOwner } from '../testing/owner-files';
import { bodyOf, move, placeOrder, PUNE_ADDRESS, puneCrew, signIn, STAFF } from '../testing/people';
import { addStaff, listStaff, removeStaff } from './staff';

test('removing a rider ends their sessions and sockets, names what they carry and frees the login', async () => {
  const { server, owner } = await startWithOwner();
  const { rider, takeTo } = await puneCrew(server);
  const { order } = await placeOrder(server);
  await takeTo(order.id, 'picked_up');
  const socket = await server.connect(rider.token);
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  const login = { channel: 'phone', address: STAFF.rider };
  const asCook = { name: 'Ravi', role: 'kitchen', kitchen: 'Pune', phone: STAFF.rider };
  await expect(addStaff(owner, asCook)).rejects.toThrow(`order ${order.number} under way`);

  const { carrying } = await removeStaff(owner, login);
  await server.advance(0);

  expect(await closed).toBe('io server disconnect');
  expect(carrying.map(({ id }) => id)).toEqual([order.id]);
  expect((await rider.get('/rider/orders')).status).toBe(401);
  expect((await listStaff(owner.db)).map(({ name }) => name)).not.toContain('Pune rider 1');
  expect((await (await signIn(server, STAFF.rider)).get('/rider/orders')).status).toBe(403);
  await expect(removeStaff(owner, login)).rejects.toThrow('No member of staff signs in as 9000000002');
});

test('someone who signed up first can be made staff, and their personal data goes when they are removed', async () => {
  const { server, owner } = await startWithOwner();
  const staff = { name: 'Meera', role: 'kitchen', kitchen: 'lucknow', phone: '9876543210' };
  const customer = await signIn(server, staff.phone);
  bodyOf(await customer.post('/addresses', { ...PUNE_ADDRESS, label: 'Home', city: 'Pune', state: 'Maharashtra' }));
  const { order } = await placeOrder(server, { guestName: undefined, guestPhone: undefined }, customer);
  await expect(addStaff(owner, staff)).rejects.toThrow('is a customer with order');
  await move(customer, order.id, 'cancelled');

  await addStaff(owner, staff);
  expect((await customer.get('/kitchen/orders')).status).toBe(401);
  const cook = await signIn(server, staff.phone);
  await addStaff(owner, { ...staff, name: 'Meera Nair' });
  expect((await cook.get('/kitchen/orders')).status).toBe(200);

  await removeStaff(owner, { channel: 'phone', address: staff.phone });
  const left = await Promise.all(
    ['users', 'addresses', 'orders'].map((table) => owner.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(left)).not.toMatch(/9876543210|Flat 4B/);
});
