import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { expect, onTestFinished, test } from 'vitest';
import { newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';

test('photos go to S3 under an address bound to their type and length, and only their readers get one', async () => {
  const env = {
    S3_BUCKET: `photos-${newId()}`,
    S3_REGION: 'eu-west-1',
    S3_ENDPOINT: process.env.TEST_S3_URL,
  };
  await new S3Client({ region: env.S3_REGION, endpoint: env.S3_ENDPOINT, forcePathStyle: true }).send(
    new CreateBucketCommand({ Bucket: env.S3_BUCKET }),
  );
  const server = await startServer(env);
  onTestFinished(() => server.stop());
  const [org, other] = [await server.createOrg(), await server.createOrg()];
  const [key, jpeg] = [`org/${org.orgId}/${newId()}.jpg`, 'JPEG bytes'];

  const { url, headers } = await org.ok('POST', '/api/photos/upload', { key, bytes: jpeg.length });
  const put = async (body: string, more = {}) =>
    (await fetch(url, { method: 'PUT', headers: { ...headers, ...more }, body })).status;
  expect(url).not.toContain('checksum');
  expect([await put(`${jpeg}, and more`), await put(jpeg, { 'content-type': 'text/html' })]).toEqual([
    403, 403,
  ]);
  expect([await put(jpeg), await put('Other byte')]).toEqual([200, 412]);
  expect(await org.ok('POST', '/api/photos/upload', { key, bytes: jpeg.length })).toEqual({ stored: true });

  expect(await (await fetch((await org.get(`/api/photos/url?key=${key}`)).url)).text()).toBe(jpeg);
  for (const stranger of [other, await org.withRoles(['facility_operator'])])
    expect((await stranger.request('GET', `/api/photos/url?key=${key}`)).status).toBe(404);
  expect((await fetch(`${server.url}/health`)).headers.get('content-security-policy')).toContain(
    env.S3_ENDPOINT,
  );

  const { photos } = server.services;
  expect(await Array.fromAsync(photos.list())).toEqual([key]);
  await photos.delete(key);
  expect(await photos.read(key)).toBeUndefined();
});
