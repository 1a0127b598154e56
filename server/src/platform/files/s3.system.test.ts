import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { restoreBackup } from '../../features/backups/restore';
import { seedDemo } from '../../features/demo/seed';
import { freePort } from '../../testing/free-port';
import { temporaryFolder } from '../../testing/process';
import { useServer } from '../../testing/use-server';
import { everyonesView } from '../../testing/views';

const folder = temporaryFolder();
let seaweed, S3_ENDPOINT;

beforeAll(async () => {
  vi.stubEnv('AWS_ACCESS_KEY_ID', 'test-key').stubEnv('AWS_SECRET_ACCESS_KEY', 'test-secret');
  const flags = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    `-dir=${folder}`,
    '-s3',
    '-master.volumeSizeLimitMB=64',
    '-master.telemetry=false',
    '-s3.port.iceberg=0',
  ];
  for (const part of ['master', 'volume', 'filer', 's3']) {
    const port = await freePort();
    flags.push(`-${part}.port=${port}`, `-${part}.port.grpc=${await freePort()}`);
    S3_ENDPOINT = `http://127.0.0.1:${port}`;
  }
  seaweed = spawn('weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  await once(seaweed, 'spawn').catch(() => {
    throw new Error('This needs SeaweedFS: put its `weed` on the PATH.');
  });
  const client = new S3Client({ endpoint: S3_ENDPOINT, region: 'us-east-1', forcePathStyle: true });
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: 'photos' })), {
    timeout: 90_000,
    interval: 500,
  });
});
afterAll(async () => {
  if (seaweed.kill('SIGKILL')) await once(seaweed, 'exit');
  rmSync(folder, { recursive: true });
  vi.unstubAllEnvs();
});

const embedded = useServer({ clusterUrl: undefined });
const hosted = useServer(() => ({ env: { S3_ENDPOINT, S3_BUCKET: 'photos' } }));

test('a backup of the embedded server restores onto PostgreSQL with S3, where everyone sees the same', async () => {
  const file = join(folder, 'backup.tar.gz');
  await seedDemo(embedded.context, { crowd: 20 });
  await embedded.command('backup', file);
  expect(await restoreBackup(hosted.context, file)).toMatchObject({ photos: 6 });
  expect(await everyonesView(hosted)).toEqual(await everyonesView(embedded));
});

test('a removed file is gone, and removing it again succeeds', async () => {
  const { files } = hosted.context;
  await files.put('chat/a/b.jpg', Buffer.from('bytes'));
  expect(await files.get('chat/a/b.jpg')).toEqual(Buffer.from('bytes'));
  await files.remove('chat/a/b.jpg');
  await files.remove('chat/a/b.jpg');
  expect(await files.get('chat/a/b.jpg')).toBeUndefined();
});
