import { isQuestion, isSelect, wordsIn } from '@trace/domain/forms/definition';
import { positionsIn } from '@trace/domain/forms/places';
import { Tally, type Asked, type Spread } from '@trace/domain/forms/results';
import { compareKeys } from '@trace/domain/values/order';
import { hasWords } from '@trace/domain/values/text';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { MapView } from '~/features/map/map-view';
import { Photo } from '~/features/photos/photo';
import { dotted, formatMonth, formatNumber, formatNumberOrYear, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Columns } from '~/ui/charts/columns';
import { SearchInput } from '~/ui/input';
import { Column, Row, useWidth } from '~/ui/layout';
import { Empty, Loading } from '~/ui/states';
import { Heading, Text } from '~/ui/text';
import { answerText, plainLabel } from '../answer-text';
import { readTallies } from './queries';

const CARDS = 18;
const BARS = 8;

function Histogram({ spread: { bins, least, median, mean, most } }: { spread: Spread }): ReactNode {
  const figures = [
    [t('Lowest'), least],
    [t('Median'), median],
    [t('Mean'), mean],
    [t('Highest'), most],
  ] as const;
  const groups = bins.map(({ from, step, count }) => ({
    label: `${formatNumberOrYear(from)}${step === 1 ? '' : '+'}`,
    values: [count],
  }));
  return (
    <>
      <Row wrap justify="space-between">
        {figures.map(([label, value]) => (
          <Column key={label}>
            <Text variant="small">{label}</Text>
            <Text variant="heading">{formatNumberOrYear(value, 1)}</Text>
          </Column>
        ))}
      </Row>
      <Columns
        series={[{ label: t('Answers'), color: 'primary' }]}
        groups={groups}
        format={(count) => (Number.isInteger(count) ? formatNumber(count) : '')}
      />
    </>
  );
}

function Shares({ tally: { asked, counts, answered } }: { tally: Tally }): ReactNode {
  const { item } = asked.slot;
  const [limit, setLimit] = useState(BARS);
  const isInTime = item.type.startsWith('date') || item.type === 'time';
  const unchosen = isSelect(item)
    ? asked.form.lists
        .choices(item.list)
        .filter(({ name }) => !counts.has(name))
        .map(({ name }) => [name, 0] as const)
    : [];
  const ranked = [...counts, ...unchosen].sort(([a, many], [b, more]) =>
    isInTime ? compareKeys(a, b) : more - many,
  );
  const labelOf = (key: string): string =>
    item.type.startsWith('date') ? formatMonth(key) : answerText(asked.form, item, key, '').slice(0, 200);
  const bars = ranked.slice(0, limit).map(([key, count]) => ({
    key,
    label: labelOf(key),
    share: count / answered,
    figure: dotted(formatNumber(count), formatShare(count / answered)),
  }));
  return (
    <>
      <Bars bars={bars} />
      {ranked.length > limit && (
        <Button
          kind="quiet"
          label={t('Show more ({{count}} left)', { count: ranked.length - limit })}
          onPress={() => setLimit(limit + 50)}
        />
      )}
    </>
  );
}

function Chart({ tally }: { tally: Tally }): ReactNode {
  const { type } = tally.asked.slot.item;
  const { spread } = tally;
  const keys = [...tally.counts.keys()];
  if (spread) return <Histogram spread={spread} />;
  if (type === 'image' || type === 'signature')
    return (
      <Row wrap>
        {keys.slice(-6).map((key) => (
          <Photo key={key} photoKey={key} size={80} />
        ))}
      </Row>
    );
  if (!type.startsWith('geo')) return <Shares tally={tally} />;
  const markers = keys.flatMap(
    (key) =>
      positionsIn(key)
        ?.slice(0, 1)
        .map((position) => ({ id: key, position, label: '' })) ?? [],
  );
  return <MapView height={220} margin={0.01} markers={markers} />;
}

/** A chart for each question. Only those in sight are added up. */
export function Charts({
  familyId,
  asked,
  total,
}: {
  familyId: string;
  asked: readonly Asked[];
  total: number;
}): ReactNode {
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(CARDS);
  // Cards differ much in height, so each lane stacks its own.
  const [width, onLayout] = useWidth();
  const lanes = Math.max(1, Math.floor(width / 360));
  const charted = asked.filter(
    ({ slot: { item } }) => isQuestion(item) || (item.type === 'calculate' && item.label),
  );
  const found = charted.filter(({ slot: { item } }) =>
    hasWords(`${wordsIn(item.label)} ${item.name}`, search),
  );
  const tallies = useLocal(
    ['form tallies', familyId, search, limit, asked.length],
    (db) => readTallies(db, familyId, found.slice(0, limit)),
    { keepPrevious: true },
  );
  if (total === 0)
    return (
      <Empty
        icon={ChartColumn}
        title={t('No answers yet')}
        text={t('Each question gets its chart here once the form has been filled in.')}
      />
    );
  return (
    <>
      {charted.length > CARDS && (
        <SearchInput label={t('Find a question')} value={search} onChangeText={setSearch} />
      )}
      {!tallies && <Loading />}
      <Row gap={16} align="flex-start" onLayout={onLayout}>
        {Array.from({ length: lanes }, (_, lane) => (
          <Column key={lane} fill gap={16}>
            {tallies
              ?.filter((_each, index) => index % lanes === lane)
              .map((tally) => (
                <Card key={[...tally.asked.path, tally.asked.slot.item.name].join('/')}>
                  <Column>
                    <Heading level={3} variant="strong">
                      {plainLabel(tally.asked.slot.item)}
                    </Heading>
                    <Text variant="small">
                      {plural(tally.answered, '{{count}} answer', '{{count}} answers')}
                    </Text>
                  </Column>
                  {tally.answered > 0 && <Chart tally={tally} />}
                </Card>
              ))}
          </Column>
        ))}
      </Row>
      {found.length > limit && (
        <Button
          label={t('Show more ({{count}} left)', { count: found.length - limit })}
          onPress={() => setLimit(limit + CARDS)}
        />
      )}
    </>
  );
}
