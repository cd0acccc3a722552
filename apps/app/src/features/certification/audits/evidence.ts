import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '~/data/device';

/** All of an audited organization's records that match, read through its Share and never stored. */
export function useEvidence<Item>(
  orgId: string,
  records: string,
  filters: Record<string, string> = {},
): UseQueryResult<Item[]> {
  const { api } = useDevice();
  const path = `/api/${records}?${new URLSearchParams({ ...filters, org_id: orgId, limit: '1000' }).toString()}`;
  return useQuery({
    queryKey: ['online', 'all', path],
    gcTime: 0,
    async queryFn() {
      const all: Item[] = [];
      for (let after: string | null = ''; after !== null;) {
        const page: { items: Item[]; next: string | null } = await api.get(`${path}&after=${after}`);
        all.push(...page.items);
        after = page.next;
      }
      return all;
    },
  });
}
