import type { Command } from 'commander';
import { writeBackup } from '../features/backups/backup';
import { restoreBackup } from '../features/backups/restore';
import { readSettings } from '../platform/settings';
import type { Cli } from './cli';
import { withData } from './open';

export function addBackupCommands(program: Command, cli: Cli): void {
  program
    .command('backup')
    .description('write the database and photos to one archive, also while the server runs')
    .argument('<file>', 'the archive to write, a .tar.gz')
    .action((file: string) =>
      cli.withContext(async (context) => {
        const { rows, photos, lostPhotos } = await writeBackup(context, cli.path(file));
        for (const path of lostPhotos) cli.writeError(`warning: the photo store has no ${path}\n`);
        cli.write(`Wrote ${rows} rows and ${photos} photos to ${cli.path(file)}\n`);
      }),
    );

  program
    .command('restore')
    .description('load a backup into an empty database, while the server is stopped')
    .argument('<file>', 'an archive that backup wrote')
    .action((file: string) =>
      withData(readSettings(process.env), async (context) => {
        const { rows, photos } = await restoreBackup(context, cli.path(file));
        cli.write(`Restored ${rows} rows and ${photos} photos.\n`);
      }),
    );
}
