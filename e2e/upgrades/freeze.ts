// Stores today's formats as fixtures that every later version must open: node e2e/upgrades/freeze.ts <version>
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { backUp } from '../../apps/server/src/backup/backup.ts';
import { newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';
import { packStore } from './store-folder.ts';

const folder = join(import.meta.dirname, 'fixtures', process.argv[2]);
mkdirSync(folder, { recursive: true });
const server = await startServer();
const coop = await server.cooperative();
const aya = await coop.addProducer('Aya', 'compliant');
await coop.api.create('plot', { producer_id: aya, commodity_id: coop.cocoa, geometry: SQUARE });
const stored = await coop.blend([[await coop.buy(aya, 100), 100]], 80);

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
        [stored, 80],
        [bought, 20],
      ],
      [95],
    ),
  )
).outputs;
await phone.run('lot.transfer', { lot_id, to_facility: coop.warehouseX });
await phone.device.close();

const records = {
  producers: await coop.api.list('producers'),
  plots: await coop.api.list('plots'),
  purchases: await coop.api.list('purchases'),
  lots: await coop.api.list('lots'),
};
await backUp(server.services, join(folder, 'server.backup'));
writeFileSync(join(folder, 'device.db.gz'), gzipSync(readFileSync(path)));
writeFileSync(
  join(folder, 'expected.json'),
  JSON.stringify({ session: phone.session, records, unsentLot: lot_id }),
);
await server.whileHalted(async () => packStore(server.services.dataDir, process.argv[2]));
await server.stop();
