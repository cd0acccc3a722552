import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { writeOds } from 'hucre';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { newId } from '../support/client.ts';

import { harvestForm, VILLAGES } from '../support/forms.ts';
import { startServer } from '../support/server.ts';
import { startEngine } from './hermes.ts';

/** Round a plot of 90 by 60 m, and 13 m past the start. */
function walked({ closedWalk, extendsWalk }: any, own: (value: any) => any) {
  const corners: number[][] = own([]);
  for (const place of '0 0, 6 0, 90 0, 90 60, 0 60, -6 6, 0 6, 7 5, 13 -2'.split(', ')) {
    const [east, north] = place.split(' ').map(Number);
    const fix = own({ position: [-6.6 + east / 110_750, 5.78 + north / 110_580], accuracy_m: 4 });
    const closed = closedWalk(corners, fix, 10);
    if (closed) return closed;
    if (extendsWalk(corners, fix, 10)) corners.push(fix.position);
  }
  throw new Error('The walk did not close.');
}

test('a field day runs without the built-ins that Hermes lacks', async () => {
  const { Device, ServerApi, commandOfType, formats, storedIn, walk, own, ownBytes } = startEngine();
  const server = await startServer();
  try {
    const coop = await server.cooperative();
    const aya = await coop.addProducer('Aya N’Guessan', 'compliant');
    const session = await server.signIn(
      await server.addUser(coop.api, ['admin', 'field_officer', 'facility_operator']),
      coop.api.orgId,
    );
    const sqlite = openNodeSqlite(':memory:');
    const device = await Device.open({
      sqlite: {
        ...sqlite,
        execute: async (text: string, values: any[]) => own(await sqlite.execute(text, values)),
      },
      api: new ServerApi({ url: server.url, token: () => session.token }),
      owner: { orgId: coop.api.orgId, userId: session.user_id },
      clock: { newId, now: () => new Date().toISOString() },
    });
    const run = async (type: string, data: object) => (await device.run(commandOfType(type), own(data))).data;
    expect([await device.sync(), device.status.failure]).toEqual([true, undefined]);

    const ring = walked(walk, own);
    const geometry = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
    await run('plot.create', { id: newId(), producer_id: aya, commodity_id: coop.cocoa, geometry });
    const { lot_id } = await run('purchase.record', coop.purchase(aya, 50));
    await run('lot.transform', coop.transform([[lot_id, 20]], [20]));
    expect([await device.sync(), device.status.pending]).toEqual([true, 0]);
    expect(await coop.lot(lot_id)).toMatchObject({ qty: 50, certified_share: 1 });

    const { definition } = await formats.readXlsForm(ownBytes(await harvestForm()), 'harvest.xlsx');
    const files = { villages: await formats.readFormList(ownBytes(Buffer.from(VILLAGES)), 'villages.csv') };
    const form = await run('form.create', {
      id: newId(),
      name: 'Harvest',
      about: 'producer',
      definition: { ...definition, files },
    });
    await run('form.publish', { id: form.id });
    const answers = { village: 'v1', hires: 'yes', workers: 2, harvests: [{ kg: 4 }, { kg: 5 }] };
    await run('submission.record', { id: newId(), form_id: form.id, producer_id: aya, answers });
    expect(
      (await device.db.selectFrom('submissions').selectAll().execute())[0].answers_commercial.total,
    ).toBe('9');

    const stored = storedIn(device.db);
    async function rowsRead(kind: string, bytes: Uint8Array, name: string) {
      const preview = new formats.Preview(newId);
      const { result, refusal } = await preview.open({ kind, bytes, name }, stored);
      expect(refusal, name).toBeUndefined();
      const sender = {
        orgId: coop.api.orgId,
        actor: { user_id: null, roles: ['ims_manager'], facility_ids: [] },
      };
      await preview.plan({ columns: result.guess, choices: { consent_held: true } }, sender);
      return (await preview.list('all', 10)).length;
    }
    for (const [kind, format] of [
      ['producers', 'xlsx'],
      ['producers', 'csv'],
      ['plots', 'geojson'],
      ['plots', 'kml'],
    ] as const)
      expect(
        await rowsRead(kind, await formats.writeExport({ kind, format }, stored), `${kind}.${format}`),
      ).toBe(1);
    const fromExcel = Buffer.from('Code;Nom\r\n007;Félix Koné\r\n', 'latin1');
    expect(await rowsRead('producers', ownBytes(fromExcel), 'membres.csv')).toBe(1);
    const older = {
      'a.xls': readFileSync(new URL('../support/members.xls', import.meta.url)),
      'a.ods': await writeOds({
        sheets: [
          {
            name: 'A',
            rows: [
              ['Code', 'Name'],
              ['007', 'Félix'],
            ],
          },
        ],
      }),
    };
    for (const [name, bytes] of Object.entries(older))
      expect(await rowsRead('producers', ownBytes(bytes), name)).toBe(1);
    expect(formats.liesOutside([[6.6, 5.78]], 'CI')).toBe(true);
    await device.close();
  } finally {
    await server.stop();
  }
});
