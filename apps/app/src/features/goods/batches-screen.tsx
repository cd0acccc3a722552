import { packLot } from '@trace/domain/goods/pack';
import { recipeCommands } from '@trace/domain/goods/recipes';
import Boxes from 'lucide-react-native/icons/boxes';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ON_HOLD } from '~/features/ledger/labels';
import { sayPieces } from '~/features/ledger/pieces';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { useBatchList } from './batch-list';
import { batchHref, type BatchRow } from './batch-rows';

const holdBadge = ({ on_hold }: BatchRow): ReactNode => on_hold > 0 && <Badge {...ON_HOLD} />;

export function BatchesScreen(): ReactNode {
  const { can } = useWorkplace();
  const list = useList(useBatchList(), useListParams('-date'));
  return (
    <ListScreen
      title={t('Batches')}
      count={(total) => plural(total, '{{count}} batch', '{{count}} batches')}
      back="/stock"
      primary={can(packLot) && { label: t('Pack a batch'), icon: Boxes, href: '/batches/new' }}
      actions={[
        can(recipeCommands.create) && { label: t('Recipes'), icon: CookingPot, href: '/batches/recipes' },
      ]}
      search={t('Search by batch or product')}
      list={list}

      ages
      columns={[
        { title: t('Batch'), sort: 'batch', width: 130, cell: (row) => row.batch },
        { title: t('Finished good'), width: 220, cell: (row) => row.commodity },
        {
          title: t('Pieces'),
          width: 90,
          isFigure: true,
          cell: (row) => formatNumber(row.total),
          exported: (row) => row.total,
        },
        {
          title: t('In stock'),
          sort: 'stock',
          width: 90,
          isFigure: true,
          cell: (row) => formatNumber(row.in_stock),
          exported: (row) => row.in_stock,
        },
        { title: t('On hold'), width: 100, cell: holdBadge, exported: (row) => row.on_hold },
        {
          title: t('Best before'),
          sort: 'best',
          width: 110,
          isFigure: true,
          cell: (row) => row.best_before && formatDay(row.best_before),
          exported: (row) => row.best_before && dateCell(row.best_before),
        },
        {
          title: t('Date'),
          sort: 'date',
          width: 110,
          isFigure: true,
          cell: (row) => formatDay(row.made_at),
          exported: (row) => dateCell(row.made_at),
        },
      ]}
      item={(row) => ({
        title: row.batch ?? '',
        detail: dotted(
          row.commodity,
          row.best_before && t('Best before {{day}}', { day: formatDay(row.best_before) }),
        ),
        trailing: (
          <>
            <Text variant="strong">{sayPieces(row.in_stock)}</Text>
            {holdBadge(row)}
          </>
        ),
      })}
      empty={{
        icon: Boxes,
        title: t('No batches yet'),
        text: t('Finished goods that you pack or receive show here, counted in pieces.'),
      }}
      href={batchHref}
    />
  );
}
