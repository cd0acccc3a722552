import type { Standard } from '@trace/domain/certification/records';
import type { Reconciliation } from '@trace/domain/certification/reports';
import { toGrams } from '@trace/domain/quantity';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { exportRows, quantityCells } from '~/features/files/exported';
import { formatQuantity } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';
import { Choice } from '~/ui/choice';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { withFilters } from '../dashboards/filters';
import { familyOptions } from '../queries';
import { useEvidence } from './evidence';

const LINES: readonly { name: keyof Reconciliation; sign: string; label: string; detail?: string }[] = [
  { name: 'opening', sign: '', label: msg('Opening stock') },
  { name: 'in', sign: '+ ', label: msg('In'), detail: msg('Bought, or received from suppliers') },
  { name: 'out', sign: '− ', label: msg('Out'), detail: msg('Dispatched') },
  { name: 'lost', sign: '− ', label: msg('Lost'), detail: msg('In processing, or written off') },
  {
    name: 'closing',
    sign: '= ',
    label: msg('Closing stock'),
    detail: msg('From the stock that the lots hold'),
  },
];

/** Each of the five figures is rounded to a gram. */
const ROUNDING_G = 3;

export function Volume({ orgId, season }: { orgId: string; season?: string }): ReactNode {
  const [standard_id, setStandard] = useState<string | null>(null);
  const families = familyOptions(useEvidence<Standard>(orgId, 'standards').data);
  return (
    <>
      <Choice
        label={t('Claim')}
        options={[{ value: '', label: t('Any standard') }, ...families]}
        value={standard_id ?? ''}
        onChange={setStandard}
      />
      <Online
        query={useOnline<Reconciliation>(
          withFilters(`/api/audits/${orgId}/reconciliation`, { season, standard_id }),
        )}
      >
        {(volume) => {
          const gap_g = Math.abs(
            toGrams(volume.opening + volume.in - volume.out - volume.lost - volume.closing),
          );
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
              {gap_g <= ROUNDING_G ? (
                <Notice tone="good">{t('The movements and the stock agree.')}</Notice>
              ) : (
                <Notice tone="bad">
                  {t('The movements and the stock differ by {{quantity}}.', {
                    quantity: formatQuantity(gap_g),
                  })}
                </Notice>
              )}
            </>
          );
        }}
      </Online>
    </>
  );
}
