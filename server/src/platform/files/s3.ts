import type { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import type { FileStorage } from './storage';

/** The SDK finds its region and credentials itself, as in AWS_REGION and AWS_ACCESS_KEY_ID. */
export function s3Storage(Bucket: string, endpoint?: string): FileStorage {
  const s3 = new S3({
    endpoint,
    forcePathStyle: endpoint !== undefined,
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
  });
  return {
    write: async (Key, Body) =>
      void (await s3.putObject(
        { Bucket, Key, Body },
        { abortSignal: AbortSignal.timeout(30_000) },
      )),
    read: async (Key) => (await s3.getObject({ Bucket, Key })).Body as Readable,
    remove: async (Key) => void (await s3.deleteObject({ Bucket, Key })),
  };
}
