// Stores today's formats as fixtures that every later version must open: node e2e/upgrades/freeze.ts <format version>
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { RECORDS } from '@trace/domain/modules';
import { backUp } from '../../apps/server/src/backup/backup.ts';
import { newId } from '../support/client.ts';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';
import { playHistory } from './history.ts';
import { packStore } from './store-folder.ts';

const folder = join(import.meta.dirname, 'fixtures', process.argv[2]);
mkdirSync(folder, { recursive: true });
const server = await startServer();
const { coop, lots, buyer } = await playHistory(server);

const path = join(mkdtempSync(join(tmpdir(), 'freeze-')), 'device.db');
const phone = await openPhone(server, coop.api, ['field_officer'], path);
const { id: yao } = await phone.run('producer.create', {
  id: newId(),
  code: 'OFFLINE',
  name: 'Yao',
  consent: true,
});
const { lot_id: bought } = await phone.run('purchase.record', coop.purchase(yao, 20));
const [{ lot_id }] = (
  await phone.run(
    'lot.transform',
    coop.transform(
      [
        [lots.sound, 80],
        [bought, 20],
      ],
      [95],
    ),
  )
).outputs;
await phone.run('lot.transfer', { lot_id, to_facility: coop.warehouseX });
await phone.device.close();

const records: Record<string, unknown[]> = {};
for (const { name } of RECORDS) records[name] = await coop.api.list(name);
await backUp(server.services, join(folder, 'server.backup'));
writeFileSync(join(folder, 'device.db.gz'), gzipSync(readFileSync(path)));
writeFileSync(
  join(folder, 'expected.json'),
  JSON.stringify({ session: phone.session, token: coop.api.token, buyer, records, lots, unsentLot: lot_id }),
);
await server.whileHalted(async () => packStore(server.services.dataDir, process.argv[2]));
await server.stop();
