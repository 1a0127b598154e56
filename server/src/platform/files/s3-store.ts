import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import { SECOND } from '@sticker-trade/core/limits/durations';
import type { Settings } from '../settings';
import type { FileStore } from './file-store';

/** Credentials come from the SDK's own settings, such as `AWS_ACCESS_KEY_ID`. */
export function createS3Store(Bucket: string, { S3_ENDPOINT, S3_REGION }: Settings): FileStore {
  const client = new S3Client({
    region: S3_REGION,
    endpoint: S3_ENDPOINT,
    // Servers other than Amazon's rarely have a host name for each bucket, or its newer checksums.
    forcePathStyle: S3_ENDPOINT !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10 * SECOND, socketTimeout: 30 * SECOND },
  });
  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentType: 'image/jpeg' }));
    },
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        yield* Contents.flatMap(({ Key }) => Key ?? []);
      }
    },
  };
}
