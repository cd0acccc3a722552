import { supplies, supplyEntries, type Supply, type SupplyEntry } from '@trace/domain/projects/records';
import { supplyCommands, supplyEntryCommands } from '@trace/domain/projects/supplies';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { currencyOptions } from '~/features/base/labels';
import { DayField } from '~/forms/day-field';
import { ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Item } from '~/ui/item';
import { Grid, TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Text } from '~/ui/text';
import { sayLoanTerms, sayStock, sayVariance, SUPPLY_ENTRY_LABELS } from './labels';
import { useSupplies, useSupplyEntries } from './queries';

function SupplyEditor(props: EditorProps<Supply>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={supplies}
      commands={supplyCommands}
      defaults={{ currency: useWorkplace().org.currency, repay_percent: 25 }}
      words={{ add: t('New input'), edit: t('Edit input'), save: t('Save input') }}
      fields={(form) => (
        <>
          <Grid min={160} gap={12}>
            <TextField form={form} name="name" label={t('Name')} />
            <TextField form={form} name="unit" label={t('Unit')} />
          </Grid>
          <NumberField
            form={form}
            name="unit_price"
            label={t('Price for each unit')}
            hint={t('With a price, each later handout is a loan to the producer.')}
            optional
            exact
          />
          {Boolean(form.state.watch('unit_price')) && (
            <Grid min={160} gap={12}>
              <PickerField form={form} name="currency" label={t('Currency')} options={currencyOptions()} />
              <NumberField
                form={form}
                name="repay_percent"
                label={t('Repaid from each delivery')}
                suffix="%"
                small
              />
            </Grid>
          )}
        </>
      )}
    />
  );
}

function EntryEditor({ supply, ...props }: EditorProps<SupplyEntry> & { supply: Supply }): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={supplyEntries}
      commands={supplyEntryCommands}
      defaults={{ supply_id: supply.id, kind: 'received', date: useToday() }}
      words={{ add: supply.name, edit: supply.name, save: t('Save'), name: t('this entry') }}
      fields={(form) => (
        <>
          <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(SUPPLY_ENTRY_LABELS)} />
          <Grid min={160} gap={12}>
            <NumberField form={form} name="quantity" label={t('Quantity')} suffix={supply.unit} />
            <DayField form={form} name="date" label={t('Date')} />
          </Grid>
          <TextField form={form} name="reference" label={t('Reference')} optional />
        </>
      )}
    />
  );
}

function SupplyCard({ supply }: { supply: Supply }): ReactNode {
  const edits = useWorkplace().can(supplyCommands.update);
  const [open, setOpen] = useState<'supply' | { stored?: SupplyEntry }>();
  const entries = useSupplyEntries(supply.id);
  const { rows = [], total = 0, showMore } = useListed(entries ?? undefined, 3);
  const archived = useArchivedLink(supplyEntries, ['supply_id', supply.id]);
  const close = (): void => setOpen(undefined);
  return (
    <Card list title={supply.name} action={edits && { label: t('Add entry'), onPress: () => setOpen({}) }}>
      <Item
        title={t('In stock')}
        detail={sayLoanTerms(supply)}
        trailing={
          <Text variant="title" color={supply.in_stock < 0 ? 'bad' : 'primary'}>
            {sayStock(supply)}
          </Text>
        }
        onPress={edits ? () => setOpen('supply') : undefined}
      />
      {rows.map((entry) => (
        <Item
          key={entry.id}
          title={t(SUPPLY_ENTRY_LABELS[entry.kind])}
          detail={dotted(formatDay(entry.date), entry.reference)}
          trailing={
            <Text variant="strong">
              {sayVariance(entry.kind === 'lost' ? -entry.quantity : entry.quantity)}
            </Text>
          }
          onPress={edits ? () => setOpen({ stored: entry }) : undefined}
        />
      ))}
      {total > rows.length && (
        <Button
          kind="quiet"
          label={t('Show more ({{count}} left)', { count: total - rows.length })}
          onPress={showMore}
        />
      )}
      {edits && archived && <Button kind="quiet" {...archived} />}
      {open === 'supply' ? (
        <SupplyEditor stored={supply} onClose={close} />
      ) : (
        open && <EntryEditor {...open} supply={supply} onClose={close} />
      )}
    </Card>
  );
}

export function SuppliesScreen(): ReactNode {
  const all = useSupplies();
  const [isAdding, setAdding] = useState(false);
  const add = useWorkplace().can(supplyCommands.create) && {
    label: t('Add input'),
    icon: Plus,
    onPress: () => setAdding(true),
  };
  return (
    <Screen title={t('Stock of inputs')} back="/projects" primary={add} actions={[useArchivedLink(supplies)]}>
      {all?.length === 0 && (
        <Empty
          icon={Sprout}
          title={t('No inputs yet')}
          text={t('Add seedlings, fertilizer or tools. An activity then hands them out of this stock.')}
        />
      )}
      <TwoColumns>
        {all?.map((supply) => (
          <SupplyCard key={supply.id} supply={supply} />
        ))}
      </TwoColumns>
      {isAdding && <SupplyEditor onClose={() => setAdding(false)} />}
    </Screen>
  );
}
