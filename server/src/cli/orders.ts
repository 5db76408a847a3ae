import { FIELDS, formatRupees, indianDateTime, STATUS_LABELS } from '@chicken-mutton/core';
import type { Command } from 'commander';
import type { OrderRow } from '../db/tables';
import { findOrderById, findOrderByNumber, listOpenOrders } from '../reports/find-orders';
import { checkedBy, day, kitchenIdOf } from './arguments';
import { print, table } from './output';
import { withContext } from './with-context';

function aboutTheMoney({ paymentMethod, paymentStatus, totalPaise }: OrderRow): string {
  if (paymentStatus !== 'refunded') return 'No money had been taken.';
  return paymentMethod === 'cod'
    ? `The rider had collected ${formatRupees(totalPaise)} in cash, which must go back to the customer.`
    : `The running server will refund ${formatRupees(totalPaise)} through the payment gateway.`;
}

export function addOrderCommands(program: Command): void {
  const group = program.command('orders').description('see open orders, and cancel one that is stuck');

  group
    .command('list')
    .description('show the orders that have not ended, oldest first')
    .option('--kitchen <name>', 'only this kitchen')
    .action(async ({ kitchen }: { kitchen?: string }) => {
      const orders = await withContext(async ({ db }) => listOpenOrders(db, await kitchenIdOf(db, kitchen)));
      const rows = orders.map((order) => [
        order.kitchen,
        order.number,
        indianDateTime(order.createdAt).slice(0, 16).replace('T', ' '),
        order.sentToKitchenAt === null ? 'Not paid yet' : STATUS_LABELS[order.status],
        order.id,
        formatRupees(order.totalPaise),
      ]);
      print(rows.length ? table(['Kitchen', 'Number', 'Placed', 'Status', 'Id', 'Total'], rows, 5) : 'No open orders.');
    });

  group
    .command('cancel')
    .description('end an order that cannot be finished, and refund it if it was paid')
    .argument('<order>', "the order's id, or its number")
    .requiredOption('--reason <text>', 'why; the customer sees this', checkedBy(FIELDS.reason))
    .option('--kitchen <name>', "the number's kitchen, when several open orders share it")
    .option('--day <date>', 'the day it was placed, when several open orders share the number', day)
    .action(async (typed: string, options: { reason: string; kitchen?: string; day?: string }) => {
      const { cancelStuckOrder } = await import('../orders/owner-cancel');
      await withContext(async (context) => {
        const { db } = context;
        const number = /^#?(\d{1,9})$/.exec(typed.trim())?.[1];
        const where = { kitchenId: await kitchenIdOf(db, options.kitchen), day: options.day };
        const found = await (number ? findOrderByNumber(db, Number(number), where) : findOrderById(db, typed.trim()));
        const order = await cancelStuckOrder(context, found.id, options.reason);
        print(`Order ${order.number} of ${order.day} at ${found.kitchen} is cancelled.`, aboutTheMoney(order));
      });
    });
}
