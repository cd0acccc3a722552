import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { allOf, type Listing } from '~/data/queries';
import { t } from '~/i18n/t';
import { Button, type Action } from './button';
import { Card } from './card';
import { exportRecords, exportRows, type Cells, type ExportedRecords } from './exported';
import { Item, NoItems, type ItemProps } from './item';

interface Props<Row> {
  title?: string;
  action?: Action | false;
  listing: Listing<Row>;
  item: (row: Row) => ItemProps;
  empty: string;
  /** The way to its archived rows, which stands under the others. */
  archived?: Action | false;
  /** Offers all its rows as a file. It needs a title, and a listing that holds or can read them all. */
  exported?: (row: Row) => Cells;
  /** Offers whole records instead, which can be imported again. */
  records?: ExportedRecords;
}

/** A short list within a page, which grows on request. */
export function RowsCard<Row extends { id: string }>({
  title,
  action,
  listing,
  item,
  empty,
  archived,
  exported,
  records,
}: Props<Row>): ReactNode {
  const { db } = useDevice();
  const exportAll = records
    ? exportRecords(title ?? '', db, records, allOf(listing))
    : exported && exportRows(title ?? '', allOf(listing), exported);
  const { rows, total = 0, showMore } = listing;
  const hidden = total - (rows?.length ?? total);
  return (
    <Card list title={title} action={action} tool={total > 0 && exportAll}>
      {rows?.map((row) => (
        <Item key={row.id} {...item(row)} />
      ))}
      {rows?.length === 0 && <NoItems>{empty}</NoItems>}
      {hidden > 0 && (
        <Button kind="quiet" label={t('Show more ({{count}} left)', { count: hidden })} onPress={showMore} />
      )}
      {archived && <Button kind="quiet" {...archived} />}
    </Card>
  );
}
