// What befalls the server as a whole, and what its operator and the managers then do.
import assert from 'node:assert/strict';
import { closeExceptions } from '@trace/domain/base/exceptions/causes';
import { RECORDS } from '@trace/domain/modules';
import { catchUp } from '../../apps/server/src/backup/restore.ts';
import { finishErasures } from '../../apps/server/src/privacy/erasure.ts';
import { runAsServer } from '../../apps/server/src/sync/push.ts';
import { DAY_MS } from './phone.ts';
import { jumpClock } from './server-clock.ts';
import type { World } from './world.ts';

/** The server finishes each erasure once more, since the replay has filled the log again. */
const OUTCOMES = `select 'changes' as name, concat_ws(' ', id, type, status, code, received_at) as line from changes
  where not (type like '%.withdraw_consent' and device_id = 'server')`;
/** A trace key is a counter that only the database sees. */
const ROWS = RECORDS.map(
  ({ name }) => `select '${name}', (to_jsonb(held) - 'trace_key')::text from ${name} held`,
);

/** With the journal, the store must be again exactly what it was. An erased person's rows come back from stand-ins, and are left to the model. */
export async function restoreWithJournal({ server, orgIds }: World) {
  const hasErasure = (await server.query('select from erasures')).length > 0;
  const everything = [OUTCOMES, ...(hasErasure ? [] : ROWS)].join(' union all ');
  const lines = async () =>
    new Set((await server.query(everything)).map(({ name, line }) => `${name} ${line}`));
  // Only a later line shows that a crash kept one from committing. Without it the change applies, as if its reply was lost.
  for (const orgId of orgIds) await runAsServer(server.services, orgId, closeExceptions, { ids: [] });
  await finishErasures(server.services);
  const before = await lines();
  await server.restore('nightly');
  const { warnings } = await catchUp(server.services, {});
  const after = await lines();
  assert.deepEqual(
    { warnings, lost: [...before.difference(after)], added: [...after.difference(before)] },
    { warnings: [], lost: [], added: [] },
  );
}

/** No device's clock is wrong by as much, so none vouches for it. */
export async function withWrongClock({ server, dice }: World, meanwhile: () => Promise<void>) {
  const written = () =>
    server.query('select (select count(*) from changes)::int, sum(step)::text from feeds');
  const before = await written();
  const setRight = jumpClock(dice.pick([200, -200]) * DAY_MS);
  await meanwhile().finally(setRight);
  assert.deepEqual(await written(), before, 'The server took changes under a wrong clock');
}

/** An admin of each organization accepts or rejects all that was handed in. */
export async function decideHandIns(world: World) {
  const admins = await world.server.query(`
    select distinct on (org_id) org_id, id as user_id from users
    where roles ? 'admin' and deleted_at is null and org_id in (select org_id from changes where code = 'handed_in')
    order by org_id, id`);
  for (const admin of admins) {
    const headers = { authorization: `Bearer ${(await world.signIn(admin)).token}` };
    const { items } = (await world.server.app.inject({ url: '/api/hand-ins', headers })).json();
    const payload = { ids: items.map(({ id }: any) => id), accept: world.dice.chance(80) };
    const answer = await world.server.app.inject({ method: 'POST', url: '/api/hand-ins', headers, payload });
    assert.equal(answer.statusCode, 200, answer.body);
  }
}
