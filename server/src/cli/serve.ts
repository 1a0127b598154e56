import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Command } from 'commander';
import { seedDemo } from '../features/demo/seed';
import type { Context } from '../platform/context';
import { embeddedFolder } from '../platform/db/open-database';
import { listenHost, readSettings, type Settings } from '../platform/settings';
import { prepare } from '../prepare';
import { startServer } from '../server';
import type { Cli } from './cli';
import { acceptCommands, type RunCommand } from './control';
import { withData } from './open';

const LAN = ['--lan', 'also answer the local network, to try the app on a phone'] as const;

function addresses({ PUBLIC_URL, lan }: Settings, port: number): string[] {
  if (PUBLIC_URL) return [`${PUBLIC_URL} (port ${port})`];
  const onLan = Object.values(lan ? networkInterfaces() : {})
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return ['localhost', ...onLan.map(({ address }) => address)].map(
    (host) => `http://${host}:${port}`,
  );
}

export function addServeCommands(program: Command, cli: Cli, run: RunCommand): void {
  async function serve(
    settings: Settings,
    fill: (context: Context) => Promise<void>,
  ): Promise<void> {
    listenHost(settings);
    const database = settings.DATABASE_URL ? 'PostgreSQL at DATABASE_URL' : 'embedded database';
    cli.write(`Data: ${settings.DATA_DIR} (${database})\n`);
    if (!settings.DATABASE_URL && !existsSync(embeddedFolder(settings))) {
      cli.write(
        'Making the database and loading the zones, once. This takes about ten seconds...\n',
      );
    }
    await withData(settings, async (context, control) => {
      await fill(context);
      const server = await startServer(context);
      if (control) acceptCommands(control, context, run);
      const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
      cli.write(`Sticker Trade is ready at ${addresses(settings, server.port).join(' and ')}\n`);
      if (context.mailer.delivery === 'terminal') cli.write('Sign-in codes are printed here.\n');
      if (settings.mode === 'public' && !(settings.OPERATOR_NAME && settings.OPERATOR_EMAIL)) {
        cli.write(
          'Set OPERATOR_NAME and OPERATOR_EMAIL, for reports and the terms and privacy pages.\n',
        );
      }
      await stopped;
      await server.close();
    });
  }

  program
    .command('serve')
    .description('serve the API, the sockets and the web app on one port')
    .option(...LAN)
    .action((options: { lan?: boolean }) => serve(readSettings(process.env, options), prepare));

  program
    .command('demo')
    .description('serve sample collectors from a temporary folder, which goes when the demo stops')
    .option(...LAN)
    .action(async ({ lan }: { lan?: boolean }) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'sticker-trade-demo-'));
      try {
        // No other setting is read, so the demo cannot reach real data or send real mail.
        const settings = readSettings({ DATA_DIR, PORT: process.env.PORT }, { lan, demo: true });
        await serve(settings, async (context) => {
          await prepare(context);
          cli.write('Adding sample collectors...\n');
          await seedDemo(context);
        });
      } finally {
        await rm(DATA_DIR, { recursive: true, force: true });
      }
    });
}
