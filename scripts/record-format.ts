import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import manifest from '../package.json' with { type: 'json' };
import { writeBackup } from '../server/src/features/backups/backup';
import { seedDemo } from '../server/src/features/demo/seed';
import { setScene } from '../server/src/testing/scene';
import { startTestServer } from '../server/src/testing/test-server';
import { everyonesView } from '../server/src/testing/views';

// Records a backup of sample data from this version, with what its people see, for every later
// version to be tested against.

const folder = `server/src/features/backups/fixtures/${manifest.version}`;
mkdirSync(folder, { recursive: true });
const server = await startTestServer();
try {
  await seedDemo(server.context, { crowd: 0 });
  await setScene(server);
  await writeBackup(server.context, `${folder}/backup.tar.gz`);
  writeFileSync(`${folder}/seen.json.gz`, gzipSync(JSON.stringify(await everyonesView(server))));
} finally {
  await server.close();
}
