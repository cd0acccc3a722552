import { readCard } from '@trace/domain/farms/producers/card';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { ScanButton } from '~/features/scanning/scanner';
import { FocusTarget, useField, type FieldProps } from '~/forms/fields';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { LabelProps } from '~/ui/input';
import { Picker, type PickerProps } from '~/ui/picker';
import { Badge } from '~/ui/status';
import { holderOf } from './card-holders';
import { sayProducer, STATUS_LOOKS } from './labels';
import { useMatchingProducers, useProducer } from './queries';

export function useProducerOptions(search: string): Pick<PickerProps, 'options' | 'searched'> {
  const answer = useMatchingProducers(search);
  const options = answer?.rows.map(({ id, name, code, village, status }) => ({
    value: id,
    label: name,
    detail: dotted(code, village),
    trailing: status && <Badge {...STATUS_LOOKS[status]} />,
  }));
  return { options, searched: answer?.searched };
}

export function ProducerPicker({
  isScannable = true,
  takesAnyCard,
  ...props
}: LabelProps & {
  value: string | null | undefined;
  onChange: (id: string | null) => void;
  isScannable?: boolean;
  /** A card of ours is taken even if this device does not hold its producer. */
  takesAnyCard?: boolean;
}): ReactNode {
  const [search, setSearch] = useState('');
  const [cardsRead, setCardsRead] = useState(0);
  const { db } = useDevice();
  const chosen = useProducer(props.value);

  /** Returns why the card will not do, if it will not. */
  async function takeCard(text: string): Promise<string | undefined> {
    const { id, problem } = await holderOf(db, text, takesAnyCard);
    if (id) props.onChange(id);
    return problem;
  }
  // A USB scanner types a card's text into the search box. Counting the cards that were read gives the picker
  // a new key, which closes its dialog.
  async function searchOrScan(text: string): Promise<void> {
    setSearch(text);
    if (readCard(text) && !(await takeCard(text))) setCardsRead(cardsRead + 1);
  }

  return (
    <Picker
      key={cardsRead}
      {...props}
      onChange={(id) => (setSearch(''), props.onChange(id))}
      {...useProducerOptions(search)}
      onSearch={(text) => void searchOrScan(text)}
      chosen={chosen ? dotted(sayProducer(chosen.name), chosen.code) : undefined}
      beside={isScannable && <ScanButton label={t('Scan a card')} onScan={takeCard} />}
    />
  );
}

export function ProducerField({
  form,
  name,
  onPick,
  ...labels
}: FieldProps & { onPick?: () => void; takesAnyCard?: boolean }): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string>(form, name);
  return (
    <FocusTarget ref={ref}>
      <ProducerPicker
        {...labels}
        value={value}
        error={error ?? labels.error}
        onChange={(id) => (onChange(id), onPick?.())}
      />
    </FocusTarget>
  );
}
