import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Readable } from 'node:stream';
import type { Config } from '../../config';
import type { MediaStore } from './mediaStore';

export function createS3MediaStore(config: Config): MediaStore {
  const Bucket = config.S3_BUCKET;
  const client = new S3({
    endpoint: config.S3_URL,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    // Stores other than Amazon's often lack bucket subdomains and the newer checksum headers.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });

  return {
    async write(Key, Body) {
      // One part in flight bounds the memory of each upload.
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 1 }).done();
    },
    async getSize(Key) {
      try {
        return (await client.headObject({ Bucket, Key })).ContentLength;
      } catch (error) {
        if (error instanceof NotFound) return undefined;
        throw error;
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key, Range })).Body as Readable;
    },
    async delete(Key) {
      await client.deleteObject({ Bucket, Key });
    },
    async deletePrefix(Prefix) {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket, Key })));
      }
    },
  };
}
