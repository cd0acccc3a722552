import { amountIn, monthsSpanning, sumsBy, varianceOf, type Sum } from '@trace/domain/projects/plan';
import type { Project, Resource } from '@trace/domain/projects/records';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { formatMonth, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { Columns } from '~/ui/charts/columns';
import { Choice } from '~/ui/choice';
import { exportRows } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { Column, Row, useWidth } from '~/ui/layout';
import { Empty, Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { useLayout } from '~/ui/theme';
import { sayAmount, sayMeasure, sayVariance } from '../labels';
import { readPlan } from '../queries';
import type { Side } from './amounts';
import { byLineAndMonth, planCells } from './cells';
import { Expenses } from './expenses';
import { PlanGrid } from './grid';
import { LineDialog } from './line-dialog';
import { PlanMonth } from './month';
import { UnsavedCell } from './unsaved-cell';

const CELL_WIDTH = 92;
/** The names and the totals take the room of this many months. */
const FIXED_CELLS = 5;

function Chart({ rows, months }: { rows: readonly Resource[]; months: readonly string[] }): ReactNode {
  const [chosen, setChosen] = useState<string | null>(null);
  const measures = sumsBy(rows);
  const measure = measures.find(({ key }) => key === chosen) ?? (measures[0] as Sum);
  return (
    <Card title={t('Planned and actual')}>
      <Choice
        bare
        label={t('Show')}
        options={measures.map((sum) => ({ value: sum.key, label: sayMeasure(sum) }))}
        value={measure.key}
        onChange={setChosen}
      />
      <Facts
        facts={[
          [t('Planned in all'), sayAmount(measure.planned, measure)],
          [t('Actual in all'), sayAmount(measure.actual, measure)],
          [t('Variance'), sayVariance(varianceOf(measure))],
        ]}
      />
      <Columns
        series={[
          { label: t('Planned'), color: 'border' },
          { label: t('Actual'), color: 'primary' },
        ]}
        groups={months.map((month) => ({
          label: formatMonth(month),
          values: [amountIn(measure, month, 'planned'), amountIn(measure, month, 'actual')],
        }))}
        format={formatNumber}
      />
    </Card>
  );
}

export function Plan({ project }: { project: Project }): ReactNode {
  const { isWide } = useLayout();
  const [width, onLayout] = useWidth();
  const rows = useLocal(['plan', project.id], (db) => readPlan(db, project.id));
  const [side, setSide] = useState<Side>('planned');
  const [opened, setOpened] = useState<{ line?: Sum }>();
  const [turnedTo, setTurnedTo] = useState<number>();
  const thisMonth = useToday().slice(0, 7);
  if (!rows) return <Loading />;

  const months = monthsSpanning([project.start, project.end, ...rows.map(({ month }) => month)]);
  const count = isWide ? Math.max(Math.floor(width / CELL_WIDTH) - FIXED_CELLS, 1) : 1;
  const within = (index: number): number => Math.max(Math.min(index, months.length - count), 0);
  const first = within(turnedTo ?? months.indexOf(thisMonth) - Math.floor(count / 2));
  const shown = months.slice(first, first + count);
  const turn = (by: number): void => setTurnedTo(within(first + by));
  const open = (line?: Sum): void => setOpened({ line });
  const add = { label: t('Add line'), icon: Plus, onPress: () => open() };

  return (
    <Column gap={16} onLayout={onLayout}>
      {rows.length === 0 ? (
        <Card>
          <Empty
            icon={Wallet}
            title={t('Nothing is planned yet')}
            text={t('Add budget lines, inputs and staff days.')}
            action={add}
          />
        </Card>
      ) : (
        <>
          <UnsavedCell projectId={project.id} lines={sumsBy(rows, 'name')} />
          <Row justify="space-between" wrap>
            <Row gap={4}>
              <IconButton
                label={t('Earlier')}
                icon={ChevronLeft}
                disabled={first === 0}
                onPress={() => turn(-count)}
              />
              <Text variant="strong">
                {[...new Set([shown[0], shown.at(-1)])]
                  .map((month) => formatMonth(month as string))
                  .join(' – ')}
              </Text>
              <IconButton
                label={t('Later')}
                icon={ChevronRight}
                disabled={first + count >= months.length}
                onPress={() => turn(count)}
              />
            </Row>
            {isWide && (
              <Choice<Side>
                bare
                label={t('Amounts')}
                options={[
                  { value: 'planned', label: t('Planned') },
                  { value: 'actual', label: t('Actual') },
                ]}
                value={side}
                onChange={(chosen) => setSide(chosen ?? side)}
              />
            )}
            <Row>
              <Button {...exportRows(project.name, [...rows].sort(byLineAndMonth), planCells)} />
              <Button {...add} />
            </Row>
          </Row>
          {isWide ? (
            <>
              <Card list>
                <PlanGrid key={side} rows={rows} months={months} shown={shown} side={side} onOpen={open} />
              </Card>
              <Text variant="small">
                {t(
                  'Move with the arrow keys, or paste cells from a spreadsheet. Open a line to spread a total.',
                )}
              </Text>
            </>
          ) : (
            <PlanMonth rows={rows} month={shown[0] as string} onOpen={open} />
          )}
          <Expenses projectId={project.id} rows={rows} />
          <Chart
            rows={rows}
            months={
              isWide
                ? months.slice(Math.max(first - 6, 0), first + 18)
                : months.slice(Math.max(first - 2, 0)).slice(0, 4)
            }
          />
        </>
      )}
      {opened && (
        <LineDialog
          projectId={project.id}
          months={months}
          lines={sumsBy(rows, 'name')}
          line={opened.line}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Column>
  );
}
