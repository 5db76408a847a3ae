import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { day, kitchenIdOf } from './arguments';
import { clearProgress, progress } from './output';
import { withContext } from './with-context';

export function addExportCommands(program: Command): void {
  const group = program.command('export').description('write a menu or orders as CSV on standard output');

  group
    .command('menu')
    .description("write a kitchen's menu, ready to edit and import again")
    .requiredOption('--kitchen <name>', 'the kitchen whose menu to write')
    .option('--photos <folder>', 'also save the photos, in a folder beside the CSV file, for another database')
    .action(async ({ kitchen, photos }: { kitchen: string; photos?: string }) => {
      const { exportMenu } = await import('../menu/export-menu');
      process.stdout.write(await withContext(({ db }) => exportMenu(db, kitchen, photos)));
    });

  group
    .command('orders')
    .description("write one row for each order, without customers' details; days and times are Indian")
    .requiredOption('--from <date>', 'the first day, like 2027-04-01', day)
    .requiredOption('--to <date>', 'the last day, which is included', day)
    .option('--kitchen <name>', 'only this kitchen')
    .action(async ({ from, to, kitchen }: { from: string; to: string; kitchen?: string }) => {
      if (from > to) throw new Error(`--from ${from} is after --to ${to}.`);
      const { exportOrders } = await import('../reports/export-orders');
      await withContext(async ({ db }) => {
        const range = { from, to, kitchenId: await kitchenIdOf(db, kitchen) };
        const onProgress = process.stdout.isTTY ? undefined : progress('Orders written');
        await pipeline(exportOrders(db, range, onProgress), process.stdout, { end: false });
      });
      clearProgress();
    });
}
