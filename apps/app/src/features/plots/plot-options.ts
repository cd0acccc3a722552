import { useLocal } from '~/data/queries';
import { dotted, formatHectares } from '~/i18n/format';
import type { Option } from '~/ui/choice';

export function usePlotOptions(producerId: string | null | undefined): Option[] {
  const plots = useLocal(['plot options', producerId], (db) =>
    db
      .selectFrom('plots')
      .select(['id', 'ref', 'area_ha'])
      .where('producer_id', '=', producerId ?? '')
      .where('deleted_at', 'is', null)
      .execute(),
  );
  return (plots ?? []).map(({ id, ref, area_ha }) => ({
    value: id,
    label: dotted(ref, formatHectares(area_ha)),
  }));
}
