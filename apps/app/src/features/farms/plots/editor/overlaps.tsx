import { boundsOf, type PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { overlapHa } from '@trace/domain/farms/plots/overlap';
import { useMemo, type ReactNode } from 'react';
import { dotted, formatHectares } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { usePlotsWithin } from '../queries';

/**
 * A smaller overlap is ignored. It would show as 0.00 ha, and two GPS walks along one hedge differ by that
 * much.
 */
const SMALLEST_HA = 0.005;

/** Warns of each plot that a valid boundary lies over. It does not stop a save, as the other plot may be the wrong one. */
export function Overlaps({ geometry, plotId }: { geometry: PlotGeometry; plotId?: string }): ReactNode {
  const nearby = usePlotsWithin(boundsOf(geometry), plotId);
  const overlaps = useMemo(
    () =>
      (nearby ?? [])
        .map((plot) => ({ plot, ha: overlapHa(geometry, plot.geometry) }))
        .filter(({ ha }) => ha >= SMALLEST_HA),
    [geometry, nearby],
  );
  return overlaps.map(({ plot, ha }) => (
    <Notice
      key={plot.id}
      tone="warn"
      title={t('Overlaps another plot by {{area}}', { area: formatHectares(ha) })}
    >
      {dotted(plot.ref, plot.producer)}
    </Notice>
  ));
}
