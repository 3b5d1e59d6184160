import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { checkedKey, MissingFileError, type S3Settings, type Storage } from './storage';

export function s3Storage({ endpoint, bucket, region, accessKeyId, secretAccessKey }: S3Settings): Storage {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted stores seldom have a host name per bucket, and many refuse the SDK's trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Left to itself, the SDK may ask the cloud's metadata service which defaults to use.
    defaultsMode: 'standard',
    // A paused video holds its connection, so the default pool of 50 would let viewers block uploads.
    requestHandler: {
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  const object = (key: string) => ({ Bucket: bucket, Key: checkedKey(key) });

  return {
    async put(key, path) {
      const target = object(key);
      const { size } = await stat(path);
      const body = createReadStream(path);
      try {
        await client.send(new PutObjectCommand({ ...target, Body: body, ContentLength: size }));
      } finally {
        body.destroy();
      }
    },

    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ ...object(key), Range })).catch((error) => {
        throw error instanceof NoSuchKey ? new MissingFileError(key) : error;
      });
      if (!(Body instanceof Readable)) throw new Error(`The S3 store sent no content for "${key}".`);
      return Body;
    },

    async remove(key) {
      await client.send(new DeleteObjectCommand(object(key)));
    },

    async *list(prefix = '') {
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: prefix })) {
        for (const { Key, Size = 0, LastModified } of page.Contents ?? []) {
          if (Key) yield { key: Key, sizeBytes: Size, modifiedAt: LastModified?.getTime() ?? 0 };
        }
      }
    },
  };
}
