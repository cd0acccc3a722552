import { periodsOffered, periodWithKey, seasonOn } from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { input } from '@trace/domain/engine/input';
import { apportion, distributePremium, premiumsLike } from '@trace/domain/money/premiums';
import { useState, type ReactNode } from 'react';
import { useListing, useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, useUsualCommodity } from '~/features/base/fields';
import { familyOptions, useStandards } from '~/features/standards/queries';
import { PickerField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { dotted, formatDay, formatMoney, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { EarlierSeasons } from '~/ui/earlier';
import { dateCell, moneyCells, quantityCells } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { MoneyFields } from '../money-fields';
import { SharesCard, useCertifiedGrams } from './shares';

/** Whom the amount in the form would go to, and whether these deliveries have had a premium already. */
function Preview({ form }: { form: Form }): ReactNode {
  const {
    commodity_id = '',
    season_id = '',
    standard_id = null,
    amount,
    currency = '',
  } = form.state.watch() as Record<string, string | undefined>;
  const terms = { commodity_id, season: season_id, standard_id };
  const certified = useCertifiedGrams(terms);
  const all = useLocal(['all premiums'], (db) => db.selectFrom('premiums').selectAll().execute()) ?? [];
  const isReady = certified && currency && input.money.safeParse(amount).success;
  const shares = isReady && certified.size > 0 ? apportion(amount as string, currency, certified) : [];
  return (
    <>
      {premiumsLike(all, terms).map((earlier) => (
        <Notice key={earlier.id} tone="warn">
          {t('{{amount}} was distributed for this season on {{day}}. This one comes on top of it.', {
            amount: formatMoney(earlier.amount, earlier.currency),
            day: formatDay(earlier.date),
          })}
        </Notice>
      ))}
      {isReady && (
        <SharesCard
          currency={currency}
          portions={[...shares].map(([id, share]) => ({
            id,
            amount: share,
            detail: formatQuantity(certified.get(id) ?? 0),
          }))}
        />
      )}
    </>
  );
}

function PremiumDialog({ seasons, onClose }: { seasons: Season[]; onClose: () => void }): ReactNode {
  const [{ org }, today] = [useWorkplace(), useToday()];
  const [current, families] = [seasonOn(seasons, today), familyOptions(useStandards())];
  const form = useCommandForm({
    command: distributePremium,
    defaults: {
      id: useNewId(),
      commodity_id: useUsualCommodity(),
      currency: org.currency,
      season_id: current.key,
    },
    onSaved: onClose,
  });
  const periods = [current, ...periodsOffered(seasons, today).filter(({ key }) => key !== current.key)];
  return (
    <FormDialog form={form} title={t('Distribute a premium')} save={t('Distribute')} onClose={onClose}>
      <Text color="muted">
        {t(
          "It is shared by the certified kilograms that each producer delivered, and added to their accounts. Have the officers' devices sync first.",
        )}
      </Text>
      <CommodityField form={form} />
      <PickerField
        form={form}
        name="season_id"
        label={t('Season')}
        options={periods.map(({ key, name }) => ({ value: key, label: name }))}
      />
      {families.length > 1 && (
        <PickerField
          form={form}
          name="standard_id"
          label={t('Standard')}
          hint={t('Without one, kilograms with any claim count.')}
          options={families}
          optional
        />
      )}
      <MoneyFields form={form} />
      <EarlierSeasons
        needed={periodWithKey(seasons, form.state.watch('season_id') as string)?.starts ?? today}
      />
      <Preview form={form} />
    </FormDialog>
  );
}

export function PremiumsCard(): ReactNode {
  const { can, commodity, hasAllSections } = useWorkplace();
  const [isOpen, setOpen] = useState(false);
  const seasons = useLocal(['all seasons'], (db) => db.selectFrom('seasons').selectAll().execute()) ?? [];
  const listing = useListing(
    ['premiums'],
    (db) => db.selectFrom('premiums').selectAll().orderBy('at', 'desc'),
    5,
  );
  return (
    <>
      <RowsCard
        title={t('Premiums')}
        action={
          can(distributePremium) &&
          hasAllSections && { label: t('Distribute a premium'), onPress: () => setOpen(true) }
        }
        listing={listing}
        exported={(premium) => ({
          [t('Date')]: dateCell(premium.at),
          [t('Commodity')]: commodity(premium.commodity_id)?.name,
          [t('Season')]: periodWithKey(seasons, premium.season)?.name,
          [t('Producers')]: premium.producer_count,
          ...quantityCells(premium.certified_g, 'kg'),
          ...moneyCells(premium.amount, premium.currency),
          [t('Taken back')]: premium.reversed_on && dateCell(premium.reversed_on),
        })}
        empty={t('No premium has been distributed yet.')}
        item={({ id, commodity_id, season, producer_count, certified_g, amount, currency, reversed_on }) => ({
          href: `/payments/premiums/${id}`,
          title: dotted(commodity(commodity_id)?.name, periodWithKey(seasons, season)?.name),
          detail: dotted(
            plural(producer_count, '{{count}} producer', '{{count}} producers'),
            formatQuantity(certified_g),
            reversed_on && t('Taken back'),
          ),
          trailing: <Text variant="strong">{formatMoney(amount, currency)}</Text>,
        })}
      />
      {isOpen && <PremiumDialog seasons={seasons} onClose={() => setOpen(false)} />}
    </>
  );
}
