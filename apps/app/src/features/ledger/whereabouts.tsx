import { sum } from '@trace/domain/values/quantity';
import type { RawBuilder } from 'kysely';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { sayBatch, sayPieces } from './pieces';
import { readHoldings, type Holding } from './queries';

const sayHolder = ({ holder }: Holding): string => holder ?? t('A buyer without a name');

const sayPlace = ({ place }: Holding): string =>
  ({
    stock: t('In stock'),
    transit: t('In transit'),
    partner: t('Partner'),
    outside: t('Outside the platform'),
  })[place];

/** Where the finished goods among some lots are. `of` tells `among` from other conditions. */
export function Whereabouts({
  of,
  among,
}: {
  of: readonly unknown[];
  among: RawBuilder<boolean>;
}): ReactNode {
  const holdings = useLocal(['whereabouts', ...of], (db) => readHoldings(db, among));
  const listing = useListed(holdings ?? undefined, 25);
  if (!holdings?.length) return null;
  const isOneBatch = holdings.every(({ batch }) => batch === holdings[0]?.batch);
  return (
    <RowsCard
      title={dotted(t('Shops and stock'), sayPieces(sum(holdings, ({ pieces }) => pieces)))}
      listing={listing}
      exported={(row) => ({
        [t('Name')]: sayHolder(row),
        [t('Kind')]: sayPlace(row),
        [t('Batch')]: row.batch,
        [t('Pieces')]: row.pieces,
      })}
      item={(row) => ({
        icon: row.place === 'stock' || row.place === 'transit' ? Warehouse : Store,
        title: sayHolder(row),
        detail: dotted(
          sayPlace(row),
          !isOneBatch && sayBatch({ batch: row.batch, best_before: null, pack: null }),
        ),
        trailing: <Text variant="strong">{sayPieces(row.pieces)}</Text>,
      })}
      empty=""
    />
  );
}
