import type { RecordType } from '@trace/domain/engine/record-type';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import type { EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { exportRows, type Cells } from '~/ui/exported';
import { Item, type ItemProps } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { Empty, type EmptyProps } from '~/ui/states';

interface Props<Row> {
  title: string;
  add: string;
  back?: string;
  rows: readonly Row[];
  /** Set where the rows can be archived, to offer those that are. */
  record?: RecordType;
  item: (row: Row) => ItemProps;
  /** In place of each row's title and detail. */
  exported?: (row: Row) => Cells;
  empty: EmptyProps;
  editor: (props: EditorProps<Row>) => ReactNode;
  /** Shown above the list. */
  children?: ReactNode;
  /** Shown below it. */
  after?: ReactNode;
}

/** A settings page for a handful of records, each edited in a dialog. `?edit=new` opens it ready to add. */
export function SettingsList<Row extends { id: string }>({
  title,
  add,
  back = '/settings',
  rows,
  record,
  item,
  exported = (row) => ({ [t('Name')]: item(row).title, [t('Details')]: item(row).detail }),
  empty,
  editor,
  children,
  after,
}: Props<Row>): ReactNode {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const open = (id: string | undefined): void => router.setParams({ edit: id });
  const stored = rows.find(({ id }) => id === edit);
  const archived = useArchivedLink(record);
  return (
    <Screen
      kind="narrow"
      title={title}
      back={back}
      actions={[archived, rows.length > 0 && exportRows(title, rows, exported)]}
      primary={{ label: add, icon: Plus, onPress: () => open('new') }}
    >
      {children}
      <Card list>
        {rows.length === 0 ? (
          <Empty {...empty} />
        ) : (
          rows.map((row) => <Item key={row.id} {...item(row)} opens onPress={() => open(row.id)} />)
        )}
      </Card>
      {after}
      {(stored || edit === 'new') && (
        <Fragment key={edit}>{editor({ stored, onClose: () => open(undefined) })}</Fragment>
      )}
    </Screen>
  );
}
