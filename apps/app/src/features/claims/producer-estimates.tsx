import { setEstimate } from '@trace/domain/claims/estimates';
import { quotaFrom } from '@trace/domain/claims/quota';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, useUsualCommodity } from '~/features/base/fields';
import { NumberField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { shownUnit, wholeKg } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Text } from '~/ui/text';
import { useQuotaRecords } from './queries';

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
  const { commodity } = useWorkplace();
  const form = useCommandForm({
    command: setEstimate,
    defaults: { producer_id, commodity_id: grown ?? usual },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Harvest estimate')} save={t('Save estimate')} onClose={onClose}>
      <CommodityField form={form} />
      <NumberField
        form={form}
        name="kg"
        label={t('Expected this season')}
        {...weighedIn(commodity(form.state.watch('commodity_id') as string))}
        hint={t('What was bought this season already is counted against it too.')}
      />
    </FormDialog>
  );
}

export function ProducerEstimates({ producerId }: { producerId: string }): ReactNode {
  const records = useQuotaRecords(producerId);
  const { can, commodities, liveCommodities } = useWorkplace();
  const date = useToday();
  const [isEditing, setEditing] = useState(false);
  // Each crop once, whatever forms it is sold in.
  const crops = commodities.filter(
    ({ id, crop_id }) => !crop_id && liveCommodities.some((form) => (form.crop_id ?? form.id) === id),
  );
  const bars = crops.flatMap((crop) => {
    const { id, name } = crop;
    const quota = records && quotaFrom(records, { commodity_id: id, date });
    if (!quota) return [];
    const { delivered_g } = quota;
    const figure = t('{{delivered}} of {{estimate}}', {
      delivered: wholeKg(delivered_g, shownUnit(crop)),
      estimate: wholeKg(quota.estimate_g, shownUnit(crop)),
    });
    const color = delivered_g > quota.limit_g ? ('bad' as const) : undefined;
    return [
      {
        key: id,
        label: name,
        detail: quota.hectares === null ? t('Entered') : t('From the area of the plots'),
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
