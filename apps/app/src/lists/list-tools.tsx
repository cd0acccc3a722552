import Bookmark from 'lucide-react-native/icons/bookmark';
import Columns3 from 'lucide-react-native/icons/columns-3';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useCalendar } from '~/data/calendar';
import { useToday } from '~/data/today';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Chip, FilterButton, FilterDialog, type Filter } from '~/ui/filter-chip';
import { SearchInput } from '~/ui/input';
import { Row } from '~/ui/layout';
import { OptionsDialog } from '~/ui/picker';
import { makeStyles, useLayout } from '~/ui/theme';
import { ColumnsDialog, type ColumnChoice } from './columns';
import { DatesDialog } from './dates-dialog';
import { FacetButton, FacetDialog } from './facet-chip';
import { facetsOf } from './groupings';
import { sayPeriod } from './periods';
import { ViewsDialog } from './saved-views';
import type { List } from './use-list';

interface Props<Row> {
  list: List<Row>;
  /** What the search box finds by. */
  search?: string;
  /** The list's own filters, beside those that come from its facets. */
  filters: readonly (Filter | false)[];
  columns: ColumnChoice<Row>;
}

/** The search, the filters, and the ways to look at a list. */
export function ListTools<Row>({ list, search, filters, columns }: Props<Row>): ReactNode {
  const styles = useStyles();
  const { isPhone, isWide } = useLayout();
  const calendar = useCalendar();
  const today = useToday();
  const { definition, params, slice, selection } = list;
  // The address follows a moment later, which would make the caret jump.
  const [typed, setTyped] = useState(params.values.q ?? '');
  // The open filter dialog. It is kept here and not in its chip, since the chips are remounted when a phone
  // is turned.
  const [opened, open] = useState<string>();
  const close = (): void => open(undefined);

  const period = sayPeriod(params.values, calendar, today);
  const grouping = slice.groupings.find(({ name }) => name === params.values.by);
  const facets = facetsOf(definition).filter(({ name, isRare }) => !isRare || params.values[name]);
  const others = filters.filter((filter) => filter !== false);
  const openFacet = facets.find(({ name }) => name === opened);
  const openFilter = others.find(({ name }) => name === opened);

  const chips = (
    <>
      {definition.dates && (
        <FilterButton
          name="dates"
          label={t('Dates')}
          options={period ? [{ value: 'set', label: period }] : []}
          params={{ ...params, values: { dates: 'set' } }}
          onPress={() => open('dates')}
        />
      )}
      {slice.groupings.length > 0 && (
        <Chip
          text={grouping ? t('By: {{name}}', { name: grouping.label }) : t('Group by')}
          label={dotted(t('Group by'), grouping?.label)}
          isActive={Boolean(grouping)}
          onPress={() => open('by')}
        />
      )}
      {facets.map((facet) => (
        <FacetButton key={facet.name} {...{ facet, list }} onPress={() => open(facet.name)} />
      ))}
      {others.map((filter) => (
        <FilterButton key={filter.name} {...filter} params={params} onPress={() => open(filter.name)} />
      ))}
    </>
  );
  const views = (
    <Row gap={0}>
      <IconButton label={t('Saved views')} icon={Bookmark} onPress={() => open('views')} />
      {!isPhone && !grouping && (
        <IconButton label={t('Columns')} icon={Columns3} onPress={() => open('columns')} />
      )}
      {!grouping && (
        <IconButton
          label={t('Select rows')}
          icon={SquareCheck}
          color={selection.rows ? 'primary' : 'ink'}
          onPress={() => selection.set(selection.rows ? undefined : [])}
        />
      )}
    </Row>
  );
  const searchBox = search && (
    <View style={isPhone ? styles.search : styles.wideSearch}>
      <SearchInput label={search} value={typed} onChangeText={(q) => (setTyped(q), params.set({ q }))} />
    </View>
  );

  return (
    <>
      <Row align="flex-start" justify="flex-end" style={!isWide && styles.inset}>
        <Row fill wrap>
          {searchBox}
          {!isPhone && chips}
        </Row>
        {views}
      </Row>
      {isPhone && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroll}
          contentContainerStyle={[styles.inset, styles.chips]}
        >
          {chips}
        </ScrollView>
      )}
      {opened === 'dates' && <DatesDialog params={params} onClose={close} />}
      {opened === 'columns' && <ColumnsDialog choice={columns} onClose={close} />}
      {opened === 'views' && (
        <ViewsDialog path={definition.path} params={params} columns={columns.text} onClose={close} />
      )}
      {opened === 'by' && (
        <OptionsDialog
          title={t('Group by')}
          options={slice.groupings.map(({ name, label }) => ({ value: name, label }))}
          value={params.values.by}
          none={t('No grouping')}
          onPick={(by) => (selection.set(undefined), params.set({ by, open: null }))}
          onClose={close}
        />
      )}
      {openFacet && <FacetDialog facet={openFacet} list={list} onClose={close} />}
      {openFilter && <FilterDialog {...openFilter} params={params} onClose={close} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  search: { flex: 1 },
  wideSearch: { flexGrow: 1, flexBasis: 220, maxWidth: 300 },
  inset: { paddingHorizontal: 16 },
  chipScroll: { flexGrow: 0, flexShrink: 0, marginTop: -4 },
  chips: { gap: 8 },
}));
