import { isRefusalCode } from '@trace/domain/engine/refusals';
import { commandOfType } from '@trace/domain/modules';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { verify } from '../../apps/server/src/operator/verify.ts';
import { change, newId } from '../support/client.ts';
import { bodyOf, leavesOf, replaced, urlOf } from './samples.ts';
import { openStage } from './stage.ts';

const SPOILINGS_PER_COMMAND = Number(process.env.SPOILINGS ?? 30);

const NASTY = [
  [null, true, [], [null], {}],
  [-1, 0, 0.0001, 1e9, 1e21, 2 ** 31],
  [
    '',
    ' ',
    '\u0000',
    '\ud800',
    'x'.repeat(5000),
    "'; drop table lots; --",
    '<script>',
    '=1+1',
    '__proto__',
    'constructor',
  ],
  ['0000-01-01', '9999-12-31', '2027-02-30', '999999999999999.999999', '0.000001', 'KWD'],
].flat();

const stage = await openStage();
const samples = await stage.tour();
const ids = stage.idsOn(stage.home);
const home = await stage.clientOf(stage.home.login.org_id);

test('no input crashes a route', async () => {
  const values = ['%00', '-1', 'constructor', '9999-12-31', '1e21'];
  for (const route of stage.routes.filter(
    ({ path }) => path !== '/auth/sign-out' && !path.startsWith('/api/exports/'),
  )) {
    const id = ids[route.path.split('/')[2]] ?? ids.lots;
    const [query, body] = [
      (route.parameters ?? []).filter((parameter: any) => parameter.in === 'query'),
      bodyOf(route, id),
    ];
    const requests = [
      ...(route.path.includes('{') ? ['%00', 'constructor'].map((value) => [urlOf(route, value), body]) : []),
      ...query.flatMap(({ name }: any, index: number) =>
        // The lists of records share their code, so one value for each of their parameters is enough.
        (route.summary.startsWith('List ')
          ? [values[(index + route.path.length) % values.length]]
          : values
        ).map((value) => [`${urlOf(route, id)}?${name}=${value}`, body]),
      ),
      ...leavesOf(body ?? {}).flatMap(([place]) =>
        values.map((value) => [urlOf(route, id), replaced(body, place, decodeURIComponent(value))]),
      ),
    ];
    for (const [path, spoilt] of requests) {
      const { status } = await home.request(route.method, path, spoilt);
      expect([route.method, path, spoilt, status < 500]).toEqual([route.method, path, spoilt, true]);
    }
  }
  expect(stage.server.complaints).toEqual([]);
});

test('any spoilt command gets a coded answer, and the rest of its batch goes on', async () => {
  const value = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom<unknown>(...NASTY, ...Object.values(ids)) },
    fc.jsonValue({ maxDepth: 2 }),
  );
  const spoilings = await fc.sample(fc.tuple(fc.nat(), fc.nat(), value), {
    seed: 11,
    numRuns: SPOILINGS_PER_COMMAND * samples.length,
    unbiased: true,
  });

  for (const { type, data, orgId } of samples) {
    // New ids and a version that is never stale, so that more of them get as far as the rules.
    const renewed = () =>
      JSON.parse(
        (commandOfType(type)!.makes?.(data) ?? []).reduce(
          (text: string, id) => (id ? text.replaceAll(id, newId()) : text),
          JSON.stringify({ ...data, base_version: data.base_version && 1000 }),
        ),
      );
    const places = leavesOf(data).map(([place]) => place);
    const batch = spoilings.splice(0, SPOILINGS_PER_COMMAND).map(([which, depth, replacement]) => {
      const place = places[which % places.length] ?? [];
      return change(type, replaced(renewed(), place.slice(0, 1 + (depth % (2 * place.length))), replacement));
    });
    const sender = orgId === home.orgId ? home : await stage.clientOf(orgId);
    const results = await sender.push(
      ...batch,
      change('facility.create', { id: newId(), name: `After ${newId()}`, kind: 'warehouse' }),
    );
    expect(results.pop().status).toBe(200);
    const uncoded = ({ status, code }: any) =>
      status !== 200 && (!isRefusalCode(code) || code === 'could_not_apply');
    expect(batch.filter((_, index) => uncoded(results[index]))).toEqual([]);
  }
  expect((await verify(stage.server.db)).faults).toEqual([]);
}, 600_000);
