import { join } from 'node:path';
import { npm, root } from './run.js';
import { runCommand, setUp } from './set-up.js';

await setUp();
await runCommand(['demo', '--lan']);
await npm(['exec', '--', 'expo', 'start', '--go'], {
  cwd: join(root, 'mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEMO_PORT: process.env.PORT ?? '4000' },
});
// Expo has ended, so stop the server the way Ctrl+C would.
process.kill(process.pid, 'SIGTERM');
