import { publicPageUrl } from '@trace/domain/ledger/label';
import { sum } from '@trace/domain/values/quantity';
import Printer from 'lucide-react-native/icons/printer';
import { toString as drawQr } from 'qrcode';
import { useDevice, useSyncStatus } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { html, printHtml } from '~/features/printing/html';
import { dotted, formatDay, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { tryAction } from '~/ui/overlays';
import { useClaimWords } from './claim-words';
import { sayMeasures } from './measure-fields';
import { answersOfResult } from './quality-words';
import { selectShipments } from './shipment-rows';

const STYLE = html`<style>
  table {
    width: 100%;
    margin: 6mm 0;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2mm;
    border-bottom: 0.2mm solid gray;
    text-align: left;
  }
  tr {
    break-inside: avoid;
  }
  svg {
    width: 26mm;
    height: 26mm;
  }
  .figure {
    text-align: right;
    white-space: nowrap;
  }
  .sign {
    display: inline-block;
    width: 42%;
    margin: 18mm 6% 0 0;
    border-top: 0.2mm solid;
  }
</style>`;

/** Gives the action that prints the note of a delivery. It travels with the goods, so it names no producer or price. */
export function useDeliveryNote(): (deliveryId: string) => Action {
  const { db } = useDevice();
  const { publicUrl = '' } = useSyncStatus();
  const { org, facility, commodity } = useWorkplace();
  const sayClaim = useClaimWords({ namesModel: true });

  async function print(deliveryId: string): Promise<void> {
    const lines = await db
      .selectFrom('lot_events as event')
      .innerJoin('lots', 'lots.id', 'event.lot_id')

      .selectAll('event')
      .select([
        'lots.code',
        'lots.commodity_id',
        'lots.grade',
        'lots.unit',
        'lots.certified_share',
        'lots.claims',
        'lots.held_claim',
        'lots.physical_claim',
      ])
      .where('event.delivery_id', '=', deliveryId)
      .orderBy('lots.code')
      .execute();
    const [first] = lines;
    if (!first) return;
    const shipped = await selectShipments(db)
      .where('shipments.delivery_id', '=', deliveryId)
      .where('shipments.direction', '=', 'out')
      .execute();
    const [papers] = shipped;
    const contract = await db
      .selectFrom('contracts')
      .select('reference')
      .where('id', '=', papers?.contract_id ?? '')
      .executeTakeFirst();
    const buyer = await db
      .selectFrom('buyers')
      .select('address')
      .where('id', '=', papers?.buyer_id ?? '')
      .executeTakeFirst();
    const stated = [
      [t('To'), dotted(papers?.partner ?? first.note, buyer?.address)],
      [t('Contract'), contract?.reference],
      [t('Waybill'), papers?.reference],
      [t('Vehicle'), papers?.vehicle],
      [t('Container'), papers?.container],
      [t('Seals'), papers?.seals.join(', ')],
      [t('Bill of lading'), papers?.bill_of_lading],
    ].filter(([, value]) => value);
    const qualityOf = new Map(
      shipped.map(({ lot_id, quality }) => [
        lot_id,
        quality.map(
          (result) =>
            html`<br /><small
                >${dotted(result.form, formatDay(result.date), ...answersOfResult(result).map((pair) => pair.join(': ')))}</small
              >`,
        ),
      ]),
    );
    const totals = [...new Set(lines.map(({ unit }) => unit))].map((unit) =>
      formatQuantity(
        sum(lines, (line) => (line.unit === unit ? line.qty_g : 0)),
        unit,
      ),
    );
    const rows = await Promise.all(
      lines.map(
        async (line) =>
          html`<tr>
            <td>${{ markup: await drawQr(publicPageUrl(publicUrl, line.lot_id), { type: 'svg' }) }}</td>
            <td>
              <b>${line.code}</b
              ><br />${dotted(commodity(line.commodity_id)?.name, line.grade, sayMeasures(line))}<br />${sayClaim(line)}${qualityOf.get(line.lot_id)}
            </td>
            <td class="figure">${formatQuantity(line.qty_g, line.unit)}</td>
            <td></td>
          </tr>`,
      ),
    );
    await printHtml(
      t('Delivery note'),
      html`${STYLE}
        <h1>${t('Delivery note')} ${deliveryId.slice(0, 8).toUpperCase()}</h1>
        <p>${formatDay(first.at)}</p>
        <p><b>${t('From')}</b> ${dotted(org.name, facility(first.from_facility)?.name)}</p>
        ${stated.map(([label, value]) => html`<p><b>${label}</b> ${value}</p>`)}
        <table>
          <thead>
            <tr>
              <th colspan="2">${t('Lot')}</th>
              <th class="figure">${t('Sent')}</th>
              <th class="figure">${t('Weight on the scale')}</th>
            </tr>
          </thead>
          ${rows}
          <tr>
            <th colspan="2">${t('Total')}</th>
            <th class="figure">${totals.join(' + ')}</th>
            <th></th>
          </tr>
        </table>
        <div class="sign">${t('Sent by')}</div>
        <div class="sign">${t('Received by')}</div>`,
    );
  }
  return (deliveryId) => ({
    label: t('Print delivery note'),
    icon: Printer,
    onPress: () => tryAction(() => print(deliveryId)),
  });
}
