import { ensureInstalled, ensureServerBuilt, ensureWebBuilt, runCommand } from './set-up.js';

const args = process.argv.slice(2);
await ensureInstalled();
await ensureServerBuilt();
if (['demo', 'serve'].includes(args[0]) && !process.env.SKIP_BUILD) await ensureWebBuilt();
await runCommand(args);
