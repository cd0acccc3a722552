import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { fileKeySchema, mediaTypeOf, PHOTO_TYPE } from '@trace/domain/values/photo-key';
import type { Config } from '../config.ts';
import { URL_LIFETIME_SECONDS, type PhotoStore } from './store.ts';

/** A missing key is a 404 only for a caller that may list the bucket. Any other error is a real one. */
const unlessMissing = <Result>(call: Promise<Result>): Promise<Result | undefined> =>
  call.catch((error: unknown) =>
    error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404
      ? undefined
      : Promise.reject(error),
  );

/** Photos in an S3 bucket. The SDK finds its credentials in the usual places. */
export async function openS3Store({
  S3_BUCKET: Bucket,
  S3_REGION,
  S3_ENDPOINT,
}: Config): Promise<PhotoStore> {
  const client = new S3Client({
    region: S3_REGION,
    endpoint: S3_ENDPOINT,
    forcePathStyle: Boolean(S3_ENDPOINT),
    // By default a presigned address carries the checksum of an empty body, which some servers hold the upload to.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  const expiresIn = URL_LIFETIME_SECONDS;
  const signDownload = (Key: string): Promise<string> =>
    getSignedUrl(client, new GetObjectCommand({ Bucket, Key }), { expiresIn });

  return {
    origins: [new URL(await signDownload('any')).origin],
    signDownload,
    async signUpload(Key, ContentLength) {
      // Create-only, so that an address that is still valid cannot replace evidence. The type is signed only on request.
      const put = new PutObjectCommand({
        Bucket,
        Key,
        ContentLength,
        ContentType: PHOTO_TYPE,
        IfNoneMatch: '*',
      });
      const url = await getSignedUrl(client, put, { expiresIn, signableHeaders: new Set(['content-type']) });
      return { url, headers: { 'content-type': PHOTO_TYPE, 'if-none-match': '*' } };
    },
    has: async (Key) => Boolean(await unlessMissing(client.send(new HeadObjectCommand({ Bucket, Key })))),
    read: async (Key) =>
      (await unlessMissing(client.send(new GetObjectCommand({ Bucket, Key }))))?.Body?.transformToByteArray(),
    write: async (key, Body) =>
      void (await client.send(
        new PutObjectCommand({ Bucket, Key: fileKeySchema.parse(key), Body, ContentType: mediaTypeOf(key) }),
      )),
    delete: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
    async *list(orgId) {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: orgId ? `org/${orgId}/` : 'org/' },
      )) {
        for (const { Key } of Contents) if (fileKeySchema.safeParse(Key).success) yield Key as string;
      }
    },
  };
}
