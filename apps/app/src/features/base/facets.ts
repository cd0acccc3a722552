import { sql, type RawBuilder } from 'kysely';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { facetOf, type Facet } from '~/lists/list-definition';
import { namedOptions } from '~/ui/choice';
import { useSectionFilter } from './section-filter';

type Named = { id: string; name: string };

/** Offers the live records, and can still name an archived one that old rows have. */
export const recordFacet = (
  name: string,
  label: string,
  column: string,
  live: readonly Named[],
  all = live,
): Facet =>
  facetOf(name, label, column, {
    options: namedOptions(live),
    say: (key) => all.find(({ id }) => id === key)?.name ?? t('Archived'),
  });

export const userFacet = (name: string, label: string, column: string): Facet =>
  facetOf(name, label, column, {
    named: sql`(select name from users who where who.id = ${sql.ref(column)})`,
    isRare: true,
  });

interface CommonFacets {
  section: (key?: RawBuilder<unknown>) => Facet | false;
  facility: (column: string) => Facet;
  commodity: (column: string) => Facet;
  /** The village, the region and the producer need a query that has joined `producers`. */
  village: Facet;
  region: Facet;
  producer: Facet;
}

/** The facets that many lists have. */
export function useCommonFacets(): CommonFacets {
  const { sections, ownSections, facilities, liveFacilities, commodities, liveCommodities } = useWorkplace();
  const { filter } = useSectionFilter({ values: {} });
  return {
    section: (key = sql`producers.section_id`) =>
      filter && { ...recordFacet('section', t('Section'), '', ownSections, sections), key },
    facility: (column) => recordFacet('facility', t('Facility'), column, liveFacilities, facilities),
    commodity: (column) => recordFacet('commodity', t('Commodity'), column, liveCommodities, commodities),
    village: facetOf('village', t('Village'), 'producers.village'),
    region: facetOf('region', t('Region'), 'producers.region'),
    producer: facetOf('producer', t('Producer'), 'producers.id', {
      named: sql`producers.name || ' (' || producers.code || ')'`,
      isRare: true,
    }),
  };
}

export const rare = (facet: Facet): Facet => ({ ...facet, isRare: true });
