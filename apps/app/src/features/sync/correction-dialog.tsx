import type { Entry } from '@trace/device/storage/tables';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { ProducerField } from '~/features/farms/producers/producer-picker';
import { correctionDraft } from '~/forms/correction';
import { DayField } from '~/forms/day-field';
import { NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useDraft } from '~/forms/use-draft';
import { useForm } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { sayProblem, t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import type { Names } from './entry-names';
import { fieldLabel } from './field-value';
import { labelOfField } from './labels';

/** A blend can have thousands of inputs. The one to blame is always shown. */
const MOST_FIELDS = 24;
/** These are chosen from lists that this form does not have. */
const NOT_TYPED = new Set([
  'kind',
  'unit',
  'gender',
  'country',
  'language',
  'status',
  'state',
  'tally',
  'applies_to',
  'photo_key',
]);
const PICKED_IDS = new Set(['producer_id', 'commodity_id', 'facility_id']);

const isCorrectable = (type: string, key: string): boolean =>
  Boolean(labelOfField(type, key)) && !NOT_TYPED.has(key) && (!key.endsWith('_id') || PICKED_IDS.has(key));

interface Leaf {
  path: string;
  key: string;
  value: string | number;
  /** The lot that the line of a list is about. */
  lot?: string;
}

function leavesOf(type: string, data: Entry['data'], names: Names, prefix = ''): Leaf[] {
  const lot = prefix ? ((data.lot_code as string | undefined) ?? names[String(data.lot_id)]) : undefined;
  return Object.entries(data).flatMap(([key, value]) => {
    if (Array.isArray(value))
      return value.flatMap((line, index) =>
        typeof line === 'object' && line
          ? leavesOf(type, line as Entry['data'], names, `${prefix}${key}.${index}.`)
          : [],
      );
    const isTyped = (typeof value === 'string' || typeof value === 'number') && isCorrectable(type, key);
    return isTyped ? [{ path: prefix + key, key, value, lot }] : [];
  });
}

/** Edits a refused change. It is sent again with the same record ids, so its labels stay true. */
export function CorrectionDialog({
  entry,
  names,
  onClose,
}: {
  entry: Entry;
  names: Names;
  onClose: () => void;
}): ReactNode {
  const [device, { liveFacilities, liveCommodities }] = [useDevice(), useWorkplace()];
  const form = useForm({
    schema: z.looseObject({}),
    defaults: entry.data,
    async save(fixes) {
      await device.correct(entry.id, fixes);
      await draft.forget();
      onClose();
    },
  });
  const draft = useDraft(form.state, { name: correctionDraft(entry) });
  const leaves = leavesOf(entry.type, entry.data, names).filter(
    ({ path }, index) =>
      index < MOST_FIELDS || path === entry.details?.field || path.startsWith('outputs.0.'),
  );
  // What is blamed can always be typed, also if it was left empty or has no label of its own.
  const blamed = entry.details?.field;
  const isTypable = blamed && /^\w+$/.test(blamed) && !/(^|_)ids?$/.test(blamed) && !NOT_TYPED.has(blamed);
  const stated = (blamed ? entry.data[blamed] : null) ?? '';
  if (
    isTypable &&
    !leaves.some(({ path }) => path === blamed) &&
    (typeof stated === 'string' || typeof stated === 'number')
  )
    leaves.unshift({ path: blamed, key: blamed, value: stated });

  function fieldFor({ path, key, value, lot }: Leaf): ReactNode {
    const props = { form, name: path, label: dotted(fieldLabel(entry.type, key), lot) };
    if (key === 'producer_id') return <ProducerField key={path} {...props} />;
    if (key === 'commodity_id')
      return <PickerField key={path} {...props} options={namedOptions(liveCommodities)} />;
    if (key.includes('facility'))
      return <PickerField key={path} {...props} options={namedOptions(liveFacilities)} />;
    if (key === 'date' || key.startsWith('valid_')) return <DayField key={path} {...props} />;
    if (typeof value === 'number' || key.endsWith('_per_kg') || key === 'amount')
      return <NumberField key={path} {...props} exact={typeof value === 'string'} />;
    return <TextField key={path} {...props} />;
  }

  return (
    <FormDialog
      form={{ ...form, draft }}
      title={t('Correct and send again')}
      save={t('Send again')}
      onClose={onClose}
    >
      {entry.code && (
        <Notice tone="warn">{sayProblem({ code: entry.code, details: entry.details ?? {} })}</Notice>
      )}
      <Text color="muted">
        {t('Printed labels stay valid, and the changes held behind this one follow it.')}
      </Text>
      {leaves.map(fieldFor)}
    </FormDialog>
  );
}
