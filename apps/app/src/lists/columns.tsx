import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { remember, useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Checkbox } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Column } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import type { TableColumn, TableProps } from '~/ui/table';
import type { List } from './use-list';

/** The columns that the user has chosen for a list, on this device or by a saved view. */
export interface ColumnChoice<Row> {
  all: TableColumn<Row>[];
  shown: TableColumn<Row>[];
  isOwn: boolean;
  /** The chosen columns, as they are written in the list's address. */
  text: string | undefined;
  set: (columns: readonly TableColumn<Row>[] | undefined) => void;
}

export function useColumnChoice<Row>(
  { definition, params }: List<Row>,
  columns: TableProps<Row>['columns'],
): ColumnChoice<Row> {
  const device = useDevice();
  const { remembered } = useWorkplace();
  const setting = `columns of ${definition.path}`;
  const text = params.values.columns ?? remembered[setting];
  // A column without a name is identified by its position, since its title changes with the language.
  const nameOf = (column: TableColumn<Row>): string => column.name ?? String(columns.indexOf(column));
  const all = columns.filter((column) => column !== false);
  const chosen = all.filter((column) => text?.split(',').includes(nameOf(column)));
  return {
    all,
    text,
    shown: chosen.length > 0 ? chosen : all.filter(({ isExtra }) => !isExtra),
    isOwn: chosen.length > 0,
    set(next) {
      const names = next?.map(nameOf).join() ?? null;
      params.set({ columns: names });
      void tryAction(() => remember(device, { [setting]: names }));
    },
  };
}

export function ColumnsDialog<Row>({
  choice: { all, shown, isOwn, set },
  onClose,
}: {
  choice: ColumnChoice<Row>;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog
      title={t('Columns')}
      onClose={onClose}
      primary={{ label: t('Done'), onPress: onClose }}
      actions={[isOwn && { label: t('The usual columns'), onPress: () => set(undefined) }]}
    >
      <Column>
        {all.map((column) => (
          <Checkbox
            key={column.name ?? column.title}
            label={column.title}
            value={shown.includes(column)}
            onChange={(isShown) =>
              set(all.filter((each) => (each === column ? isShown : shown.includes(each))))
            }
          />
        ))}
      </Column>
    </Dialog>
  );
}
