import { recordSubmission } from '@trace/domain/forms/submissions';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import type { LotRow } from '~/features/ledger/lot-rows';
import { answersOfResult } from '~/features/ledger/quality-words';
import { useFormHeads } from '~/features/surveys/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Item, NoItems } from '~/ui/item';
import { readResults, type Shown } from './queries';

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

/** A lot's quality results. The card is shown once there is a result, or a form with which to record one. */
export function LotQuality({ lot, worksHere }: { lot: LotRow; worksHere: boolean }): ReactNode {
  const { org, can } = useWorkplace();
  const heads = useFormHeads();
  const results = useLocal(['quality', lot.id], (db) => readResults(db, lot.id, org.time_zone));
  const offered = heads?.filter(({ about, state }) => about === 'lot' && state === 'published') ?? [];
  const href = `/forms/fill?lot=${lot.id}${offered.length === 1 ? `&form=${offered[0]?.id}` : ''}`;
  const mayTest = offered.length > 0 && worksHere && can(recordSubmission) && lot.state !== 'reversed';
  return (
    results && <QualityResults results={results} action={mayTest && { label: t('Record a result'), href }} />
  );
}
