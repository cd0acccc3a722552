import { issueRecall } from '@trace/domain/exchange/recall';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useHeldSince } from '~/data/older';
import { useListing, useLocal } from '~/data/queries';
import { lotItem, selectLots } from '~/features/ledger/lot-rows';
import { Whereabouts } from '~/features/ledger/whereabouts';
import { DraftNotice, FormFailure, saveAction, TextField } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { plural, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { EarlierSeasons } from '~/ui/earlier';
import { confirm } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { findSources, isAffected, SOURCES, type Source } from './queries';

/** A batch is chosen together with its finished good, since two of those may share a number. */
function namingOf(source: Source, id: string | null): object {
  const [commodity_id, batch] = id?.split(' ') ?? [];
  return source === 'batch' ? { commodity_id, batch } : { [`${source}_id`]: id };
}

export function NewRecallScreen(): ReactNode {
  const { lot, batch } = useLocalSearchParams<{ lot?: string; batch?: string }>();
  const [typed, setTyped] = useState('');
  const since = useHeldSince();
  const form = useCommandForm({
    command: issueRecall,
    draft: { name: ['recall', lot ?? batch].filter(Boolean).join(' ') },
    defaults: { id: useNewId(), source: batch ? 'batch' : 'lot', source_id: lot ?? batch ?? null },
    toData: ({ source: kind, source_id, ...values }) => ({
      ...values,
      ...namingOf(kind as Source, source_id as string | null),
    }),
    shouldSave: () =>
      confirm({
        title: t('Send this recall?'),
        text: t(
          'Every organization that got any of the goods is told, and the public pages show a notice. It cannot be taken back.',
        ),
        yes: t('Send the recall'),
        destructive: true,
      }),
    onSaved: ({ data }) => router.replace(`/recalls/${data.id}`),
  });
  const [source, id] = form.state.watch(['source', 'source_id']) as [Source, string | null];
  const found = useLocal(
    ['recall sources', source, typed, id],
    async (db) => ({ searched: typed, options: await findSources(db, source, typed, id) }),
    { keepPrevious: true },
  );
  const affected = useListing(
    ['to recall', source, id],
    (db) => selectLots(db).where(isAffected(source, id)).orderBy('lots.remaining_g', 'desc'),
    10,
  );
  function turnTo(next: Source): void {
    form.state.setValue('source_id', null);
    form.state.setValue('source', next);
    setTyped('');
  }

  return (
    <Screen kind="form" title={t('Start a recall')} back="/recalls" primary={saveAction(form, t('Recall'))}>
      <DraftNotice form={form} />
      <Card>
        <Tabs value={source} options={optionsOf(SOURCES)} onChange={turnTo} />
        <Picker
          label={t(SOURCES[source])}
          options={found?.options}
          searched={found?.searched}
          value={id}
          onSearch={setTyped}
          onChange={(next) => form.state.setValue('source_id', next)}
        />
        <TextField
          form={form}
          name="reason"
          label={t('Reason')}
          hint={t('Stays within your organization.')}
          multiline
        />
        <TextField
          form={form}
          name="notice"
          label={t('Notice to holders')}
          hint={t('Goes to all who got any of the goods. Name no producer or business.')}
          multiline
        />
      </Card>
      {id && <Whereabouts of={[source, id]} among={isAffected(source, id)} />}
      {id && (
        <RowsCard
          title={plural(
            affected.total ?? 0,
            '{{count}} affected lot of yours',
            '{{count}} affected lots of yours',
          )}
          listing={affected}
          item={lotItem}
          empty={t('No lot has come from here.')}
        />
      )}
      {since && (
        <Text variant="small">
          {t('The recall also reaches the lots of earlier seasons, which this device does not list.')}
        </Text>
      )}
      <EarlierSeasons />
      <FormFailure form={form} />
    </Screen>
  );
}
