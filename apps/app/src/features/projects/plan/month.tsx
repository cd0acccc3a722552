import { amountIn, sumsBy, type Sum } from '@trace/domain/projects/plan';
import type { Resource } from '@trace/domain/projects/records';
import type { ReactNode } from 'react';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Column, Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import { Touchable } from '~/ui/touchable';
import { sayMeasure } from '../labels';
import { isCounted } from './amounts';
import { Cell } from './cell';

const SIDES = ['planned', 'actual'] as const;

/** The plan where there is no room for a grid. */
export function PlanMonth({
  rows,
  month,
  onOpen,
}: {
  rows: readonly Resource[];
  month: string;
  onOpen: (line: Sum) => void;
}): ReactNode {
  const labels = { planned: t('Planned'), actual: t('Actual') };
  return sumsBy(rows).map((measure) => (
    <Card key={measure.key + month} title={sayMeasure(measure)}>
      <Row>
        {SIDES.map((side) => (
          <Column key={side} fill>
            <Text variant="small" align="right">
              {labels[side]}
            </Text>
            <Text variant="strong" align="right">
              {formatNumber(amountIn(measure, month, side))}
            </Text>
          </Column>
        ))}
      </Row>
      {sumsBy(measure.rows, 'name').map((line) => (
        <Column key={line.key}>
          <Touchable onPress={() => onOpen(line)} style={{ minHeight: 44, justifyContent: 'center' }}>
            <Text color="primary">{line.name}</Text>
          </Touchable>
          <Row>
            {SIDES.map((side) =>
              isCounted(line, side) ? (
                <Column key={side} fill>
                  <Text color="muted" align="right">
                    {formatNumber(amountIn(line, month, side))}
                  </Text>
                </Column>
              ) : (
                <Cell key={side} label={`${line.name}, ${labels[side]}`} place={{ line, side, month }} />
              ),
            )}
          </Row>
        </Column>
      ))}
    </Card>
  ));
}
