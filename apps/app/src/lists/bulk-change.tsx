import { isRefusal } from '@trace/device/outbox/local-batch';
import type { Command } from '@trace/domain/engine/command';
import { check } from '@trace/domain/engine/input';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { FormDialog } from '~/forms/form-dialog';
import { useForm, type Form } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { plural, sayProblemWithField, t } from '~/i18n/t';
import type { Glyph } from '~/ui/icon';
import { toast } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import type { Selection } from '~/ui/table';
import { Text } from '~/ui/text';

/** One command, sent for each selected row. */
export interface BulkChange<Row> {
  label: string;
  icon: Glyph;
  /** What will happen. */
  text?: string;
  destructive?: boolean;
  command: Command;
  /** The fields that all rows share. */
  fields?: (form: Form) => ReactNode;
  /** What differs from row to row. */
  dataOf: (row: Row) => object;
}

interface Props<Row> {
  change: BulkChange<Row>;
  selection: Selection<Row>;
  nameOf: (row: Row) => string;
  onClose: () => void;
}

const MOST_NAMED = 10;

/** Rows that are refused stay selected and are named with their reason. The others are saved. */
export function BulkChangeDialog<Row>({
  change: { label, text, command, fields, dataOf },
  selection,
  nameOf,
  onClose,
}: Props<Row>): ReactNode {
  const device = useDevice();
  const rows = [...(selection.rows?.values() ?? [])];
  const [refusals, setRefusals] = useState<string[]>([]);
  const form: Form = useForm({
    schema: z.looseObject({}),
    defaults: {},
    async save(shared): Promise<void> {
      const intents = rows.map((row) => ({ command, data: { ...dataOf(row), ...shared } }));
      const { problems } = check(command.schema, intents[0]?.data);
      if (problems) return form.blame(problems);
      const results = await device.runAll(intents);
      const refused = rows.flatMap((row, at) => {
        const problem = results[at]?.problem;
        return isRefusal(problem) ? [{ row, reason: `${nameOf(row)}: ${sayProblemWithField(problem)}` }] : [];
      });
      const saved = rows.length - refused.length;
      if (saved > 0) toast(plural(saved, '{{count}} change is saved.', '{{count}} changes are saved.'));
      setRefusals(refused.map(({ reason }) => reason));
      selection.set(refused.length > 0 ? refused.map(({ row }) => row) : undefined);
      if (refused.length === 0) onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={dotted(label, sayHowManySelected(rows.length))}
      save={label}
      onClose={onClose}
    >
      {refusals.length > 0 && (
        <Notice tone="bad" title={t('These were not changed, and are still selected')}>
          {[...refusals.slice(0, MOST_NAMED), ...(refusals.length > MOST_NAMED ? ['…'] : [])].join('\n')}
        </Notice>
      )}
      {text ? <Text color="muted">{text}</Text> : null}
      {fields?.(form)}
    </FormDialog>
  );
}

export const sayHowManySelected = (count: number): string => t('Selected: {{count}}', { count });
