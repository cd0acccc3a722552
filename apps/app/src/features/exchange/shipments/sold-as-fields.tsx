import type { SoldAsInput } from '@trace/domain/claims/sold-as';
import { rulingVersions } from '@trace/domain/credits/versions';
import { claimName } from '@trace/domain/standards/schemes';
import { toGrams } from '@trace/domain/values/quantity';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { sayCreditForm, useCreditStatement } from '~/features/claims/credit-statement';
import type { LotRow } from '~/features/ledger/lot-rows';
import { useStandards } from '~/features/standards/queries';
import { NumberField } from '~/forms/fields';
import { weighedIn } from '~/forms/units';
import type { Form } from '~/forms/use-form';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Choice } from '~/ui/choice';

const [OWN, NONE] = ['own', 'none'];

/** The form leaves the certified part empty where it is all of the goods. */
export const soldAsFor = ({ sold_as }: FieldValues, goodsKg: number): Partial<SoldAsInput> | null =>
  sold_as ? { ...sold_as, qty: (sold_as as Partial<SoldAsInput>).qty ?? goodsKg } : null;

function useCreditsHint(family: string | undefined, facilityId: string): string | undefined {
  const statement = useCreditStatement('balances');
  if (!family || statement === undefined) return undefined;
  if (!statement) return t('This opens your credit accounts, with the certified goods that are in stock.');
  const left = statement.lines
    .filter((line) => line.standard_id === family && line.facility_id === facilityId && line.closing > 0)
    .map((line) => `${sayCreditForm(line)} ${formatQuantity(toGrams(line.closing))}`);
  return left.length > 0
    ? t('Credits at this site: {{credits}}', { credits: left.join('; ') })
    : t('This site has no credits left.');
}

/** What goods are sold as under mass balance. With `lot`, only a part of them may be. */
export function SoldAsFields({
  form,
  facilityId,
  lot,
}: {
  form: Form;
  facilityId: string;
  lot?: LotRow;
}): ReactNode {
  const balanced = [...rulingVersions(useStandards() ?? []).values()];
  const sold = form.state.watch('sold_as') as Partial<SoldAsInput> | null | undefined;
  // Whether the user is typing a certified part. The quantity alone cannot tell, since it is 0 for a moment
  // while 0.5 is typed.
  const [isPartTyped, setPartTyped] = useState(false);
  const chosen = sold?.qty === 0 && !isPartTyped ? NONE : (sold?.standard_id ?? OWN);
  const family = chosen === OWN || chosen === NONE ? undefined : chosen;
  const credits = useCreditsHint(family, facilityId);
  if (balanced.length === 0) return null;
  function choose(picked: string | null): void {
    const value = picked ?? OWN;
    const sale =
      value === NONE ? { standard_id: balanced[0]?.family_id, qty: 0 } : { standard_id: value, qty: null };
    setPartTyped(false);
    form.state.clearErrors('sold_as');
    form.state.setValue('sold_as', value === OWN ? null : sale, { shouldDirty: true });
  }
  const hints: Record<string, string> = {
    [OWN]: t('The goods pass on their certified share, as far as the credits of this site go.'),
    [NONE]: t('The goods leave as not certified, and the credits stay for other sales.'),
  };
  return (
    <>
      <Choice
        label={t('Sold as')}
        hint={hints[chosen] ?? credits}
        value={chosen}
        onChange={choose}
        options={[
          { value: OWN, label: t('Their own share') },
          ...balanced.map((standard) => ({ value: standard.family_id, label: claimName(standard) })),
          { value: NONE, label: t('Not certified') },
        ]}
      />
      {family && lot && (
        <NumberField
          key={family}
          form={form}
          name="sold_as.qty"
          label={t('Certified part')}
          hint={t('Leave it empty to sell all of it as certified.')}
          optional
          onValue={() => setPartTyped(true)}
          {...weighedIn(lot)}
        />
      )}
    </>
  );
}
