import { matches } from '@trace/device/search';
import { NOTICE_DAYS } from '@trace/domain/inbox/topics';
import { daysAfter } from '@trace/domain/values/calendar';
import { sql } from 'kysely';
import { useToday } from '~/data/today';
import { t } from '~/i18n/t';
import { facetOf, yesOrNo, type ListDefinition } from '~/lists/list-definition';
import { weighed } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { CONTRACT_SIDES } from './labels';
import { PARTY, selectContracts, type ContractRow } from './queries';

const SORTS = { reference: 'search', ends: 'ends', left: 'left_g', quantity: 'qty_g' } as const;

export function useContractList(): ListDefinition<ContractRow> {
  const today = useToday();
  return {
    path: '/contracts',
    select: (db, { q }, sorting) =>
      selectContracts(db)
        .where('deleted_at', 'is', null)
        .where(sql<boolean>`(${matches(q, 'contracts.search')} or instr(lower(${PARTY}), lower(${q ?? ''})))`)
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'starts', until: 'ends' },
    facets: [
      facetOf('direction', t('Direction'), 'direction', { options: optionsOf(CONTRACT_SIDES) }),
      { name: 'party', label: t('Buyer or supplier'), key: PARTY },
      yesOrNo('awaited', t('Waits for your answer'), sql`state = 'proposed' and not is_ours`),
      yesOrNo(
        'ending',
        t('Ends with goods still to deliver'),
        sql`state = 'agreed' and left_g > 0 and ends <= ${daysAfter(today, NOTICE_DAYS)}`,
      ),
      facetOf('goods', t('Commodity'), 'commodity_name', { isRare: true }),
    ],
    measures: [
      weighed(t('Quantity'), sql`qty_g`),
      weighed(t('Delivered'), sql`delivered_g`),
      weighed(t('Left to deliver'), sql`left_g`),
    ],
  };
}
