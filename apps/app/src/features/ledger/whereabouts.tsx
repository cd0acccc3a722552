import type { LocalDb } from '@trace/device/storage/tables';
import { sum } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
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

interface Holding {
  id: string;
  holder: string | null;
  place: 'stock' | 'transit' | 'partner' | 'outside';
  batch: string;
  pieces: number;
}

/** Pieces by holder and batch: the stock of each own facility, and what each buyer got by dispatches that stand. */
async function readHoldings(db: LocalDb, among: RawBuilder<boolean>): Promise<Holding[]> {
  const { rows } = await sql<Holding>`
    select place || coalesce(holder_id, '') || batch as id, holder, place, batch, sum(grams / piece_g) as pieces from (
      select facilities.id as holder_id, facilities.name as holder, iif(to_facility is null, 'stock', 'transit') as place,
        batch, remaining_g as grams, pack ->> 'piece_g' as piece_g
      from lots join facilities on facilities.id = coalesce(to_facility, facility_id)
      where pack is not null and remaining_g > 0 and ${among}
      union all
      select coalesce(sale.to_org_id, lower(sale.note)), coalesce(partners.name, sale.note),
        iif(sale.to_org_id is null, 'outside', 'partner'), lots.batch, sale.qty_g, lots.pack ->> 'piece_g'
      from lots join lot_events as sale on sale.lot_id = lots.id
        and sale.position = (select max(position) from lot_events where lot_id = lots.id and kind = 'dispatch')
      left join partners on partners.partner_org_id = sale.to_org_id
      where lots.pack is not null and lots.state = 'dispatched' and ${among}
    ) group by place, holder_id, batch order by place, holder, batch`.execute(db);
  return rows;
}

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
