import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import type { ReactNode } from 'react';
import { useWorkplace, usualChoice } from '~/data/workplace';
import type { FieldProps } from '~/forms/fields';
import { ListedField } from '~/forms/list-fields';
import { RecordField } from '~/forms/record-field';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { CommodityEditor } from './commodity-editor';
import { FacilityEditor } from './facility-editor';

type Props = Partial<FieldProps> & { form: Form; onPick?: () => void };

/** Where the user last did this kind of work or, failing that, the one facility that is meant for it. */
export function useUsualFacility(work: 'buying' | 'receiving' | 'processing'): string | undefined {
  const { ownFacilities, remembered } = useWorkplace();
  const { facility_id: buying_at, receiving_at, transforming_at } = remembered;
  const last = {
    buying: buying_at,
    receiving: receiving_at,
    processing: transforming_at ?? receiving_at ?? buying_at,
  }[work];
  const meant = ownFacilities.filter(({ kind }) => (kind === 'collection_point') === (work === 'buying'));
  return usualChoice(ownFacilities, last) ?? usualChoice(meant, undefined);
}

export function useUsualCommodity(): string | undefined {
  const { liveCommodities, remembered } = useWorkplace();
  return usualChoice(liveCommodities, remembered.commodity_id);
}

/** One of the facilities at which the user works. */
export function FacilityField(props: Props): ReactNode {
  const { can, ownFacilities } = useWorkplace();
  return (
    <RecordField
      name="facility_id"
      label={t('Facility')}
      options={namedOptions(ownFacilities)}
      add={can(facilityCommands.create) && { label: t('Add facility'), editor: FacilityEditor }}
      {...props}
    />
  );
}

export function CommodityField(props: Props): ReactNode {
  const { can, liveCommodities } = useWorkplace();
  return (
    <RecordField
      name="commodity_id"
      label={t('Commodity')}
      options={namedOptions(liveCommodities)}
      add={can(commodityCommands.create) && { label: t('Add commodity'), editor: CommodityEditor }}
      {...props}
    />
  );
}

/** A grade of the commodity beside it. `at` is their path in the form, such as `outputs.0.`. */
export function GradeField({ form, at = '' }: { form: Form; at?: string }): ReactNode {
  const grades = useWorkplace().commodity(form.state.watch(`${at}commodity_id`) as string)?.grades;
  return <ListedField form={form} name={`${at}grade`} label={t('Grade')} optional list={grades} />;
}
