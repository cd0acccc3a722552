import type { Reconciliation } from '@trace/domain/audits/reports';
import type { WithCredits } from '@trace/domain/credits/statement';
import type { Standard } from '@trace/domain/standards/records';
import { toGrams } from '@trace/domain/values/quantity';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { withFilters } from '~/data/with-filters';
import { AccountCards } from '~/features/credits/accounts';
import { producerFamilyOptions } from '~/features/standards/queries';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Choice } from '~/ui/choice';
import { exportRows, quantityCells } from '~/ui/exported';
import { Item } from '~/ui/item';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { useEvidence } from './evidence';
import { LINES, verdictOn } from './summaries';

export function Volume({ orgId, season }: { orgId: string; season?: string }): ReactNode {
  const [standard_id, setStandard] = useState<string | null>(null);
  const families = producerFamilyOptions(useEvidence<Standard>(orgId, 'standards').data);
  return (
    <>
      <Choice
        label={t('Certification')}
        options={[{ value: '', label: t('Any standard') }, ...families]}
        value={standard_id ?? ''}
        onChange={setStandard}
      />
      <Reconciled {...{ orgId, season, standard_id }} />
    </>
  );
}

export function Reconciled({
  orgId,
  season,
  standard_id,
}: {
  orgId: string;
  season?: string;
  standard_id: string | null;
}): ReactNode {
  const query = useOnline<WithCredits<Reconciliation>>(
    withFilters(`/api/audits/${orgId}/reconciliation`, { season, standard_id }),
  );
  return (
    <Online query={query}>
      {(volume) => {
        const { agrees, text } = verdictOn(volume);
        return (
          <>
            <Card
              list
              title={t('Certified volume, in all regions')}
              tool={exportRows(t('Certified volume'), LINES, ({ name, label }) => ({
                [t('Certified volume')]: t(label),
                ...quantityCells(toGrams(volume[name]), 'kg'),
              }))}
            >
              {LINES.map(({ name, sign, label, detail }) => (
                <Item
                  key={name}
                  title={t(label)}
                  detail={detail && t(detail)}
                  trailing={<Text variant="strong">{sign + formatQuantity(toGrams(volume[name]))}</Text>}
                />
              ))}
            </Card>
            <Notice tone={agrees ? 'good' : 'bad'}>{text}</Notice>
            {volume.credits && <AccountCards statement={volume.credits} />}
          </>
        );
      }}
    </Online>
  );
}
