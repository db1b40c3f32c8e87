import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { ProblemError } from '@pergola/domain/problems';

import type { S3Settings } from '../settings';
import type { FileStore } from './file-store';

export function createS3FileStore({ endpoint, region, bucket, ...credentials }: S3Settings): FileStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    // Self-hosted servers address buckets by path, and many lack the newer checksum headers.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 30_000 },
  });

  return {
    async write(path, bytes) {
      try {
        await client.send(new PutObjectCommand({ Bucket: bucket, Key: path, Body: bytes }));
      } catch (cause) {
        throw new ProblemError('storage-unavailable', {}, { cause });
      }
    },

    async read(path) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: path }));
        return Buffer.from((await Body?.transformToByteArray()) ?? []);
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async remove(path) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: path }));
    },

    async listPaths(companyId) {
      const paths: string[] = [];
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket: bucket, Prefix: `${companyId}/` },
      )) {
        paths.push(...Contents.flatMap(({ Key }) => Key ?? []));
      }
      return paths;
    },
  };
}
