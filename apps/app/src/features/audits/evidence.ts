import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerApi } from '@trace/device/link/server-api';
import type { LocalColumns } from '@trace/device/storage/tables';
import type { Finding } from '@trace/domain/audits/records';
import { idOfSubject, type Subject } from '@trace/domain/inspections/subjects';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { withFilters } from '~/data/with-filters';
import { isAbout } from '~/features/standards/queries';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const auditedHref = (orgId: string, { producer_id, facility_id }: Subject): string =>
  facility_id ? `/audits/${orgId}/sites/${facility_id}` : `/audits/${orgId}/${producer_id}`;

/** Reads a list to its end. `path` has a query already. */
export async function readPages<Item>(api: ServerApi, path: string): Promise<Item[]> {
  const all: Item[] = [];
  for (let after: string | null = ''; after !== null;) {
    const page: Page<Item> = await api.get(`${path}&limit=1000&after=${after}`);
    all.push(...page.items);
    after = page.next;
  }
  return all;
}

/** All of an audited organization's records that match, read through its grant and never stored. */
export function useEvidence<Item>(
  orgId: string,
  records: string,
  filters: Record<string, string> = {},
): UseQueryResult<Item[]> {
  const { api } = useDevice();
  const path = withFilters(`/api/${records}`, { ...filters, org_id: orgId });
  return useQuery({
    queryKey: ['online', 'all', path],
    gcTime: 0,
    queryFn: () => readPages<Item>(api, path),
  });
}

export const useFindingsOn = (subject: Subject): (Finding & LocalColumns)[] | undefined =>
  useLocal(['findings on', idOfSubject(subject)], (db) =>
    db
      .selectFrom('findings')
      .selectAll()
      .where(isAbout(subject, 'findings'))
      .orderBy('date', 'desc')
      .execute(),
  ) ?? undefined;
