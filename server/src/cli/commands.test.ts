import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand, scratchFolder, startWithOwner } from '../testing/owner-files';
import { bodyOf, pay, placeOrder } from '../testing/people';
import { testClock } from '../testing/test-server';

test("an owner's commands work beside a running server", async () => {
  const { server, save } = await startWithOwner({ clock: testClock() });
  async function run(...args) {
    const { code, stdout, stderr } = await runCommand(server.database.environment, ...args);
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
    return stdout;
  }
  const { order, customer } = await placeOrder(server, { paymentMethod: 'upi' });
  await pay(customer, order.id);

  await run('staff', 'add', '--name', 'Ravi', '--role', 'Rider', '--kitchen', 'pune', '--phone', '+91 98765-43210');
  const [code] = /\d{6}/.exec(await run('staff', 'code', '09876543210'));
  const { user } = bodyOf(await server.as().post('/auth/otp/verify', { phone: '9876543210', code }));
  expect(user).toMatchObject({ name: 'Ravi', role: 'rider' });

  expect(await run('orders', 'cancel', `#${order.number}`, '--reason', 'Gas ran out')).toContain('will refund ₹450');
  await server.advance(0);
  expect(bodyOf(await customer.get(`/orders/${order.id}`))).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
  });
  expect(await run('export', 'orders', '--from', 'yesterday', '--to', 'today')).toContain(order.id);

  const { path } = await save((await run('export', 'menu', '--kitchen', 'Pune')).replace('full,200.00', 'full,220.00'));
  expect(await run('import', 'menu', path, '--kitchen', 'Pune')).toMatch(/₹200 → ₹220.*0 added, 1 changed, 0 retired/s);
}, 120_000);

test('a mistyped DATA_DIR is one clear message, and starts no empty database', async () => {
  const DATA_DIR = join((await scratchFolder()).folder, 'typo');

  const { code, stdout, stderr } = await runCommand({ DATA_DIR }, 'report', 'day');

  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^There is no database in .*typo[^\n]*\n$/);
  expect(existsSync(DATA_DIR)).toBe(false);
});
