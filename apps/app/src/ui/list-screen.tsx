import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDevice } from '~/data/device';
import { useHeldSince } from '~/data/older';
import { allOf } from '~/data/queries';
import { t } from '~/i18n/t';
import type { Action, Actions } from './button';
import { EarlierSeasons } from './earlier';
import { exportRecords, exportRows, type Cells, type ExportedRecords } from './exported';
import { FilterButton, FilterDialog, type Filter } from './filter-chip';
import { SearchInput } from './input';
import { Row } from './layout';
import type { ListParams } from './list-params';
import { PaneContext, Screen } from './screen';
import { Empty, type EmptyProps } from './states';
import { Table, type TableProps } from './table';
import { cellsOf } from './table-cells';
import { makeStyles, useLayout } from './theme';

interface Props<Row> extends Pick<TableProps<Row>, 'listing' | 'columns' | 'item'> {
  title: string;
  /** Words the number of rows. */
  count: (total: number) => string;
  back?: string;
  primary?: Action | false;
  actions?: Actions;
  params: ListParams;
  /** What the search box finds by. */
  search?: string;
  filters?: readonly (Filter | false)[];
  empty: EmptyProps;
  /** Its rows age, so that a device holds only the last seasons'. */
  ages?: boolean;
  /** A row's own screen. Where there is room and `detail` is given, that shows beside the list instead. */
  href?: (row: Row) => string;
  detail?: (id: string) => ReactNode;
  onOpen?: (row: Row) => void;
  /** Exports whole records, which can be imported again, in place of the columns shown. */
  records?: ExportedRecords;
  /** Exports these cells in place of the columns shown. With `false`, its rows cannot be exported. */
  exported?: ((row: Row) => Cells) | false;
}

/** A searchable, filterable list of records, with the open one beside it on a wide screen. */
export function ListScreen<Row extends { id: string }>({
  title,
  count,
  back,
  primary,
  actions,
  params,
  search,
  filters = [],
  empty,
  ages,
  href,
  detail,
  onOpen,
  records,
  exported,
  ...table
}: Props<Row>): ReactNode {
  const [styles, { isPhone, isWide, hasPanes }] = [useStyles(), useLayout()];
  const heldSince = useHeldSince();
  const since = ages ? heldSince : undefined;
  // The address follows a moment later, which would make the caret jump.
  const [typed, setTyped] = useState(params.values.q ?? '');
  const openId = hasPanes && detail ? params.values.open : undefined;
  const openRow = (row: Row): void =>
    hasPanes && detail ? params.set({ open: row.id }) : router.push(href?.(row) ?? '');
  const [{ db }, { total }, readAll] = [useDevice(), table.listing, allOf(table.listing)];
  const exportAll =
    Boolean(total) &&
    exported !== false &&
    (records
      ? exportRecords(title, db, records, readAll, since)
      : exportRows(title, readAll, exported ?? ((row) => cellsOf(table.columns, row)), since));

  // The chips move when a phone is turned, so their dialog is kept apart from them.
  const [filtering, setFiltering] = useState<string>();
  const openFilter = filters.find((filter) => filter && filter.name === filtering);
  const chips = filters.map(
    (filter) =>
      filter && (
        <FilterButton
          key={filter.name}
          {...filter}
          params={params}
          onPress={() => setFiltering(filter.name)}
        />
      ),
  );
  const searchBox = search && (
    <SearchInput label={search} value={typed} onChangeText={(q) => (setTyped(q), params.set({ q }))} />
  );
  const chipCount = chips.filter(Boolean).length;
  const hasTools = (total !== 0 || params.isFiltered) && (Boolean(search) || chipCount > 0);
  const toolsFitOneRow = !isPhone || !search || chipCount < 2;

  return (
    <Row fill gap={0} align="stretch">
      <Screen
        kind="list"
        isBesidePane={Boolean(openId)}
        title={title}
        subtitle={total === undefined ? ' ' : count(total)}
        actions={[...(actions ?? []), exportAll]}
        {...{ back, primary }}
      >
        {hasTools && (
          <Row wrap style={!isWide && styles.inset}>
            {searchBox && <View style={[styles.search, !isPhone && styles.wideSearch]}>{searchBox}</View>}
            {toolsFitOneRow && chips}
          </Row>
        )}
        {hasTools && !toolsFitOneRow && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.chipScroll}
            contentContainerStyle={[styles.inset, styles.chips]}
          >
            {chips}
          </ScrollView>
        )}
        {since && (
          <View style={!isWide && styles.inset}>
            <EarlierSeasons />
          </View>
        )}
        <Table
          {...table}
          sorting={params.sorting}
          openId={openId}
          onOpen={onOpen ?? (href && openRow)}
          empty={
            params.isFiltered ? (
              <Empty
                icon={SearchX}
                title={t('Nothing matches')}
                text={t('Check the spelling, or loosen the filters.')}
              />
            ) : (
              <Empty {...empty} />
            )
          }
        />
      </Screen>
      {openFilter && <FilterDialog {...openFilter} params={params} onClose={() => setFiltering(undefined)} />}
      {openId && (
        <View key={openId} style={styles.pane}>
          <PaneContext value={() => params.set({ open: undefined })}>{detail?.(openId)}</PaneContext>
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { flexGrow: 1, flexBasis: 240 },
  wideSearch: { maxWidth: 340 },
  inset: { paddingHorizontal: 16 },
  chipScroll: { flexGrow: 0, flexShrink: 0, marginTop: -4 },
  chips: { gap: 8 },
  pane: { width: '46%', maxWidth: 720, borderLeftWidth: 1, borderColor: colors.line },
}));
