import { currentStandings } from '@trace/domain/certification/standings';
import type { CustomHost, CustomValues } from '@trace/domain/custom-fields/records';
import { toKg } from '@trace/domain/quantity';
import { geoJSONToWkt } from 'betterknown';
import { customFieldsOf } from '../imports/custom.ts';
import { grouped, isLive, type Held } from '../imports/importer.ts';
import type { ImportKind } from '../imports/kinds.ts';
import { IMPORTERS } from '../imports/run.ts';
import { writeCsv, writeXlsx, type Grid, type Value } from './grid.ts';
import type { Format } from './kinds.ts';
import { writeGeoJson, writeKml } from './maps.ts';
import { customCell, dayCell } from './values.ts';

type Values = Record<string, Value>;

const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string | null, Row> =>
  new Map(rows.map((row) => [row.id, row]));

const customValues = (held: Held, host: CustomHost, custom: CustomValues | null): Values =>
  Object.fromEntries(
    customFieldsOf(held, host).map((field) => [`custom.${field.key}`, customCell(field, custom)]),
  );

/** Under the importer's own headers, so that the file can come back. A key that it lacks is its own header. */
function gridOf(kind: ImportKind, held: Held, keys: string[], rows: Values[]): Grid {
  const fields = IMPORTERS[kind].fields(held);
  const all = [...keys, ...fields.map(({ key }) => key).filter((key) => key.includes('.'))];
  return [
    all.map((key) => fields.find((field) => field.key === key)?.label ?? key),
    ...rows.map((row) => all.map((key) => row[key])),
  ];
}

function producerGrid(producers: Held['producers'], held: Held): Grid {
  const histories = grouped(held.standings, ({ producer_id }) => producer_id);
  const rows = producers.map(({ custom, ...producer }) => ({
    ...producer,
    ...customValues(held, 'producers', custom),
    ...Object.fromEntries(
      currentStandings(histories.get(producer.id) ?? []).map(({ standard_id, status }) => [
        `standing.${standard_id}`,
        status,
      ]),
    ),
  }));
  return gridOf(
    'producers',
    held,
    [
      'code',
      'name',
      'gender',
      'birth_year',
      'village',
      'region',
      'country',
      'household_size',
      'group',
      'consent',
      'status',
    ],
    rows,
  );
}

function plotGrid(plots: Held['plots'], held: Held, hasShapes: boolean): Grid {
  const [producers, commodities] = [byId(held.producers), byId(held.commodities)];
  const rows = plots.map(({ custom, geometry, ...plot }) => ({
    ...plot,
    ...customValues(held, 'plots', custom),
    producer_code: producers.get(plot.producer_id)?.code,
    'Producer name': producers.get(plot.producer_id)?.name,
    commodity: commodities.get(plot.commodity_id)?.name,
    shape: hasShapes ? geoJSONToWkt(geometry) : undefined,
  }));
  const keys = ['ref', 'producer_code', 'Producer name', 'commodity', 'area_ha', 'planting_year', 'trees'];
  return gridOf('plots', held, hasShapes ? [...keys, 'shape'] : keys, rows);
}

function purchaseGrid(purchases: Held['purchases'], held: Held): Grid {
  const [producers, plots, lots] = [byId(held.producers), byId(held.plots), byId(held.lots)];
  const [commodities, facilities] = [byId(held.commodities), byId(held.facilities)];
  const rows = purchases.map(({ custom, ...purchase }) => ({
    ...purchase,
    claims: undefined,
    full_claim: undefined,
    ...customValues(held, 'purchases', custom),
    date: dayCell(purchase.date),
    producer_code: producers.get(purchase.producer_id)?.code,
    'Producer name': producers.get(purchase.producer_id)?.name,
    plot: plots.get(purchase.plot_id)?.ref,
    commodity: commodities.get(purchase.commodity_id)?.name,
    facility: facilities.get(purchase.facility_id)?.name,
    // A role that reads no prices has no gross weights either.
    gross_kg: toKg(purchase.gross_g) || null,
    net_kg: toKg(purchase.net_g),
    price_per_kg: Number(purchase.price_per_kg) || null,
    lot_code: lots.get(purchase.lot_id)?.code,
  }));
  const keys = [
    'date',
    'receipt_no',
    'producer_code',
    'Producer name',
    'plot',
    'commodity',
    'facility',
    'gross_kg',
    'net_kg',
    'price_per_kg',
    'currency',
    'grade',
    'paid',
    'lot_code',
  ];
  return gridOf('purchases', held, keys, rows);
}

export const writeGrid = async (name: string, grid: Grid, format: Format): Promise<Uint8Array> =>
  format === 'xlsx' ? writeXlsx({ [name]: grid }) : writeCsv(grid);

/** The records with these ids in this order, or all live ones. */
export async function writeRecords(
  kind: Exclude<ImportKind, 'checklist'>,
  format: Format,
  held: Held,
  ids?: readonly string[],
): Promise<Uint8Array> {
  function chosen<Row extends { id: string; deleted_at: string | null }>(rows: Row[]): Row[] {
    const all = byId(rows);
    return ids ? ids.flatMap((id) => all.get(id) ?? []) : rows.filter(isLive);
  }
  if (kind === 'producers') return writeGrid(kind, producerGrid(chosen(held.producers), held), format);
  if (kind === 'purchases') return writeGrid(kind, purchaseGrid(chosen(held.purchases), held), format);
  const plots = chosen(held.plots);
  if (format === 'csv' || format === 'xlsx') return writeGrid(kind, plotGrid(plots, held, true), format);
  return (format === 'kml' ? writeKml : writeGeoJson)(
    plotGrid(plots, held, false),
    plots.map(({ geometry }) => geometry),
  );
}
