import type { Command } from 'commander';
import { importZones } from '../features/zones/import-zones';
import type { Cli } from './cli';

export function addZoneCommands(program: Command, cli: Cli): void {
  program
    .command('zones')
    .description('manage the places that people can pick')
    .command('import')
    .description('add zones, all or none; no zone is ever removed')
    .argument('<file>', 'a GeoNames country or postal-code file, or a CSV of label,lat,lng')
    .action((file: string) =>
      cli.withContext(async (context) => {
        const { stored, known, skipped } = await importZones(context, cli.path(file));
        const rest = skipped > 0 ? `, ${skipped} rows skipped as no place to live` : '';
        cli.write(`Zones: ${stored} added or corrected, ${known} already known${rest}.\n`);
      }),
    );
}
