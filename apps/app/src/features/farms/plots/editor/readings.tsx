import { isAccurate } from '@trace/domain/farms/plots/walk';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { formatArea, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Column, Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import type { ColorName } from '~/ui/theme';
import type { Gps } from './use-gps';
import type { SketchEditor } from './use-sketch';

function Reading({
  label,
  value = '—',
  color,
}: {
  label: string;
  value?: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="small">{label}</Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </Column>
  );
}

/** The three figures that a mapper watches, large enough for arm's length. */
export function Readings({
  sketch: { hectares, corners },
  gps: { fix, limit_m, trouble },
}: {
  sketch: SketchEditor;
  gps: Gps;
}): ReactNode {
  const { areaUnit } = useWorkplace();
  return (
    <Row wrap justify="space-between" gap={16}>
      <Reading
        label={t('Area')}
        value={hectares === undefined ? undefined : formatArea(hectares, areaUnit)}
        color="primary"
      />
      <Reading label={t('Points')} value={formatNumber(corners.length)} />
      <Reading
        label={fix || trouble ? t('GPS accuracy') : t('Waiting for GPS…')}
        value={fix && t('±{{metres}} m', { metres: Math.ceil(fix.accuracy_m) })}
        color={fix && !isAccurate(fix, limit_m) ? 'bad' : 'ink'}
      />
    </Row>
  );
}
