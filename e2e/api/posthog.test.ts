import { gunzipSync } from 'node:zlib';
import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { refreshFlags } from '../../apps/server/src/monitoring/flags.ts';
import { change } from '../support/client.ts';
import { startServer } from '../support/server.ts';

// A stand-in for PostHog, written from its documentation and its SDK's source.
const events: any[] = [];
let answerFlags: (asked: any) => object | undefined = () => ({ flags: {} });
const postHog = fastify({ forceCloseConnections: true });
postHog.removeAllContentTypeParsers();
postHog.addContentTypeParser('*', { parseAs: 'buffer' }, ({ headers }, body: any, done) =>
  done(null, JSON.parse(String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body))),
);
postHog.post('/i/v1/analytics/events', ({ body }: any) => {
  events.push(...body.batch);
  return { results: Object.fromEntries(body.batch.map(({ uuid }) => [uuid, { result: 'ok' }])) };
});
postHog.post('/flags/', ({ body }, reply) => answerFlags(body) ?? reply.status(503).send());

const server = await startServer({
  POSTHOG_KEY: 'phc_test',
  POSTHOG_HOST: await postHog.listen({ host: '127.0.0.1', port: 0 }),
});
afterAll(() => server.stop().then(() => postHog.close()));

test('flags switch modules per organization, and keep their last value without an answer', async () => {
  const [limited, other] = [await server.cooperative(), await server.cooperative()];
  const producer = await limited.addProducer('Aya');
  const buy = async () => {
    await refreshFlags(server.services);
    return (await limited.api.send('purchase.record', limited.purchase(producer, 5))).code;
  };
  const flag = (value: boolean) => ({
    flags: { 'module-traceability': { key: 'module-traceability', value } },
  });

  answerFlags = ({ groups }) => flag(groups.organization !== limited.api.orgId);
  expect(await buy()).toBe('module_off');
  await other.buy(await other.addProducer('Yao'), 5);
  for (const failure of [
    undefined,
    { flags: {}, quotaLimited: ['feature_flags'] },
    { flags: {}, errorsWhileComputingFlags: true },
  ]) {
    answerFlags = () => failure;
    expect(await buy()).toBe('module_off');
  }
  answerFlags = () => flag(true);
  expect(await buy()).toBeUndefined();
});

test('events go out once each, with nothing about a person', async () => {
  const coop = await server.cooperative();
  const purchase = change('purchase.record', coop.purchase(await coop.addProducer('Aya Koné'), 5));
  await coop.api.push(purchase);
  await coop.api.push(purchase);
  await coop.api.ok('POST', '/api/events', { event: 'sync_failed', reason: 'offline' });
  expect(
    (
      await coop.api.request('POST', '/api/events', {
        event: 'sync_failed',
        reason: 'https://x/sign-in?token=1',
      })
    ).status,
  ).toBe(400);
  await server.services.monitor.close();

  const own = events.filter(({ distinct_id }) => distinct_id === coop.api.orgId);
  expect(own.map(({ event }) => event)).toEqual(['producer_registered', 'purchase_created', 'sync_failed']);
  expect(JSON.stringify(events)).not.toMatch(/Aya|Touadji|example\.org|token|feature_flag_called/);
});
