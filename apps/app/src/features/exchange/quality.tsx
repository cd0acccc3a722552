import type { LocalDb } from '@trace/device/storage/tables';
import { holdsFor, resultOf, sampledBefore, type Sampled } from '@trace/domain/exchange/quality';
import { recordSubmission } from '@trace/domain/forms/submissions';
import type { QualityResult } from '@trace/domain/ledger/shipping';
import { compareKeys } from '@trace/domain/values/order';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import type { LotRow } from '~/features/ledger/lot-rows';
import { answersOfResult } from '~/features/ledger/quality-words';
import { selectShipments } from '~/features/ledger/shipment-rows';
import { readForm, useFormHeads } from '~/features/surveys/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Item, NoItems } from '~/ui/item';

interface Shown extends QualityResult {
  /** The lot or the seller that the result comes from, if it is not this lot's own. */
  source?: string;
  href?: string;
}

export function QualityResults({
  results,
  action,
}: {
  results: readonly Shown[];
  action?: Action | false;
}): ReactNode {
  if (results.length === 0 && !action) return null;
  return (
    <Card list title={t('Quality')} action={action}>
      {results.map((result, index) => (
        <View key={index}>
          <Item
            icon={FlaskConical}
            title={result.form}
            detail={dotted(formatDay(result.date), result.source)}
            href={result.href}
          />
          <View style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
            <Facts facts={answersOfResult(result)} />
          </View>
        </View>
      ))}
      {results.length === 0 && <NoItems>{t('No results yet')}</NoItems>}
    </Card>
  );
}

/**
 * The quality results of a lot, of the lots that it was split off, and those that their seller sent along.
 */
async function readResults(db: LocalDb, lotId: string, timeZone: string): Promise<Shown[]> {
  const found: Shown[] = [];
  for (let next: Sampled | undefined = { lot_id: lotId }; next;) {
    const sampled: Sampled = next;
    const lot = await db
      .selectFrom('lots')
      .selectAll()
      .where('id', '=', sampled.lot_id)
      .where('made_by', 'in', ['split', 'receipt'])
      .executeTakeFirst();
    const filled = await db
      .selectFrom('submissions')
      .selectAll()
      .where('lot_id', '=', sampled.lot_id)
      .orderBy('created_at', 'desc')
      .execute();
    for (const submission of filled.filter((each) => holdsFor(sampled, each))) {
      const form = await readForm(db, submission.form_id);
      const source = sampled.until && t('Before it was split off');
      if (form) found.push({ ...resultOf(form, submission), source, href: `/submissions/${submission.id}` });
    }
    if (lot?.made_by === 'receipt') {
      const bought = await selectShipments(db)
        .where('shipments.lot_id', '=', lot.sources[0]?.lot_id ?? '')
        .where('shipments.received_lot_id', '=', lot.id)
        .executeTakeFirst();
      for (const result of bought?.quality ?? [])
        found.push({ ...result, source: t('From {{partner}}', { partner: bought?.partner }) });
    }
    next = lot && sampledBefore(lot, timeZone);
  }
  return found.sort((a, b) => compareKeys(b.date, a.date));
}

/** A lot's quality results. The card is shown once there is a result, or a form with which to record one. */
export function LotQuality({ lot, worksHere }: { lot: LotRow; worksHere: boolean }): ReactNode {
  const [{ org, can }, heads] = [useWorkplace(), useFormHeads()];
  const results = useLocal(['quality', lot.id], (db) => readResults(db, lot.id, org.time_zone));
  const offered = heads?.filter(({ about, state }) => about === 'lot' && state === 'published') ?? [];
  const href = `/forms/fill?lot=${lot.id}${offered.length === 1 ? `&form=${offered[0]?.id}` : ''}`;
  const mayTest = offered.length > 0 && worksHere && can(recordSubmission) && lot.state !== 'reversed';
  return (
    results && <QualityResults results={results} action={mayTest && { label: t('Record a result'), href }} />
  );
}
