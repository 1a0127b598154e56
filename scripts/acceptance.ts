import { spawnSync } from 'node:child_process';
import { ensurePrograms } from './programs';

// The specification's twelve checks, in a browser, on the embedded database.

await ensurePrograms(['chromium']);
const command = 'npx tsx scripts/build.ts && npx playwright test --grep "Acceptance [0-9]+:"';
process.exitCode = spawnSync(command, { shell: true, stdio: 'inherit' }).status ?? 1;
