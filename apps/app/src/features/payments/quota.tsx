import type { LocalDb } from '@trace/device/storage/tables';
import { setEstimate } from '@trace/domain/payments/estimates';
import { quotaFrom, type QuotaRecords } from '@trace/domain/payments/quota';
import { estimates } from '@trace/domain/payments/records';
import { sum, toGrams } from '@trace/domain/quantity';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, useUsualCommodity } from '~/features/organizations/fields';
import { NumberField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

async function readQuotaRecords(db: LocalDb, producerId: string): Promise<QuotaRecords> {
  const plots = await db
    .selectFrom('plots')
    .select(['commodity_id', 'area_ha', 'deleted_at'])
    .where('producer_id', '=', producerId)
    .execute();
  const purchases = await db
    .selectFrom('purchases')
    .selectAll()
    .where('producer_id', '=', producerId)
    .execute();
  return {
    seasons: await db.selectFrom('seasons').selectAll().execute(),
    rules: await db.selectFrom('harvest_rules').selectAll().execute(),
    estimates: await db.selectFrom('estimates').selectAll().where('producer_id', '=', producerId).execute(),
    plots: () => plots,
    purchases: () => purchases,
  };
}

const useQuotaRecords = (producerId: string): QuotaRecords | null | undefined =>
  useLocal(['quota', producerId], (db) => readQuotaRecords(db, producerId));

const wholeKg = (grams: number): string => formatQuantity(Math.floor(grams / 1000) * 1000);

/** On the purchase form: what the producer may still deliver with a claim. */
export function RemainingQuota({
  producer_id,
  commodity_id,
  date,
  net_kg,
}: {
  producer_id: string;
  commodity_id: string;
  date: string;
  net_kg: number;
}): ReactNode {
  const [records, { reads }] = [useQuotaRecords(producer_id), useWorkplace()];
  const quota = records && reads(estimates) && quotaFrom(records, { commodity_id, date });
  if (!quota) return null;
  const over_g = toGrams(net_kg || 0) - quota.remaining_g;
  if (over_g <= 0)
    return (
      <Text variant="small">
        {t('{{remaining}} of the estimate is left this season.', { remaining: wholeKg(quota.remaining_g) })}
      </Text>
    );
  return (
    <Notice tone="warn">
      {t('{{over}} is over the harvest estimate. It is bought, but earns no certified share.', {
        over: formatQuantity(over_g),
      })}
    </Notice>
  );
}

function EstimateDialog({
  producer_id,
  grown,
  onClose,
}: {
  producer_id: string;
  grown?: string;
  onClose: () => void;
}): ReactNode {
  const usual = useUsualCommodity();
  const form = useCommandForm({
    command: setEstimate,
    defaults: { producer_id, commodity_id: grown ?? usual },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Harvest estimate')} save={t('Save estimate')} onClose={onClose}>
      <CommodityField form={form} />
      <NumberField form={form} name="kg" label={t('Expected this season')} suffix="kg" />
    </FormDialog>
  );
}

export function ProducerEstimates({ producerId }: { producerId: string }): ReactNode {
  const [records, { can, liveCommodities }, date] = [useQuotaRecords(producerId), useWorkplace(), useToday()];
  const [isEditing, setEditing] = useState(false);
  const bars = liveCommodities.flatMap(({ id, name }) => {
    const quota = records && quotaFrom(records, { commodity_id: id, date });
    if (!quota) return [];
    const delivered_g = sum(quota.deliveries, (purchase) => purchase.net_g);
    const figure = t('{{delivered}} of {{estimate}}', {
      delivered: wholeKg(delivered_g),
      estimate: wholeKg(quota.estimate_g),
    });
    const color = delivered_g > quota.limit_g ? ('bad' as const) : undefined;
    return [
      {
        key: id,
        label: name,
        detail: quota.isEntered ? t('Entered') : t('From the area of the plots'),
        share: delivered_g / Math.max(1, quota.estimate_g),
        figure,
        color,
      },
    ];
  });
  if (bars.length === 0 && !can(setEstimate)) return null;
  return (
    <Card
      title={t('Harvest estimate')}
      action={can(setEstimate) && { label: t('Set estimate'), onPress: () => setEditing(true) }}
    >
      {bars.length > 0 ? (
        <Bars bars={bars} />
      ) : (
        <Text color="muted">{t('There is no estimate for this season, and so no limit.')}</Text>
      )}
      {isEditing && (
        <EstimateDialog producer_id={producerId} grown={bars[0]?.key} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
