import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { verify } from '../../apps/server/src/operator/verify.ts';
import { newId } from '../support/client.ts';
import { verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

test.each([
  ['purchases', 'certified_share = 0.5'],
  ['lots', 'certified_share = 0.5'],
  ['lots', `hold_ids = '[]', recall_ids = '[]'`],
  ['producers', `status = 'certified'`],
  ['standings', `valid_until = '2999-01-01'`],
])('verify finds a row of %s with %s', async (table, falsehood) => {
  const coop = await server.cooperative();
  const producer_id = await coop.addProducer('Aya', 'compliant');
  await coop.buy(producer_id, 10);
  await coop.api.apply('recall.issue', { id: newId(), producer_id, reason: 'Residue', notice: 'Hold it' });
  const { db } = server.services;
  const where = sql`where org_id = ${coop.api.orgId}`;
  const columns = sql.raw(falsehood.match(/\w+(?= =)/g)!.join());
  await sql`create table kept as select ${columns} from ${sql.table(table)} ${where}`.execute(db);
  await sql`update ${sql.table(table)} set ${sql.raw(falsehood)} ${where}`.execute(db);
  const { faults } = await verify(db);
  await sql`update ${sql.table(table)} set (${columns}) = (select * from kept) ${where}`.execute(db);
  await sql`drop table kept`.execute(db);
  expect(faults.map(({ rule }) => rule)).toContain(`a verdict in ${table} is not what the facts give`);
});
