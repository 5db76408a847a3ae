import type { Command } from 'commander';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('take real orders, over HTTPS or behind a TLS proxy')
    .action(async () => {
      const { liveEdition } = await import('../live/edition');
      const { readSettings } = await import('../settings');
      const { runServer } = await import('./run-server');
      const settings = readSettings(process.env);
      const edition = await liveEdition(settings);
      const { port, context } = await runServer({ settings, edition });
      const protocol = edition.encryption?.certificate ? 'https' : 'http';
      context.log.info({ protocol, host: edition.host, port }, 'serving');
    });
}
