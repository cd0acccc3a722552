import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '~/data/device';
import { useHeldSince } from '~/data/older';
import { allOf } from '~/data/queries';
import { t } from '~/i18n/t';
import type { Action, Actions } from '~/ui/button';
import { EarlierSeasons } from '~/ui/earlier';
import { exportRecords, exportRows, type Cells, type ExportedRecords } from '~/ui/exported';
import type { Filter } from '~/ui/filter-chip';
import { Row } from '~/ui/layout';
import { PaneContext, Screen } from '~/ui/screen';
import { Empty, type EmptyProps } from '~/ui/states';
import { Table, type TableProps } from '~/ui/table';
import { cellsOf } from '~/ui/table-cells';
import { makeStyles, useLayout } from '~/ui/theme';
import { BulkChangeDialog, sayHowManySelected, type BulkChange } from './bulk-change';
import { useColumnChoice } from './columns';
import { exportGroups, Groups, useOrderedGroups } from './groups';
import { ListTools } from './list-tools';
import { Totals } from './totals';
import type { List } from './use-list';

interface Props<Row> extends Pick<TableProps<Row>, 'columns' | 'item'> {
  title: string;
  list: List<Row>;
  /** Words the number of rows. */
  count: (total: number) => string;
  back?: string;
  primary?: Action | false;
  actions?: Actions;
  /** Those that act on what `list.read` gives. They are offered for selected rows too. */
  rowActions?: Actions;
  /** Offered only for selected rows. */
  selectionActions?: Actions;
  changes?: readonly (BulkChange<Row> | false)[];
  /** What the search box finds by. */
  search?: string;
  /** Those that are no facets of the list. */
  filters?: readonly (Filter | false)[];
  /** Stands above the whole list, until it is filtered or grouped. */
  figures?: ReactNode;
  /** With `fitsFilters`, it also stands for a filtered list that is empty. */
  empty: EmptyProps & { fitsFilters?: boolean };
  /** Its rows age, so that a device holds only the last seasons'. */
  ages?: boolean;
  /** A row's own screen. Where there is room and `detail` is given, that shows beside the list instead. */
  href?: (row: Row) => string;
  detail?: (id: string) => ReactNode;
  /** The id that `detail` takes, if it is not the row's own. */
  detailId?: (row: Row) => string;
  onOpen?: (row: Row) => void;
  /** Exports whole records, which can be imported again, in place of the usual columns. */
  records?: ExportedRecords;
  /** Exports these cells in place of the usual columns. With `false`, its rows cannot be exported. */
  exported?: ((row: Row) => Cells) | false;
}

/** A list of records to search, filter, add up and act on, with the open one beside it on a wide screen. */
export function ListScreen<Row extends { id: string }>(props: Props<Row>): ReactNode {
  const {
    title,
    list,
    count,
    back,
    item,
    href,
    detail,
    detailId = ({ id }) => id,
    records,
    exported,
  } = props;
  const { params, slice, selection, total } = list;
  const styles = useStyles();
  const { isWide, hasPanes } = useLayout();
  const { db } = useDevice();
  const heldSince = useHeldSince();
  const columns = useColumnChoice(list, props.columns);
  const groups = useOrderedGroups(list);
  const [changing, setChanging] = useState<string>();

  const since = props.ages && heldSince && (slice.days[0] ?? '') < heldSince ? heldSince : undefined;
  const grouping = slice.groupings.find(({ name }) => name === params.values.by);
  const openId = hasPanes && detail && !grouping ? params.values.open : undefined;
  const openRow = (row: Row): void =>
    hasPanes && detail ? params.set({ open: detailId(row) }) : router.push(href?.(row) ?? '');
  const changes = props.changes?.filter((each) => each !== false) ?? [];
  const change = changes.find(({ label }) => label === changing);

  function exportAll(): Action | false {
    if (!total || exported === false) return false;
    if (grouping) return exportGroups(title, groups ?? [], grouping, slice.measures);
    if (columns.isOwn) return exportRows(title, allOf(list), (row) => cellsOf(columns.shown, row), since);
    if (records) return exportRecords(title, db, records, allOf(list), since);
    return exportRows(title, allOf(list), exported ?? ((row) => cellsOf(columns.all, row)), since);
  }

  const rowActions = total ? (props.rowActions ?? []) : [];
  const selected = selection.rows?.size;
  const header =
    selected === undefined
      ? {
          subtitle: total === undefined ? ' ' : count(total),
          primary: props.primary,
          actions: [...rowActions, ...(props.actions ?? []), exportAll()],
        }
      : {
          subtitle: sayHowManySelected(selected),
          primary: { label: t('Done'), onPress: () => selection.set(undefined) },
          actions: [
            {
              label: t('Select all {{count}}', { count: total ?? 0 }),
              onPress: async () => selection.set(await list.readEvery()),
            },
            ...(selected > 0
              ? [
                  ...(props.selectionActions ?? []),
                  ...rowActions,
                  ...changes.map(({ label, icon, destructive }) => ({
                    label,
                    icon,
                    destructive,
                    onPress: () => setChanging(label),
                  })),
                  exportAll(),
                ]
              : []),
          ],
        };
  const empty =
    params.isFiltered && !props.empty.fitsFilters ? (
      <Empty
        icon={SearchX}
        title={t('Nothing matches')}
        text={t('Check the spelling, or loosen the filters.')}
      />
    ) : (
      <Empty {...props.empty} />
    );
  const footer = slice.measures.length > 0 && <Totals slice={slice} />;

  return (
    <Row fill gap={0} align="stretch">
      <Screen kind="list" isBesidePane={Boolean(openId)} {...{ title, back }} {...header}>
        {Boolean(total) && !params.isFiltered && !grouping && props.figures}
        {(total !== 0 || params.isFiltered) && (
          <ListTools {...{ list, columns }} search={props.search} filters={props.filters ?? []} />
        )}
        {since && (
          <View style={!isWide && styles.inset}>
            <EarlierSeasons needed={slice.days[0]} />
          </View>
        )}
        {grouping ? (
          <Groups {...{ list, grouping, groups, count, empty, footer }} />
        ) : (
          <Table
            {...{ item, empty, footer, selection }}
            listing={list}
            columns={columns.shown}
            keepsColumns={columns.isOwn}
            sorting={params.sorting}
            isOpen={(row) => detailId(row) === openId}
            onOpen={props.onOpen ?? (href && openRow)}
          />
        )}
      </Screen>
      {change && (
        <BulkChangeDialog
          {...{ change, selection }}
          nameOf={(row) => item(row).title}
          onClose={() => setChanging(undefined)}
        />
      )}
      {openId && (
        <View key={openId} style={styles.pane}>
          <PaneContext value={() => params.set({ open: undefined })}>{detail?.(openId)}</PaneContext>
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  inset: { paddingHorizontal: 16 },
  pane: { width: '46%', maxWidth: 720, borderLeftWidth: 1, borderColor: colors.line },
}));
