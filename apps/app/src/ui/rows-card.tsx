import type { ReactNode } from 'react';
import type { Listing } from '~/data/queries';
import { t } from '~/i18n/t';
import { Button, type Action } from './button';
import { Card, Item, NoItems, type ItemProps } from './card';

interface Props<Row> {
  title?: string;
  action?: Action | false;
  listing: Listing<Row>;
  item: (row: Row) => ItemProps;
  empty: string;
}

/** A short list within a page, which grows on request. */
export function RowsCard<Row extends { id: string }>({
  title,
  action,
  listing: { rows, total = 0, showMore },
  item,
  empty,
}: Props<Row>): ReactNode {
  const hidden = total - (rows?.length ?? total);
  return (
    <Card list title={title} action={action}>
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
