import { matches } from '@trace/device/search';
import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { recordPayment } from '@trace/domain/money/entries';
import { openRun } from '@trace/domain/money/runs';
import { sql, type SelectQueryBuilder } from 'kysely';
import Banknote from 'lucide-react-native/icons/banknote';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { allOf, useListing, useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useSectionFilter } from '~/features/base/section-filter';
import { sayProducer } from '~/features/farms/producers/labels';
import { unsigned } from '~/features/money/labels';
import { NewRunDialog, planRun, type RunPlan } from '~/features/money/runs/new-run-dialog';
import { RunOutcomeDialog } from '~/features/money/runs/outcome-dialog';
import { importResults, type RunOutcome } from '~/features/money/runs/results';
import { totalsOf } from '~/features/money/totals';
import { dotted, formatMoney } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { moneyCells } from '~/ui/exported';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { ProducerDetail } from './producer-screen';

const OWED = sql<number>`cast(owed as real)`;
/** A producer has a row for each currency. */
const ROW_ID = sql<string>`producer_id || '.' || currency`;
const producerOf = (rowId: string): string => rowId.split('.')[0] as string;
const SORTS = { name: 'search', village: 'village' } as const;

export function OwedScreen(): ReactNode {
  const [device, { can, org }, params] = [useDevice(), useWorkplace(), useListParams('-owed')];
  const [plan, setPlan] = useState<RunPlan>();
  const [outcome, setOutcome] = useState<RunOutcome>();
  const section = useSectionFilter(params);
  const owesUs = params.values.side === 'advances';
  const owing = (db: LocalDb): SelectQueryBuilder<Tables, 'accounts' | 'producers', object> =>
    db
      .selectFrom('accounts')
      .innerJoin('producers', 'producers.id', 'producer_id')
      .where(OWED, owesUs ? '<' : '>', 0)
      .where(section.ofMembers('producer_id'))
      .where(matches(params.values.q, 'producers.search'));
  const listing = useListing(['owed', params.key], (db) =>
    owing(db)
      .select([
        ROW_ID.as('id'),
        'producer_id',
        'name',
        'code',
        'country',
        'village',
        'mobile_money',
        'owed',
        'currency',
      ])
      .orderBy(
        params.sorting.by in SORTS
          ? sql.ref(`producers.${sortColumn(SORTS, params.sorting)}`)
          : sql`abs(${OWED})`,
        params.sorting.direction,
      ),
  );
  const totals = useLocal(['owed in all', params.key], (db) => totalsOf(owing(db), 'owed')) ?? [];
  const sums = totals.map(({ amount, currency }) => formatMoney(unsigned(amount), currency));
  const amount = (row: { owed: string; currency: string }): string =>
    formatMoney(unsigned(row.owed), row.currency);
  const isManager = can(openRun);

  return (
    <>
      <ListScreen
        title={owesUs ? t('Open advances') : t('Owed to producers')}
        count={(count) => dotted(plural(count, '{{count}} producer', '{{count}} producers'), ...sums)}
        back="/payments"
        primary={
          isManager &&
          !owesUs &&
          Boolean(listing.total) && {
            label: t('New payment run'),
            icon: Banknote,
            onPress: () => tryAction(async () => setPlan(await planRun(device.db, await allOf(listing)()))),
          }
        }
        actions={[
          isManager &&
            can(recordPayment) && {
              label: t('Import payment results'),
              icon: FileUp,
              onPress: () => tryAction(async () => setOutcome(await importResults(device, org.currency))),
            },
        ]}
        params={params}
        search={t('Search by name or code')}
        filters={[
          section.filter,
          {
            name: 'side',
            label: t('Show'),
            none: t('Owed'),
            options: [{ value: 'advances', label: t('Open advances') }],
          },
        ]}
        listing={listing}
        columns={[
          { title: t('Producer'), sort: 'name', width: 190, cell: (row) => sayProducer(row.name) },
          {
            title: t('Amount'),
            sort: 'owed',
            width: 130,
            isFigure: true,
            cell: amount,
            exported: (row) => moneyCells(unsigned(row.owed), row.currency),
          },
          { title: t('Code'), width: 90, cell: (row) => row.code },
          { title: t('Mobile money number'), width: 160, cell: (row) => row.mobile_money },
          { title: t('Village'), sort: 'village', width: 120, cell: (row) => row.village },
        ]}
        item={(row) => ({
          title: sayProducer(row.name),
          detail: dotted(row.code, row.mobile_money),
          trailing: <Text variant="strong">{amount(row)}</Text>,
        })}
        empty={{
          icon: Banknote,
          title: t('Nothing is owed'),
          text: t('Purchases that were not paid on the spot appear here, and so do premiums.'),
        }}
        href={({ id }) => `/producers/${producerOf(id)}`}
        detail={(id) => <ProducerDetail id={producerOf(id)} />}
      />
      {plan && <NewRunDialog plan={plan} onClose={() => setPlan(undefined)} />}
      {outcome && <RunOutcomeDialog outcome={outcome} onClose={() => setOutcome(undefined)} />}
    </>
  );
}
