import { periodsOffered, periodWithKey, seasonOn } from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { check } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { isByRate } from '@trace/domain/money/premium-shares';
import { distributePremium, premiumsLike } from '@trace/domain/money/premiums';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, useUsualCommodity } from '~/features/base/fields';
import { producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { ChoiceField, NumberField, PickerField, useField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { formatDay, formatMoney, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Choice, namedOptions } from '~/ui/choice';
import { EarlierSeasons } from '~/ui/earlier';
import { Facts } from '~/ui/facts';
import { Grid } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { MoneyFields } from '../money-fields';
import { useAllPremiums, useFundableProjects, useSharing } from './queries';
import { SharesCard } from './shares';

const ALL = 'all';
const ANY_CLAIM = 'any';

/** The form asks which kilograms count and how they are paid, and the command takes the fields that follow from that. */
function toData({ basis, way, rates = [], grades, amount, rate_per_kg, ...rest }: FieldValues): FieldValues {
  const typed = rates as (string | null)[];
  const grade_rates = (grades as string[]).flatMap((grade, index) =>
    typed[index] ? { grade, rate_per_kg: typed[index] } : [],
  );
  return {
    ...rest,
    all_deliveries: basis === ALL,
    standard_id: basis === ALL || basis === ANY_CLAIM ? null : basis,
    project_percent: rest.project_id ? rest.project_percent : null,
    ...(way === 'amount' ? { amount } : { rate_per_kg, grade_rates }),
  };
}

/** Whom the premium in the form would go to, and whether these deliveries have had one already. */
function Preview({ values }: { values: FieldValues }): ReactNode {
  const { data } = check(distributePremium.schema, toData(values));
  const terms = { commodity_id: values.commodity_id as string, season: values.season_id as string };
  const {
    standard_id = null,
    all_deliveries = false,
    rate_per_kg = null,
    grade_rates = [],
    project_percent = null,
  } = data ?? {};
  const offer =
    data && values.basis
      ? { ...data, ...terms, standard_id, all_deliveries, rate_per_kg, grade_rates, project_percent }
      : undefined;
  const sharing = useSharing(terms.commodity_id ?? '', offer);
  const all = useAllPremiums() ?? [];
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
      {offer && sharing && (offer.amount || isByRate(offer)) && (
        <>
          <Facts
            facts={[
              [t('In all'), isByRate(offer) && formatMoney(sharing.amount, offer.currency)],
              [
                t('Part for the project'),
                project_percent && formatMoney(sharing.project_amount, offer.currency),
              ],
            ]}
          />
          <SharesCard
            currency={offer.currency}
            portions={[...sharing.shares].map(([id, amount]) => ({
              id,
              amount,
              detail: formatQuantity(sharing.grams.get(id) ?? 0),
            }))}
          />
        </>
      )}
    </>
  );
}

export function PremiumDialog({ seasons, onClose }: { seasons: Season[]; onClose: () => void }): ReactNode {
  const { org, commodity } = useWorkplace();
  const today = useToday();
  const current = seasonOn(seasons, today);
  const families = producerFamilyOptions(useStandards());
  const funded = useFundableProjects();
  // With several standards, one must be named, or one scheme's premium would go to the members of another.
  const bases = [
    ...(families.length > 0 ? families : [{ value: ANY_CLAIM, label: t('Certified deliveries') }]),
    { value: ALL, label: t('All deliveries') },
  ];
  const completed = (given: FieldValues): FieldValues => ({
    ...given,
    basis: given.basis ?? (families.length > 1 ? undefined : bases[0]?.value),
    grades: commodity(given.commodity_id as string)?.grades ?? [],
  });
  const form = useCommandForm({
    command: distributePremium,
    defaults: {
      id: useNewId(),
      commodity_id: useUsualCommodity(),
      currency: org.currency,
      season_id: current.key,
      way: 'amount',
    },
    toData: (given) =>
      completed(given).basis ? toData(completed(given)) : refuse('field_required', { field: 'basis' }),
    onSaved: onClose,
  });
  const values = completed(form.state.watch());
  const [basis] = useField<string>(form, 'basis');
  const periods = [current, ...periodsOffered(seasons, today).filter(({ key }) => key !== current.key)];
  const ways = [
    { value: 'amount', label: t('An amount to share') },
    { value: 'rate', label: t('Rate per kg') },
  ];

  return (
    <FormDialog form={form} title={t('Distribute a premium')} save={t('Distribute')} onClose={onClose}>
      <Text color="muted">
        {t(
          "It goes by the kilograms that each producer delivered, onto their accounts. Have the officers' devices sync first.",
        )}
      </Text>
      <CommodityField form={form} />
      <PickerField
        form={form}
        name="season_id"
        label={t('Season')}
        options={periods.map(({ key, name }) => ({ value: key, label: name }))}
      />
      <Choice {...basis} value={values.basis as string} label={t('For deliveries under')} options={bases} />
      <ChoiceField form={form} name="way" label={t('Paid as')} options={ways} />
      {values.way === 'amount' ? (
        <MoneyFields form={form} />
      ) : (
        <MoneyFields form={form} name="rate_per_kg" label={t('Rate per kg')} />
      )}
      {values.way === 'rate' && (
        <Grid min={130} gap={12}>
          {(values.grades as string[]).map((grade, index) => (
            <NumberField
              key={grade}
              form={form}
              name={`rates.${index}`}
              label={t('Rate for {{grade}}', { grade })}
              optional
              exact
            />
          ))}
        </Grid>
      )}
      {funded?.[0] && (
        <PickerField
          form={form}
          name="project_id"
          label={t('A part funds')}
          optional
          options={namedOptions(funded)}
        />
      )}
      {Boolean(values.project_id) && (
        <NumberField form={form} name="project_percent" label={t('Part for the project')} suffix="%" small />
      )}
      <EarlierSeasons needed={periodWithKey(seasons, values.season_id as string)?.starts ?? today} />
      <Preview values={values} />
    </FormDialog>
  );
}
