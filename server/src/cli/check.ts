import type { Command } from 'commander';

const section = (heading: string, lines: string[]): string => [heading, ...lines].join('\n  - ');

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .description('name whatever stands between this install and a first real order')
    .action(async () => {
      const { WEB_ROOT } = await import('../http/web-app');
      const { checkReadiness } = await import('../live/readiness');
      const { readSettings } = await import('../settings');
      const { problems, notes } = await checkReadiness(readSettings(process.env), WEB_ROOT);
      const ready = problems.length === 0;
      const report = [
        ready ? 'Ready for real orders. Start the server with "serve".' : section('Not ready:', problems),
        ...(notes.length > 0 ? [section('Worth knowing:', notes)] : []),
      ];
      // An owner's gateway module may hold connections of its own open.
      process.stdout.write(`${report.join('\n\n')}\n`, () => process.exit(ready ? 0 : 1));
    });
}
