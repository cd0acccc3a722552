import type { Process } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import { useCommonFacets } from '~/features/base/facets';
import { PROCESS_LOOKS } from '~/features/ledger/labels';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { weighed } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';

export type ListedProcess = Pick<
  Process,
  'id' | 'state' | 'facility_id' | 'input_g' | 'output_g' | 'opened_at'
> & { name: string };

export function useProcessList(): ListDefinition<ListedProcess> {
  const common = useCommonFacets();
  return {
    path: '/processes',
    select: (db, _, { direction }) =>
      db
        .selectFrom('processes')
        .innerJoin('process_types', 'process_types.id', 'process_type_id')
        .select(['processes.id', 'name', 'state', 'facility_id', 'input_g', 'output_g', 'opened_at'])
        .orderBy('opened_at', direction),
    dates: { column: 'opened_at', isInstant: true },
    facets: [
      facetOf('state', t('State'), 'state', { options: optionsOf(PROCESS_LOOKS) }),
      facetOf('process', t('Process'), 'process_type_id', { named: sql`name` }),
      common.facility('facility_id'),
    ],
    measures: [
      weighed(t('In'), sql`iif(state in ('cancelled', 'reversed'), 0, input_g)`),
      weighed(t('Out'), sql`iif(state = 'closed', output_g, 0)`),
    ],
  };
}
