import { matches } from '@trace/device/search';
import type { Person } from '@trace/domain/fair-work/records';
import { rare, useCommonFacets } from '~/features/base/facets';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { optionsOf } from '~/ui/choice';
import { PERSON_KIND_LABELS } from './labels';

export type ListedPerson = Person & Record<'producer' | 'country', string | null>;

export function usePeopleList(): ListDefinition<ListedPerson> {
  const common = useCommonFacets();
  return {
    path: '/fair-work/people',
    select: (db, { q }) =>
      db
        .selectFrom('people')
        .leftJoin('producers', 'producers.id', 'producer_id')
        .selectAll('people')
        .select(['producers.name as producer', 'country'])
        .where('people.deleted_at', 'is', null)
        .where('people.consent', '=', true)
        .where(matches(q, 'people.search'))
        .orderBy('people.search'),
    dates: { column: 'people.created_at', isInstant: true },
    facets: [
      facetOf('kind', t('Kind'), 'kind', { options: optionsOf(PERSON_KIND_LABELS) }),
      common.section(),
      rare(common.facility('people.facility_id')),
      rare(common.village),
    ],
  };
}
