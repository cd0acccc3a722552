import type { Tables } from '@trace/domain/records/registry';
import type { TableName } from '../files/stored.ts';
import type { ExportKind } from './kinds.ts';

/** Rows of a table whose column `by` holds what a page's rows have in `from`. */
interface Related {
  table: TableName;
  columns: readonly string[];
  by: string;
  from: string;
}

/** All that an export reads, so that the server can keep just that much still while it does. */
export interface Sources {
  /** Small tables, which are read once. */
  whole: readonly TableName[];
  /** The table that is read page by page. */
  table: 'producers' | 'plots' | 'purchases';
  columns: readonly string[];
  related: readonly Related[];
}

/** One page of an export. Only the tables and columns of its sources are filled. */
export type Page = { [Name in TableName]: Tables[Name][] };

type Columns<Name extends TableName> = (keyof Tables[Name] & string)[];

const own = <Name extends Sources['table']>(
  table: Name,
  ...columns: Columns<Name>
): Pick<Sources, 'table' | 'columns'> => ({ table, columns: ['deleted_at', 'custom', ...columns] });

const named = <Name extends TableName>(table: Name, from: string, ...columns: Columns<Name>): Related => ({
  table,
  columns,
  by: 'id',
  from,
});

const ofProducer = <Name extends TableName>(table: Name, ...columns: Columns<Name>): Related => ({
  table,
  columns: ['producer_id', 'deleted_at', ...columns],
  by: 'producer_id',
  from: 'id',
});

const PERSON = ['code', 'name', 'gender', 'birth_year', 'village', 'region'] as const;
export const PRODUCER_FIELDS = [
  ...PERSON,
  'country',
  'household_size',
  'group',
  'consent',
  'status',
  'mobile_money',
] as const;

export const SOURCES: Record<ExportKind, Sources> = {
  producers: {
    whole: ['custom_fields', 'standards'],
    ...own('producers', ...PRODUCER_FIELDS),
    related: [ofProducer('standings', 'standard_id', 'position', 'status')],
  },
  plots: {
    whole: ['custom_fields', 'commodities'],
    ...own('plots', 'ref', 'producer_id', 'commodity_id', 'area_ha', 'planting_year', 'trees', 'geometry'),
    related: [named('producers', 'producer_id', 'code', 'name')],
  },
  purchases: {
    whole: ['custom_fields', 'commodities', 'facilities'],
    ...own(
      'purchases',
      'date',
      'receipt_no',
      'producer_id',
      'plot_id',
      'commodity_id',
      'facility_id',
      'gross_g',
      'net_g',
      'price_per_kg',
      'currency',
      'grade',
      'paid',
      'lot_id',
    ),
    related: [
      named('producers', 'producer_id', 'code', 'name'),
      named('plots', 'plot_id', 'ref'),
      named('lots', 'lot_id', 'code'),
    ],
  },
  registry: {
    whole: ['organizations', 'commodities', 'custom_fields', 'users', 'seasons', 'harvest_rules'],
    ...own('producers', ...PERSON),
    related: [
      ofProducer('plots', 'commodity_id', 'ref', 'area_ha', 'west', 'south', 'east', 'north'),
      ofProducer('purchases', 'commodity_id', 'date', 'net_g'),
      ofProducer('inspections', 'state', 'date', 'inspector_id'),
      ofProducer('estimates', 'commodity_id', 'season', 'harvest_g'),
    ],
  },
};
