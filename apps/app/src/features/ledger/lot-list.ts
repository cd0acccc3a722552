import { matches } from '@trace/device/search';
import type { Claimed } from '@trace/domain/ledger/claimed';
import { sql } from 'kysely';
import { useCustomFacets } from '~/features/base/custom-fields/in-lists';
import { rare, useCommonFacets } from '~/features/base/facets';
import { ofSectionsMembers } from '~/features/base/section-filter';
import { plural, t } from '~/i18n/t';
import { facetOf, yesOrNo, type ListDefinition } from '~/lists/list-definition';
import { weighed } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { useClaimWords } from './claim-words';
import { IN_STOCK, LOT_STATE_LOOKS, MAKER_LABELS } from './labels';
import { selectLots, STARTED_G, type LotRow } from './lot-rows';

const SORTS = {
  made: 'lots.made_at',
  code: 'lots.code',
  state: 'lots.state',
  quantity: 'lots.remaining_g',
  certified: 'lots.certified_share',
} as const;

export const sayLots = (count: number): string => plural(count, '{{count}} lot', '{{count}} lots');

/** Lots with the same key may claim the same. */
export const CLAIM_KEY = sql<string>`json_array(round(lots.certified_share, 9), json(lots.claims))`;

export function claimWithKey(key: string): Claimed {
  const [certified_share, claims] = JSON.parse(key) as [number, Claimed['claims']];
  return { certified_share, claims };
}

const IS_IN_STOCK = sql<boolean>`lots.state in ('created', 'received')`;

export function useLotList(): ListDefinition<LotRow> {
  const common = useCommonFacets();
  const custom = useCustomFacets('lots');
  const sayClaim = useClaimWords();
  const { in_transit, consumed, dispatched, reversed } = LOT_STATE_LOOKS;
  const cameIn = sql`iif(made_by in ('purchase', 'intake', 'receipt') and lots.state <> 'reversed', ${STARTED_G}, 0)`;
  return {
    path: '/lots',
    select: (db, { q, section }, sorting) =>
      selectLots(db)
        .where(matches(q, 'lots.search', 'producers.search'))
        // A blend belongs to each section whose goods are in it, so lots are filtered by section but never grouped.
        .where(
          sql<boolean>`(${ofSectionsMembers(section, 'lots.producer_id')} or instr(lots.section_ids, ${section}))`,
        )
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'lots.made_at', isInstant: true },
    facets: [
      {
        name: 'state',
        label: t('State'),
        key: sql<string>`iif(${IS_IN_STOCK}, 'in_stock', lots.state)`,
        options: optionsOf({ in_stock: IN_STOCK, in_transit, consumed, dispatched, reversed }),
        special: { in_stock: IS_IN_STOCK },
      },
      common.facility('lots.facility_id'),
      common.commodity('lots.commodity_id'),
      { ...rare(common.facility('lots.to_facility')), name: 'destination', label: t('Destination') },
      facetOf('grade', t('Grade'), 'lots.grade', { isRare: true }),
      facetOf('source', t('Source'), 'lots.made_by', { options: optionsOf(MAKER_LABELS), isRare: true }),
      {
        name: 'claim',
        label: t('Certification'),
        key: CLAIM_KEY,
        say: (key) => (key.startsWith('[') ? sayClaim(claimWithKey(key)) : key),
        isRare: true,
      },
      yesOrNo('held', t('On hold'), sql`lots.hold_ids <> '[]' and lots.remaining_g > 0`),
      ...custom,
    ],
    measures: [
      weighed(t('Remaining'), sql`lots.remaining_g`, sql`lots.unit`),
      weighed(t('Came in'), cameIn, sql`lots.unit`),
    ],
  };
}
