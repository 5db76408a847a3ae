import { runCommand, setUp } from './set-up.js';

await setUp();
await runCommand(['demo', ...process.argv.slice(2)]);
