import type { Status } from '@trace/domain/farms/producers/status';
import { sql, type RawBuilder } from 'kysely';
import { t } from '~/i18n/t';
import type { Filter } from '~/ui/filter-chip';
import { familyOptions, useStandards } from './queries';

/** False where there is only one standard, and so nothing to choose. */
export function useStandardFilter(optionsAmong = familyOptions): Filter | false {
  const options = optionsAmong(useStandards());
  return options.length > 1 && { name: 'standard', label: t('Standard'), options };
}

/** A producer's status under one standard, or their best. Without a standing under it, they are registered. */
export const statusUnder = (family: string | undefined): RawBuilder<Status> =>
  family
    ? sql`coalesce(producers.by_standard ->> ${`$."${family}".status`}, 'registered')`
    : sql`producers.status`;

export const lapsesUnder = (family: string | undefined): RawBuilder<string | null> =>
  family ? sql`(producers.by_standard ->> ${`$."${family}".lapses_after`})` : sql`producers.lapses_after`;
