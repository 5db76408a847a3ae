import { formatRupees } from '@chicken-mutton/core';
import type { Command } from 'commander';
import { chunks } from '../db/chunks';
import type { DayReport, Figures } from '../reports/day-report';
import { day, kitchenIdOf } from './arguments';
import { print, table } from './output';
import { withContext } from './with-context';

const KITCHENS_PER_TABLE = 5;

const LINES: Record<keyof Figures, string> = {
  delivered: 'Orders delivered',
  underWay: 'Still under way',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  unpaid: 'Not paid',
  foodPaise: 'Food',
  deliveryFeePaise: 'Delivery fees',
  taxPaise: 'Tax',
  salesPaise: 'Sales',
  cashSalesPaise: '  in cash',
  onlineSalesPaise: '  online',
  refundedPaise: 'Refunds made',
  refundsOwedPaise: 'Refunds still to go out',
  cashReturnedPaise: 'Cash to hand back',
};

function figuresTable(columns: DayReport['kitchens']): string {
  const rows = (Object.keys(LINES) as (keyof Figures)[]).map((key) => [
    LINES[key],
    ...columns.map((figures) => (key.endsWith('Paise') ? formatRupees(figures[key]) : figures[key])),
  ]);
  return table(['', ...columns.map(({ name }) => name)], rows, 1);
}

function printReport(date: string, { kitchens, total, riders }: DayReport): void {
  if (kitchens.length === 0) return print(`No orders were placed on ${date}.`);
  const columns = kitchens.length > 1 ? [...kitchens, { name: 'All', ...total }] : kitchens;
  print(
    `Orders placed on ${date}, Indian time. Sales count delivered orders only.`,
    ...[...chunks(columns, KITCHENS_PER_TABLE)].map(figuresTable),
  );
  const rows = riders.map(({ kitchen, name, deliveries, owesPaise }) => [
    kitchen,
    name,
    deliveries,
    formatRupees(owesPaise),
  ]);
  if (rows.length > 0) print(table(['Kitchen', 'Rider', 'Deliveries', 'Cash owed'], rows, 2));
}

export function addReportCommands(program: Command): void {
  program
    .command('report')
    .description("sum up a day's business")
    .command('day')
    .description('show sales, tax, refunds and the cash that each rider owes')
    .argument('[date]', 'an Indian day, like 2027-04-01 or "yesterday" (default: today)', day)
    .option('--kitchen <name>', 'only this kitchen')
    .action(async (date: string = day('today'), { kitchen }: { kitchen?: string }) => {
      const { dayReport } = await import('../reports/day-report');
      printReport(date, await withContext(async ({ db }) => dayReport(db, date, await kitchenIdOf(db, kitchen))));
    });
}
