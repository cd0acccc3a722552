import type { Commodity } from '@trace/domain/base/organizations/records';
import { setHarvestRule } from '@trace/domain/claims/estimates';
import { priceCommands } from '@trace/domain/money/prices';
import { prices, type Price } from '@trace/domain/money/records';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, GradeField, useUsualCommodity } from '~/features/base/fields';
import { DayField } from '~/forms/day-field';
import { NumberField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { pricedIn, priceLabel, sayPrice } from '~/forms/units';
import { useArchivedLink } from '~/forms/use-archive';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { dotted, formatDay, type Measured } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { dateCell, exportRows, type Cells } from '~/ui/exported';
import { Item, NoItems } from '~/ui/item';
import { Grid } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Text } from '~/ui/text';
import { MoneyFields } from './money-fields';
import { useHarvestRules, usePrices } from './queries';

function PriceEditor(props: EditorProps<Price>): ReactNode {
  const { commodity } = useWorkplace();
  const goodsOf = (form: Form): Measured | undefined => commodity(form.state.watch('commodity_id') as string);
  const defaults = {
    commodity_id: useUsualCommodity(),
    currency: useWorkplace().org.currency,
    valid_from: useToday(),
  };
  return (
    <RecordEditor
      {...props}
      record={prices}
      commands={priceCommands}
      defaults={defaults}
      words={{ add: t('New price'), edit: t('Edit price'), save: t('Save price'), name: t('this price') }}
      fields={(form) => (
        <>
          <CommodityField form={form} />
          <Grid min={160} gap={12}>
            <GradeField form={form} />
            <DayField form={form} name="valid_from" label={t('Valid from')} />
          </Grid>
          <MoneyFields
            form={form}
            name="price_per_kg"
            label={priceLabel(goodsOf(form))}
            scale={pricedIn(goodsOf(form))}
          />
          <NumberField
            form={form}
            name="floor_per_kg"
            scale={pricedIn(goodsOf(form))}
            label={t('Floor price')}
            hint={t('A purchase below it is flagged.')}
            optional
            exact
          />
          <NumberField
            form={form}
            name="reference_per_kg"
            scale={pricedIn(goodsOf(form))}
            label={t('Reference price')}
            hint={t('What the income figures compare with, such as a living-income price.')}
            optional
            exact
          />
        </>
      )}
    />
  );
}

interface Rule {
  yield_kg_per_ha: number | null;
  tolerance_percent: number;
}

function RuleDialog({
  commodity,
  rule,
  onClose,
}: {
  commodity: Commodity;
  rule?: Rule;
  onClose: () => void;
}): ReactNode {
  const defaults = {
    commodity_id: commodity.id,
    yield_kg_per_ha: rule?.yield_kg_per_ha,
    tolerance_percent: rule?.tolerance_percent ?? 0,
  };
  const form = useCommandForm({ command: setHarvestRule, defaults, onSaved: onClose });
  return (
    <FormDialog form={form} title={commodity.name} save={t('Save')} onClose={onClose}>
      <NumberField
        form={form}
        name="yield_kg_per_ha"
        label={t('Yield per hectare')}
        suffix="kg"
        optional
        hint={t('It gives an estimate to each producer who has plots, for all forms of the crop.')}
      />
      <NumberField
        form={form}
        name="tolerance_percent"
        label={t('Tolerance')}
        suffix="%"
        hint={t('How far a harvest may exceed its estimate.')}
      />
    </FormDialog>
  );
}

export function PricesScreen(): ReactNode {
  const { commodity, liveCommodities } = useWorkplace();
  const list = usePrices();
  const rules = useHarvestRules();
  const [open, setOpen] = useState<{ price?: Price; commodity?: Commodity }>();
  const ruleOf = (id: string): Rule | undefined => rules?.find(({ commodity_id }) => commodity_id === id);
  const close = (): void => setOpen(undefined);

  const priceCells = (price: Price): Cells => ({
    [t('Commodity')]: commodity(price.commodity_id)?.name,
    [t('Grade')]: price.grade,
    [t('Valid from')]: dateCell(price.valid_from),
    [t('Price per kg')]: Number(price.price_per_kg),
    [t('Floor')]: price.floor_per_kg && Number(price.floor_per_kg),
    [t('Reference price')]: price.reference_per_kg && Number(price.reference_per_kg),
    [t('Currency')]: price.currency,
  });

  function sayRule(rule: Rule | undefined): string {
    const yielded = rule?.yield_kg_per_ha
      ? t('{{kg}} kg per hectare', { kg: rule.yield_kg_per_ha })
      : t('No yield per hectare');
    return dotted(yielded, t('{{percent}}% tolerance', { percent: rule?.tolerance_percent ?? 0 }));
  }

  const archived = useArchivedLink(prices);
  return (
    <Screen kind="form" title={t('Prices and yields')} back="/payments" actions={[archived]}>
      <Card
        list
        title={t('Prices')}
        tool={Boolean(list?.length) && exportRows(t('Prices'), list ?? [], priceCells)}
        action={{ label: t('Add price'), onPress: () => setOpen({}) }}
      >
        {list?.map((price) => (
          <Item
            key={price.id}
            title={dotted(commodity(price.commodity_id)?.name, price.grade)}
            detail={t('From {{day}}', { day: formatDay(price.valid_from) })}
            trailing={
              <Text variant="strong">
                {sayPrice(price.price_per_kg, price.currency, commodity(price.commodity_id))}
              </Text>
            }
            onPress={() => setOpen({ price })}
          />
        ))}
        {list?.length === 0 && <NoItems>{t('A listed price fills in each purchase.')}</NoItems>}
      </Card>
      <Card list title={t('Yields')}>
        {liveCommodities
          .filter(
            ({ id, crop_id }) => !crop_id || ruleOf(id)?.yield_kg_per_ha || commodity(crop_id)?.deleted_at,
          )
          .map((each) => (
            <Item
              key={each.id}
              title={each.name}
              detail={sayRule(ruleOf(each.id))}
              opens
              onPress={() => setOpen({ commodity: each })}
            />
          ))}
      </Card>
      {open?.commodity ? (
        <RuleDialog commodity={open.commodity} rule={ruleOf(open.commodity.id)} onClose={close} />
      ) : (
        open && <PriceEditor stored={open.price} onClose={close} />
      )}
    </Screen>
  );
}
