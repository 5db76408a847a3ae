#!/usr/bin/env node
import { Command } from 'commander';
import { packageVersion } from '../package-root';
import { addBackupCommands } from './backup';
import { addCheckCommand } from './check';
import { addDemoCommand } from './demo';
import { addExportCommands } from './export';
import { addImportCommands } from './import';
import { addOrderCommands } from './orders';
import { clearProgress } from './output';
import { addReportCommands } from './report';
import { addServeCommand } from './serve';
import { addStaffCommands } from './staff';

// Each command loads its libraries in its action, so that --help and the light commands start quickly.
const program = new Command('chicken-mutton')
  .description('Runs Chicken Mutton Delivery. Commands use the database that DATA_DIR or DATABASE_URL names.')
  .version(packageVersion)
  .showHelpAfterError('Add --help to see how this command is used.');

addDemoCommand(program);
addServeCommand(program);
addCheckCommand(program);
addImportCommands(program);
addExportCommands(program);
addStaffCommands(program);
addOrderCommands(program);
addReportCommands(program);
addBackupCommands(program);

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') console.error(`Could not write the output: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

try {
  await program.parseAsync();
} catch (error) {
  clearProgress();
  // A refused connection has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  process.stderr.write(`${message || code}\n`, () => process.exit(1));
}
