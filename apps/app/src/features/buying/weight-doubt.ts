import type { LocalDb } from '@trace/device/storage/tables';
import { doubtWeight, type WeightDoubt } from '@trace/domain/buying/unusual-weight';
import { toKg } from '@trace/domain/values/quantity';
import { t } from '~/i18n/t';
import { confirm } from '~/ui/overlays';

const COMPARED = 50;

interface Weighing {
  commodity_id: string;
  gross_kg: number;
  net_kg: number;
}

function sayDoubt(doubt: WeightDoubt, { gross_kg, net_kg }: Weighing): string {
  if (doubt.kind === 'tare')
    return t('The gross weight is {{gross}} kg, which leaves a lot for the bags.', { gross: gross_kg });
  if (!doubt.usual_kg) return t('{{net}} kg is a lot for one delivery.', { net: net_kg });
  return t('Recent purchases weigh about {{usual}} kg.', { usual: doubt.usual_kg });
}

/** Asks before an unusual weight is saved. A weight that the rules refuse gets their error instead. */
export async function confirmWeight(db: LocalDb, weighing: Weighing): Promise<boolean> {
  const { commodity_id, gross_kg, net_kg } = weighing;
  if (net_kg > gross_kg) return true;
  const recent = await db
    .selectFrom('purchases')
    .select('net_g')
    .where('commodity_id', '=', commodity_id)
    .orderBy('at', 'desc')
    .limit(COMPARED)
    .execute();
  const doubt = doubtWeight(
    gross_kg,
    net_kg,
    recent.map(({ net_g }) => toKg(net_g)),
  );
  return (
    !doubt ||
    confirm({
      title: t('Is {{net}} kg right?', { net: net_kg }),
      text: sayDoubt(doubt, weighing),
      yes: t('Yes, save it'),
      no: t('Check again'),
    })
  );
}
