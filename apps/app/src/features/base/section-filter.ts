import { sql, type RawBuilder } from 'kysely';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import type { Filter } from '~/ui/filter-chip';
import type { ListParams } from '~/ui/list-params';

export interface SectionFilter {
  /** False where there is nothing to choose between. */
  filter: Filter | false;
  /** True of the rows whose producer, in this column, is in the chosen section. */
  ofMembers: (producerId: string) => RawBuilder<boolean>;
}

export const ofSectionsMembers = (sectionId: string | undefined, producerId: string): RawBuilder<boolean> =>
  sectionId
    ? sql`${sql.ref(producerId)} in (select id from producers members where members.section_id = ${sectionId})`
    : sql`true`;

export function useSectionFilter({ values }: Pick<ListParams, 'values'>): SectionFilter {
  const { ownSections, hasAllSections } = useWorkplace();
  return {
    filter: ownSections.length > (hasAllSections ? 0 : 1) && {
      name: 'section',
      label: t('Section'),
      options: namedOptions(ownSections),
    },
    ofMembers: (producerId) => ofSectionsMembers(values.section, producerId),
  };
}
