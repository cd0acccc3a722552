import { exactly, total } from '@trace/domain/money/account';
import type { Money } from '@trace/domain/money/cash-boxes';
import { openRun } from '@trace/domain/money/runs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDevice, useSyncNow } from '~/data/device';
import { useListed } from '~/data/listed';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatMoney } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Dialog } from '~/ui/dialog';
import { moneyCells } from '~/ui/exported';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import type { RunPlan } from './queries';

export const sayTotals = (lines: readonly Money[]): string[] =>
  [...new Set(lines.map(({ currency }) => currency))].map((currency) =>
    formatMoney(
      exactly(
        total(lines.filter((line) => line.currency === currency).map(({ amount }) => amount)),
        currency,
      ),
      currency,
    ),
  );

export function NewRunDialog({
  plan: { lines, leftOut },
  onClose,
}: {
  plan: RunPlan;
  onClose: () => void;
}): ReactNode {
  const device = useDevice();
  const syncNow = useSyncNow();
  const listing = useListed(leftOut, 5);
  const [id] = useState(newId);
  async function start(): Promise<void> {
    if (!(await tryAction(() => device.run(openRun, { id, lines })))) return;
    onClose();
    router.push(`/payments/runs/${id}`);
    await syncNow();
  }
  return (
    <Dialog
      title={t('New payment run')}
      onClose={onClose}
      primary={{ label: t('Start the run'), disabled: lines.length === 0, onPress: start }}
    >
      <Text variant="title">
        {dotted(plural(lines.length, '{{count}} producer', '{{count}} producers'), ...sayTotals(lines))}
      </Text>
      <Text color="muted">
        {t('These amounts are set aside until the provider has reported on them. No other run offers them.')}
      </Text>
      {leftOut.length > 0 && (
        <RowsCard
          title={t('Left out')}
          listing={listing}
          exported={({ code, name, why, owed, currency }) => ({
            [t('Code')]: code,
            [t('Name')]: sayProducer(name),
            [t('Reason')]: why,
            ...moneyCells(owed, currency),
          })}
          item={({ name, code, why, owed, currency }) => ({
            title: sayProducer(name),
            detail: dotted(code, why),
            trailing: <Text variant="strong">{formatMoney(owed, currency)}</Text>,
          })}
          empty=""
        />
      )}
    </Dialog>
  );
}
