import { statSync } from 'node:fs';
import type { Command } from 'commander';
import { print, progress } from './output';

const load = () => Promise.all([import('../backup/backup'), import('../settings')]);

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('save the whole database, photos included, in one file; the server can keep running')
    .argument('[destination]', 'a new file, or a folder to put a dated one in', '.')
    .action(async (destination: string) => {
      const [{ backUp }, { readSettings }] = await load();
      const path = await backUp(readSettings(process.env), destination, progress);
      const megabytes = Math.max(0.1, statSync(path).size / 1e6).toFixed(1);
      print(
        `Saved ${path} (${megabytes} MB).`,
        "It holds customers' details: keep it private, and on another machine.",
      );
    });

  program
    .command('restore')
    .description('load a backup; stop the server first')
    .argument('<file>', 'a file that "backup" made')
    .option('--replace', 'overwrite a database that holds data, after backing that up in DATA_DIR')
    .action(async (file: string, { replace }: { replace?: boolean }) => {
      const [{ restore }, { readSettings }] = await load();
      const kept = await restore(readSettings(process.env), file, { replace, steps: progress });
      print(`Restored ${file}.`, ...(kept ? [`What was there before is in ${kept}.`] : []));
    });
}
