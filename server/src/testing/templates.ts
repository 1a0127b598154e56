import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { lock } from 'proper-lockfile';
import { MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { withData } from '../cli/open';
import { readSettings } from '../platform/settings';
import { prepare } from '../prepare';
import { createDatabase, startCluster, type Cluster } from './postgres-cluster';

// Each test server starts from a copy of a database that is already migrated and prepared.

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const CACHE = join(ROOT, '.cache', 'test-templates');
const INPUTS = [
  'server/assets',
  'server/src/features/zones',
  'server/src/features/catalogs',
  'core/src/catalogs',
  'core/src/zones',
];

export const POSTGRES_TEMPLATE = 'prepared';

function inputsHash(): string {
  const hash = createHash('sha256');
  for (const folder of INPUTS) {
    for (const entry of readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true })) {
      if (entry.isFile()) hash.update(readFileSync(join(entry.parentPath, entry.name)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/** A prepared data folder, made again only when what goes into it changes. */
export async function embeddedTemplate(): Promise<string> {
  const folder = join(CACHE, inputsHash());
  if (existsSync(folder)) return folder;
  // Checks run side by side, and each may find it missing.
  mkdirSync(CACHE, { recursive: true });
  const release = await lock(CACHE, {
    stale: MINUTE,
    retries: { retries: 600, maxTimeout: SECOND },
  });
  try {
    if (existsSync(folder)) return folder;
    for (const older of readdirSync(CACHE)) rmSync(join(CACHE, older), { recursive: true });
    const draft = join(CACHE, 'draft');
    await withData(readSettings({ DATA_DIR: draft }), prepare);
    renameSync(draft, folder);
    return folder;
  } finally {
    await release();
  }
}

/** A running cluster that holds the prepared template database. */
export async function postgresWithTemplate(
  settings: Record<string, string> = {},
): Promise<Cluster> {
  const cluster = await startCluster({ fsync: 'off', max_connections: '200', ...settings });
  const DATABASE_URL = await createDatabase(cluster.url, POSTGRES_TEMPLATE);
  await withData(readSettings({ DATABASE_URL }), prepare);
  return cluster;
}
