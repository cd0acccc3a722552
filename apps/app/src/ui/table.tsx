import { FlashList } from '@shopify/flash-list';
import { sum } from '@trace/domain/values/quantity';
import type { Value } from '@trace/formats/grids/grid';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import type { Listing } from '~/data/queries';
import { t } from '~/i18n/t';
import { Tick, TICK_SIZE } from './choice';
import type { Cells } from './exported';
import { Icon } from './icon';
import { Item, type ItemProps } from './item';
import { useWidth } from './layout';
import { Loading } from './states';
import { Text } from './text';
import { makeStyles, radius, useLayout } from './theme';
import { Touchable } from './touchable';

export interface TableColumn<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** The least width that it needs. Spare room is shared in proportion; without room, the last columns go. */
  width: number;
  /** Its name in the list's `sort` parameter, if it can be sorted by. */
  sort?: string;
  isFigure?: boolean;
  /** It shows only when the user chooses it. */
  isExtra?: boolean;
  /**
   * Identifies the column in a saved choice of columns. Give it where the column's position in the table may
   * change.
   */
  name?: string;
  /** What an export has in its place, so that figures stay numbers: one value, or several by their headers. */
  exported?: (row: Row) => Value | Cells;
}

export interface Sorting {
  by: string;
  direction: 'asc' | 'desc';
  set: (by: string) => void;
}

export interface Selection<Row> {
  /** By id. Undefined while the user is not selecting. */
  rows: ReadonlyMap<string, Row> | undefined;
  set: (rows: readonly Row[] | undefined) => void;
}

export interface TableProps<Row> {
  listing: Listing<Row>;
  columns: readonly (TableColumn<Row> | false)[];
  /** The row where there is no room for columns. */
  item: (row: Row) => ItemProps;
  sorting?: Sorting;
  onOpen?: (row: Row) => void;
  isOpen?: (row: Row) => boolean;
  selection?: Selection<Row>;
  /** The user chose these columns, so the table scrolls sideways where it would drop some. */
  keepsColumns?: boolean;
  empty: ReactNode;
  footer?: ReactNode;
}

/** Below this width a table is a list. */
const COLUMNS_FROM = 620;
const CELL_GAP = 16;

function fitting<Row>(columns: TableProps<Row>['columns'], width: number): TableColumn<Row>[] {
  let needed = CELL_GAP;
  return columns
    .filter((column) => column !== false)
    .filter((column) => (needed += column.width + CELL_GAP) <= width);
}

const cellStyle = <Row,>({ width, isFigure }: TableColumn<Row>): ViewStyle => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: 4,
  flexGrow: width,
  flexBasis: width,
  width,
  paddingRight: isFigure ? 16 : 0,
  justifyContent: isFigure ? 'flex-end' : 'flex-start',
});

function Header<Row>({
  columns,
  sorting,
  isSelecting,
}: {
  columns: TableColumn<Row>[];
  sorting?: Sorting;
  isSelecting: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {isSelecting && <View style={{ width: TICK_SIZE }} />}
      {columns.map((column) => {
        const { title, sort } = column;
        const isSorted = sort !== undefined && sorting?.by === sort;
        const label = (
          <Text variant="label" color={isSorted ? 'ink' : 'muted'} numberOfLines={1}>
            {title}
          </Text>
        );
        if (!sort || !sorting)
          return (
            <View key={title} style={cellStyle(column)}>
              {label}
            </View>
          );
        return (
          <Touchable
            key={title}
            aria-label={t('Sort by {{column}}', { column: title })}
            highlight="none"
            onPress={() => sorting.set(sort)}
            style={[cellStyle(column), styles.sorter]}
          >
            {label}
            {isSorted && (
              <Icon glyph={sorting.direction === 'asc' ? ArrowUp : ArrowDown} size={14} color="ink" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Any number of rows: a dense, sortable table where there is room, and a list of large targets where not. */
export function Table<Row extends { id: string }>({
  listing,
  columns,
  item,
  sorting,
  onOpen,
  isOpen,
  selection,
  keepsColumns,
  empty,
  footer,
}: TableProps<Row>): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const [width, onLayout] = useWidth();
  const shown = width >= COLUMNS_FROM ? fitting(columns, keepsColumns ? Infinity : width) : undefined;
  const needed = CELL_GAP + sum(shown ?? [], (column) => column.width + CELL_GAP);
  const selected = selection?.rows;

  function toggle(row: Row): void {
    const others = [...(selected?.values() ?? [])].filter(({ id }) => id !== row.id);
    selection?.set(selected?.has(row.id) ? others : [...others, row]);
  }

  function renderRow(row: Row): ReactNode {
    const onPress = onOpen && (() => onOpen(row));
    const isTicked = Boolean(selected?.has(row.id));
    const ticking =
      selected && ({ role: 'checkbox', 'aria-checked': isTicked, onPress: () => toggle(row) } as const);
    if (!shown && ticking)
      return (
        <Touchable {...ticking}>
          <Item {...item(row)} href={undefined} onPress={undefined} leading={<Tick isTicked={isTicked} />} />
        </Touchable>
      );
    if (!shown) return <Item {...item(row)} onPress={onPress} isSelected={isOpen?.(row)} />;
    const cells = shown.map((column, index) => {
      const content = column.cell(row);
      return (
        <View key={column.title} style={cellStyle(column)}>
          {typeof content === 'object' ? (
            content && <View style={styles.custom}>{content}</View>
          ) : (
            <Text variant={index === 0 ? 'strong' : 'body'} numberOfLines={1} style={styles.cellText}>
              {content}
            </Text>
          )}
        </View>
      );
    });
    if (ticking)
      return (
        <Touchable {...ticking} style={[styles.row, isTicked && styles.open]}>
          <Tick isTicked={isTicked} />
          {cells}
        </Touchable>
      );
    return onPress ? (
      <Touchable onPress={onPress} style={[styles.row, isOpen?.(row) && styles.open]}>
        {cells}
      </Touchable>
    ) : (
      <View style={styles.row}>{cells}</View>
    );
  }

  function body(): ReactNode {
    if (!listing.rows) return <Loading />;
    if (listing.rows.length === 0) return empty;
    const rows = (
      <>
        {' '}
        {shown && <Header columns={shown} sorting={sorting} isSelecting={Boolean(selected)} />}
        <FlashList
          key={shown ? 'table' : 'list'}
          data={listing.rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item: row }) => <View style={styles.divided}>{renderRow(row)}</View>}
          onEndReached={listing.showMore}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />{' '}
      </>
    );
    return (
      <>
        {needed > width ? (
          <ScrollView
            horizontal
            focusable
            style={styles.fill}
            contentContainerStyle={{ width: needed, flexDirection: 'column' }}
          >
            {rows}
          </ScrollView>
        ) : (
          rows
        )}
        {footer}
      </>
    );
  }

  return (
    <View onLayout={onLayout} style={[styles.table, isWide && styles.boxed]}>
      {width > 0 && body()}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  table: { flex: 1, backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  boxed: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    minHeight: 44,
    paddingHorizontal: CELL_GAP,
  },
  header: { minHeight: 40, borderBottomWidth: 1, borderColor: colors.line },
  sorter: { alignSelf: 'stretch' },
  open: { backgroundColor: colors.primarySoft },
  divided: { borderBottomWidth: 1, borderColor: colors.line },
  cellText: { fontSize: 14 },
  custom: { flexShrink: 1 },
  fill: { flex: 1 },
}));
