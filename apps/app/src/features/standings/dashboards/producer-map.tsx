import type { Cluster } from '@trace/domain/standings/reports';
import { useMemo, useState, type ReactNode } from 'react';
import { MapView } from '~/features/map/map-view';
import type { MapMarker } from '~/features/map/scene';
import { msg, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Text } from '~/ui/text';

interface Props {
  title: string;
  clusters: readonly Cluster[];
  height: number;
  /** What a chosen circle says, with `name`, `good` and `count`. */
  sentence?: string;
  margin?: number;
}

export function ProducerMap({
  title,
  clusters,
  height,
  sentence = msg('{{name}}: {{good}} of {{count}} in good standing.'),
  margin = 0.01,
}: Props): ReactNode {
  const [picked, choose] = useState<Cluster>();
  // Other filters bring other clusters, so the picked one counts only while it is among them.
  const chosen = clusters.find((cluster) => cluster === picked);
  const markers = useMemo(
    () =>
      clusters.map((cluster, index): MapMarker & { onPress: () => void } => ({
        id: String(index),
        position: [cluster.lng, cluster.lat],
        label: cluster.name ?? '',
        weight: clusters.some(({ producers }) => producers > 1) ? cluster.producers : undefined,
        onPress: () => choose(cluster),
      })),
    [clusters],
  );
  return (
    <Card title={title}>
      <MapView markers={markers} height={height} label={title} margin={margin} />
      <Text variant="small" aria-live="polite">
        {chosen
          ? t(sentence, {
              name: chosen.name ?? t('No place given'),
              good: chosen.good,
              count: chosen.producers,
            })
          : t('Choose a circle to see how its producers stand.')}
      </Text>
    </Card>
  );
}
