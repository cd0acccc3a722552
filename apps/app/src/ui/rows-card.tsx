import type { ReactNode } from 'react';
import { allOf, type Listing } from '~/data/queries';
import { exportRows, type Cells } from '~/features/files/exported';
import { t } from '~/i18n/t';
import { Button, type Action } from './button';
import { Card, Item, NoItems, type ItemProps } from './card';

interface Props<Row> {
  title?: string;
  action?: Action | false;
  listing: Listing<Row>;
  item: (row: Row) => ItemProps;
  empty: string;
  /** Offers all its rows as a file. It needs a title, and a listing that holds or can read them all. */
  exported?: (row: Row) => Cells;
}

/** A short list within a page, which grows on request. */
export function RowsCard<Row extends { id: string }>({
  title,
  action,
  listing,
  item,
  empty,
  exported,
}: Props<Row>): ReactNode {
  const { rows, total = 0, showMore } = listing;
  const hidden = total - (rows?.length ?? total);
  return (
    <Card
      list
      title={title}
      action={action}
      tool={total > 0 && exported && exportRows(title ?? '', allOf(listing), exported)}
    >
      {rows?.map((row) => (
        <Item key={row.id} {...item(row)} />
      ))}
      {rows?.length === 0 && <NoItems>{empty}</NoItems>}
      {hidden > 0 && (
        <Button kind="quiet" label={t('Show more ({{count}} left)', { count: hidden })} onPress={showMore} />
      )}
    </Card>
  );
}
