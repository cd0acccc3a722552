import { kinOf } from '@trace/domain/base/crops/forms';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatArea } from '~/i18n/format';
import type { Option } from '~/ui/choice';

export function usePlotOptions(producerId: string | null | undefined, commodityId?: string | null): Option[] {
  const { commodities, areaUnit } = useWorkplace();
  const kin = kinOf(commodities, commodityId ?? '');
  const plots = useLocal(['plot options', producerId, kin], (db) =>
    db
      .selectFrom('plots')
      .select(['id', 'ref', 'area_ha'])
      .where('producer_id', '=', producerId ?? '')
      .where('deleted_at', 'is', null)
      .where('commodity_id', 'in', kin)
      .execute(),
  );
  return (plots ?? []).map(({ id, ref, area_ha }) => ({
    value: id,
    label: dotted(ref, formatArea(area_ha, areaUnit)),
  }));
}
