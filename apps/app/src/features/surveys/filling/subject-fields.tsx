import type { SubjectKind } from '@trace/domain/forms/records';
import type { Subject } from '@trace/domain/forms/subjects';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ProducerPicker } from '~/features/farms/producers/producer-picker';
import { dotted, formatHectares } from '~/i18n/format';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Picker } from '~/ui/picker';
import { useLotsToTest, usePartnersToAskAbout, usePlotsToAskAbout } from './queries';

interface Props {
  value: Subject;
  onChange: (subject: Subject) => void;
}

const OfProducer = ({ value, onChange }: Props): ReactNode => (
  <ProducerPicker
    label={t('Producer')}
    value={value.producer_id}
    onChange={(producer_id) => onChange({ producer_id })}
  />
);

function OfPlot({ value, onChange }: Props): ReactNode {
  const plots = usePlotsToAskAbout(value.producer_id);
  const options = plots?.map(({ id, ref, area_ha }) => ({
    value: id,
    label: dotted(ref, formatHectares(area_ha)),
  }));
  return (
    <>
      <OfProducer {...{ value, onChange }} />
      {value.producer_id && (
        <Picker
          label={t('Plot')}
          options={options}
          value={value.plot_id}
          onChange={(plot_id) => onChange({ ...value, plot_id })}
        />
      )}
    </>
  );
}

function OfSite({ value, onChange }: Props): ReactNode {
  const options = namedOptions(useWorkplace().ownFacilities);
  return (
    <Picker
      label={t('Site')}
      options={options}
      value={value.facility_id}
      onChange={(facility_id) => onChange({ facility_id })}
    />
  );
}

function OfSupplier({ value, onChange }: Props): ReactNode {
  const partners = usePartnersToAskAbout();
  const options = (partners ?? []).flatMap(({ partner_org_id, name }) =>
    name ? { value: partner_org_id, label: name } : [],
  );
  return (
    <>
      {options.length > 0 && (
        <Picker
          optional
          label={t('Partner')}
          options={options}
          value={value.partner_org_id}
          onChange={(id) =>
            onChange({
              partner_org_id: id,
              supplier_name: options.find((option) => option.value === id)?.label,
            })
          }
        />
      )}
      {!value.partner_org_id && (
        <Input
          label={t('Supplier')}
          maxLength={200}
          value={value.supplier_name ?? ''}
          onChangeText={(supplier_name) => onChange({ supplier_name })}
        />
      )}
    </>
  );
}

function OfLot({ value, onChange }: Props): ReactNode {
  const options = useLotsToTest(value.lot_id);
  return (
    <Picker
      label={t('Lot')}
      options={options ?? undefined}
      value={value.lot_id}
      onChange={(lot_id) => onChange({ lot_id })}
    />
  );
}

/** For each kind of subject, how one is chosen, and the field that must then be set. */
export const SUBJECT_FIELDS: Record<
  SubjectKind,
  { Fields: (props: Props) => ReactNode; needed: keyof Subject }
> = {
  producer: { Fields: OfProducer, needed: 'producer_id' },
  plot: { Fields: OfPlot, needed: 'plot_id' },
  site: { Fields: OfSite, needed: 'facility_id' },
  lot: { Fields: OfLot, needed: 'lot_id' },
  supplier: { Fields: OfSupplier, needed: 'supplier_name' },
};
