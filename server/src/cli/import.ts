import type { Command } from 'commander';
import type { Change, ImportResult } from '../spreadsheets/changes';
import { print, progress, table } from './output';
import { withContext } from './with-context';

const KINDS: Change['kind'][] = ['added', 'changed', 'retired'];
const LISTED_OF_EACH_KIND = 100;

interface Options {
  dryRun?: boolean;
  sheet?: string;
}

function printResult(thing: string, { changes, unchanged, notes }: ImportResult, { dryRun }: Options): void {
  const groups = KINDS.map((kind) => ({ kind, all: changes.filter((change) => change.kind === kind) }));
  const rows = groups.flatMap(({ kind, all }) => [
    ...all.slice(0, LISTED_OF_EACH_KIND).map(({ name, detail }) => [kind, name, detail]),
    ...(all.length > LISTED_OF_EACH_KIND ? [[kind, `and ${all.length - LISTED_OF_EACH_KIND} more`, '']] : []),
  ]);
  if (rows.length > 0) print(table(['', thing, 'Details'], rows));
  const counts = [...groups.map(({ kind, all }) => `${all.length} ${kind}`), `${unchanged} unchanged`].join(', ');
  print(`${counts}.`, ...notes, ...(dryRun ? ['This was a dry run. Nothing was saved.'] : []));
}

export function addImportCommands(program: Command): void {
  const group = program.command('import').description('load kitchens, areas or a menu from a CSV or Excel file');
  const command = (name: string, description: string, needed: string, optional: string): Command =>
    group
      .command(name)
      .description(description)
      .argument('<file>', 'a .csv or .xlsx file; if any row is wrong, nothing is changed')
      .option('--dry-run', 'show what would change, and save nothing')
      .option('--sheet <name>', 'the sheet to read, when several have these columns')
      .addHelpText('after', `\nColumns: ${needed}\nOptional: ${optional}`);

  command('kitchens', 'add or update kitchens', 'name, lat, lng', 'address, phone, hours, fssai, gstin').action(
    async (path: string, options: Options) => {
      const { importKitchens } = await import('../menu/import-kitchens');
      const source = { path, sheet: options.sheet };
      const result = await withContext((context) => importKitchens(context, source, options), { mayCreate: true });
      printResult('Kitchen', result, options);
    },
  );

  command(
    'areas',
    'add or update the PIN codes that kitchens deliver to',
    'pincode, city, state, lat, lng, kitchen, minimum order, delivery fee',
    'active',
  ).action(async (path: string, options: Options) => {
    const { importAreas } = await import('../coverage/import-areas');
    const source = { path, sheet: options.sheet };
    printResult('PIN code', await withContext((context) => importAreas(context, source, options)), options);
  });

  command(
    'menu',
    "replace a kitchen's whole menu; dishes left out are retired",
    'category, name, portion, price',
    'description, photo, photo credit, group, heat, bone, size, serves, allergens, preparation, available',
  )
    .requiredOption('--kitchen <name>', 'the kitchen whose menu this is')
    .action(async (path: string, options: Options & { kitchen: string }) => {
      const { importMenu } = await import('../menu/import-menu');
      const source = { path, sheet: options.sheet };
      const onProgress = progress('Photos');
      const result = await withContext((context) => importMenu(context, source, { ...options, onProgress }));
      printResult('Dish', result, options);
    });
}
