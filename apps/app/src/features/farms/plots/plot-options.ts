import { useLocal } from '~/data/queries';
import { dotted, formatHectares } from '~/i18n/format';
import type { Option } from '~/ui/choice';

export function usePlotOptions(producerId: string | null | undefined, commodityId?: string | null): Option[] {
  const plots = useLocal(['plot options', producerId, commodityId], (db) =>
    db
      .selectFrom('plots')
      .select(['id', 'ref', 'area_ha'])
      .where('producer_id', '=', producerId ?? '')
      .where('deleted_at', 'is', null)
      .where('commodity_id', '=', commodityId ?? '')
      .execute(),
  );
  return (plots ?? []).map(({ id, ref, area_ha }) => ({
    value: id,
    label: dotted(ref, formatHectares(area_ha)),
  }));
}
