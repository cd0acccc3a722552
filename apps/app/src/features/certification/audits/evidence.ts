import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerApi } from '@trace/device/server-api';
import { useDevice } from '~/data/device';

/** All of an audited organization's records that match, read through its Share and never stored. */
export async function readEvidence<Item>(
  api: ServerApi,
  orgId: string,
  records: string,
  filters: Record<string, string> = {},
): Promise<Item[]> {
  const path = `/api/${records}?${new URLSearchParams({ ...filters, org_id: orgId, limit: '1000' }).toString()}`;
  const all: Item[] = [];
  for (let after: string | null = ''; after !== null;) {
    const page: { items: Item[]; next: string | null } = await api.get(`${path}&after=${after}`);
    all.push(...page.items);
    after = page.next;
  }
  return all;
}

export function useEvidence<Item>(
  orgId: string,
  records: string,
  filters: Record<string, string> = {},
): UseQueryResult<Item[]> {
  const { api } = useDevice();
  return useQuery({
    queryKey: ['online', 'all', orgId, records, filters],
    gcTime: 0,
    queryFn: () => readEvidence<Item>(api, orgId, records, filters),
  });
}
