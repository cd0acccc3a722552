import { furtherColumns } from '@trace/domain/engine/record-type';
import { plots } from '@trace/domain/farms/plots/records';
import { producers } from '@trace/domain/farms/producers/records';
import type { Tables } from '@trace/domain/modules';
import type { TableName } from '../files/stored.ts';
import type { ExportKind } from '../grids/kinds.ts';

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
const FIRST_OF_PRODUCER = [
  ...PERSON,
  'country',
  'household_size',
  'group',
  'consent',
  'status',
  'mobile_money',
];
/** A field that is added to the record joins the export by itself. */
export const PRODUCER_FIELDS = [
  ...FIRST_OF_PRODUCER,
  ...furtherColumns(producers, FIRST_OF_PRODUCER).map(([name]) => name),
] as Columns<'producers'>;
const FIRST_OF_PLOT = ['ref', 'area_ha', 'planting_year', 'trees'];
export const FURTHER_PLOT_COLUMNS = furtherColumns(plots, FIRST_OF_PLOT);

export const SOURCES: Record<ExportKind, Sources> = {
  producers: {
    whole: ['custom_fields', 'standards'],
    ...own('producers', 'merged_into', ...PRODUCER_FIELDS),
    related: [
      ofProducer(
        'standings',
        'standard_id',
        'position',
        'status',
        'kind',
        'decided_on',
        'counts_from',
        'backdated',
        'set_aside',
        'inspection_id',
      ),
    ],
  },
  plots: {
    whole: ['custom_fields', 'commodities'],
    ...own(
      'plots',
      'ref',
      'producer_id',
      'commodity_id',
      'area_ha',
      'planting_year',
      'trees',
      'geometry',
      'mistake',
      ...(FURTHER_PLOT_COLUMNS.map(([name]) => name) as Columns<'plots'>),
    ),
    related: [named('producers', 'producer_id', 'code', 'name', 'deleted_at')],
  },
  purchases: {
    whole: ['custom_fields', 'commodities', 'facilities', 'local_units'],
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
      'unit_symbol',
      'unit_kg',
      'local_amount',
      'currency',
      'grade',
      'paid',
      'lot_id',
    ),
    related: [
      named('producers', 'producer_id', 'code', 'name'),
      named(
        'plots',
        'plot_id',
        'ref',
        'producer_id',
        'commodity_id',
        'mistake',
        'west',
        'south',
        'east',
        'north',
      ),
      named('lots', 'lot_id', 'code'),
    ],
  },
  registry: {
    whole: ['organizations', 'commodities', 'custom_fields', 'users', 'seasons', 'harvest_rules'],
    ...own('producers', ...PERSON),
    related: [
      ofProducer('plots', 'mistake', 'commodity_id', 'ref', 'area_ha', 'west', 'south', 'east', 'north'),
      ofProducer('purchases', 'commodity_id', 'date', 'net_g'),
      ofProducer('inspections', 'state', 'date', 'inspector_id'),
      ofProducer('estimates', 'commodity_id', 'season', 'harvest_g'),
    ],
  },
};
