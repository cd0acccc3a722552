import { matches, startsWith } from '@trace/device/search';
import type { LocalDb } from '@trace/device/storage/tables';
import { plots } from '@trace/domain/farms/plots/records';
import { producers } from '@trace/domain/farms/producers/records';
import { readLabel } from '@trace/domain/ledger/label';
import { lots, purchases, shipments } from '@trace/domain/ledger/records';
import { projects } from '@trace/domain/projects/records';
import { suppliers } from '@trace/domain/suppliers/records';
import Handshake from 'lucide-react-native/icons/handshake';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ship from 'lucide-react-native/icons/ship';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { Workplace } from '~/data/workplace';
import { holdsCard } from '~/features/farms/producers/card-holders';
import { sayProducer } from '~/features/farms/producers/labels';
import { lotItem, selectLots } from '~/features/ledger/lot-rows';
import { selectPurchases } from '~/features/ledger/purchase-rows';
import { dotted, formatDay, formatHectares } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { ItemProps } from '~/ui/item';

export type Found = ItemProps & { href: string };

/** Of each kind. Past that, another typed letter is quicker than scrolling. */
const SHOWN = 6;

interface Finder {
  isFor: (reads: Workplace['reads']) => boolean;
  find: (db: LocalDb, text: string) => Promise<Found[]>;
}

const FINDERS: readonly Finder[] = [
  {
    isFor: (reads) => reads(producers, 'status'),
    async find(db, text) {
      const rows = await db
        .selectFrom('producers')
        .select(['id', 'name', 'code', 'village', 'deleted_at'])
        .where((eb) => eb.or([holdsCard(text), matches(text, 'producers.search')]))
        .orderBy((eb) => eb('deleted_at', 'is', null), 'desc')
        .orderBy(holdsCard(text), 'desc')
        .orderBy(startsWith(text, 'producers.search'), 'desc')
        .orderBy('search')
        .limit(SHOWN)
        .execute();
      return rows.map((row) => ({
        icon: User,
        title: sayProducer(row.name),
        detail: dotted(row.code, row.village, row.deleted_at && t('Archived')),
        href: `/producers/${row.id}`,
      }));
    },
  },
  {
    isFor: (reads) => reads(lots),
    async find(db, text) {
      const { lot_id, lot_code } = readLabel(text);
      const rows = await selectLots(db)
        .where((eb) => (lot_id ? eb('lots.id', '=', lot_id) : matches(lot_code, 'lots.search')))
        .orderBy('lots.search', 'desc')
        .limit(SHOWN)
        .execute();
      return rows.map((lot) => Object.assign(lotItem(lot), { icon: Package, href: `/lots/${lot.id}` }));
    },
  },
  {
    isFor: (reads) => reads(purchases, 'receipt_no'),
    async find(db, text) {
      const rows = await selectPurchases(db).where('purchases.receipt_no', '=', text.toUpperCase()).execute();
      return rows.map((row) => ({
        icon: ReceiptText,
        title: dotted(t('Receipt'), row.receipt_no),
        detail: dotted(sayProducer(row.producer), formatDay(row.date)),
        href: `/lots/${row.lot_id}`,
      }));
    },
  },
  {
    isFor: (reads) => reads(shipments),
    async find(db, text) {
      const { lot_id, lot_code } = readLabel(text);
      const rows = await db
        .selectFrom('shipments')
        .select(['id', 'lot_code', 'commodity_name', 'at'])
        .where((eb) => (lot_id ? eb('lot_id', '=', lot_id) : matches(lot_code, 'shipments.search')))
        .orderBy('at', 'desc')
        .limit(SHOWN)
        .execute();
      return rows.map((row) => ({
        icon: Ship,
        title: row.lot_code,
        detail: dotted(t('Shipment'), row.commodity_name, formatDay(row.at)),
        href: `/shipments/${row.id}`,
      }));
    },
  },
  {
    isFor: (reads) => reads(plots),
    async find(db, text) {
      const rows = await db
        .selectFrom('plots')
        .leftJoin('producers', 'producers.id', 'producer_id')
        .select(['plots.id', 'ref', 'area_ha', 'name'])
        .where('plots.search', '>', '')
        .where(matches(text, 'plots.search'))
        .where('plots.deleted_at', 'is', null)
        .orderBy('plots.search')
        .limit(SHOWN)
        .execute();
      return rows.map((row) => ({
        icon: LandPlot,
        title: row.ref ?? '',
        detail: dotted(row.name, formatHectares(row.area_ha)),
        href: `/plots/${row.id}`,
      }));
    },
  },
  {
    isFor: (reads) => reads(suppliers) && reads(lots),
    async find(db, text) {
      const rows = await db
        .selectFrom('suppliers')
        .select(['id', 'name'])
        .where(matches(text, 'suppliers.search'))
        .where('deleted_at', 'is', null)
        .orderBy('search')
        .limit(SHOWN)
        .execute();
      return rows.map(({ id, name }) => ({
        icon: Handshake,
        title: name,
        detail: t('Supplier'),
        href: `/suppliers/${id}`,
      }));
    },
  },
  {
    isFor: (reads) => reads(projects),
    async find(db, text) {
      const rows = await db
        .selectFrom('projects')
        .select(['id', 'name', 'funder'])
        .where(matches(text, 'projects.search'))
        .where('deleted_at', 'is', null)
        .orderBy('search')
        .limit(SHOWN)
        .execute();
      return rows.map((row) => ({
        icon: Target,
        title: row.name,
        detail: row.funder,
        href: `/projects/${row.id}`,
      }));
    },
  },
];

export const hasAnythingToFind = ({ reads }: Workplace): boolean => FINDERS.some(({ isFor }) => isFor(reads));

/** The records on this device that a name, a code, a receipt number, a label or a card stands for. */
export async function findAnything(db: LocalDb, { reads }: Workplace, typed: string): Promise<Found[]> {
  const text = typed.trim();
  const finders = text ? FINDERS.filter(({ isFor }) => isFor(reads)) : [];
  return (await Promise.all(finders.map(({ find }) => find(db, text)))).flat();
}
