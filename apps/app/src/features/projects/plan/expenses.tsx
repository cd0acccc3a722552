import { expenseCommands } from '@trace/domain/projects/expenses';
import { sumsBy, type Sum } from '@trace/domain/projects/plan';
import { expenses, type Expense, type Resource } from '@trace/domain/projects/records';
import { currencySign } from '@trace/domain/values/money';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { PhotoField } from '~/features/photos/photos-input';
import { DayField } from '~/forms/day-field';
import { NumberField, PickerField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted, formatDay, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { dateCell, moneyCells } from '~/ui/exported';
import { Grid } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { useExpenses } from './queries';

function ExpenseEditor({ lines, ...props }: EditorProps<Expense> & { lines: readonly Sum[] }): ReactNode {
  // A plan line has a row for each month, and an expense may name any of them. An edit keeps the one that it
  // named.
  const idOf = ({ rows }: Sum): string =>
    (rows.find(({ id }) => id === props.stored?.resource_id) ?? rows[0])?.id ?? '';
  return (
    <RecordEditor
      {...props}
      record={expenses}
      commands={expenseCommands}
      defaults={{ date: useToday(), resource_id: lines.length === 1 ? idOf(lines[0] as Sum) : undefined }}
      words={{
        add: t('New expense'),
        edit: t('Edit expense'),
        save: t('Save expense'),
        name: props.stored?.title,
      }}
      fields={(form) => (
        <>
          <PickerField
            form={form}
            name="resource_id"
            label={t('Budget line')}
            options={lines.map((line) => ({ value: idOf(line), label: line.name, detail: line.unit }))}
          />
          <TextField form={form} name="title" label={t('Spent on')} />
          <Grid min={160} gap={12}>
            <NumberField
              form={form}
              name="amount"
              label={t('Amount')}
              suffix={currencySign(
                lines.find((line) => idOf(line) === form.state.watch('resource_id'))?.unit,
              )}
              exact
            />
            <DayField form={form} name="date" label={t('Date')} />
          </Grid>
          <PhotoField form={form} name="photo_key" label={t('Receipt')} optional />
        </>
      )}
    />
  );
}

/** Shown once a budget line takes its actual amounts from expenses. */
export function Expenses({ projectId, rows }: { projectId: string; rows: readonly Resource[] }): ReactNode {
  const [open, setOpen] = useState<{ stored?: Expense }>();
  const lines = sumsBy(
    rows.filter(({ source }) => source === 'expenses'),
    'name',
  );
  const listing = useExpenses(projectId);
  const archived = useArchivedLink(expenses, ['project_id', projectId]);
  if (lines.length === 0 && !listing.total && !archived) return null;
  return (
    <>
      <RowsCard
        title={t('Expenses')}
        action={lines.length > 0 && { label: t('Add expense'), onPress: () => setOpen({}) }}
        listing={listing}
        archived={archived}
        exported={({ date, line, title, amount, currency, photo_key }) => ({
          [t('Date')]: dateCell(date),
          [t('Budget line')]: line,
          [t('Spent on')]: title,
          ...moneyCells(amount, currency),
          [t('Receipt')]: photo_key ? t('Yes') : t('No'),
        })}
        item={(expense) => ({
          title: expense.title,
          detail: dotted(expense.line, formatDay(expense.date), !expense.photo_key && t('No receipt')),
          trailing: <Text variant="strong">{formatMoney(expense.amount, expense.currency)}</Text>,
          onPress: () => setOpen({ stored: expense }),
        })}
        empty={t('Each expense counts in the month of its date.')}
      />
      {open && <ExpenseEditor {...open} lines={lines} onClose={() => setOpen(undefined)} />}
    </>
  );
}
