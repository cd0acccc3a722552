import type { CustomValues } from '@trace/domain/base/custom-fields/records';
import { plotMisfit } from '@trace/domain/buying/purchase';
import type { Plot } from '@trace/domain/farms/plots/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import { idOfSubject } from '@trace/domain/inspections/subjects';
import type { Purchase } from '@trace/domain/ledger/records';
import { costOf } from '@trace/domain/money/account';
import { currentStandings } from '@trace/domain/standings/standings';
import { priceScale, weightScale } from '@trace/domain/values/local-unit';
import { toKg } from '@trace/domain/values/quantity';
import { msg } from '@trace/domain/values/text';
import { geoJSONToWkt } from 'betterknown';
import { grouped, isLive } from '../files/stored.ts';
import type { Grid, Value } from '../grids/grid.ts';
import { customCell, dayCell } from '../grids/values.ts';
import { positionOf } from '../imports/archived.ts';
import { customFieldsOf } from '../imports/custom.ts';
import { IMPORTERS } from '../imports/run.ts';
import { appliedStandards, historyCell, historyKey } from '../imports/standings.ts';
import { FURTHER_PLOT_COLUMNS, PRODUCER_FIELDS, type Page, type Sources } from './sources.ts';

/** What each column shows of a row, by the key of its field. */
type Cells<Row> = Record<string, (row: Row) => Value>;

const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string | null, Row> =>
  new Map(rows.map((row) => [row.id, row]));

/** Under the importer's own headers, so that the file can come back. A key that it lacks is its own header. */
function gridOf<Row extends { custom: CustomValues | null }>(
  kind: Sources['table'],
  page: Page,
  rows: readonly Row[],
  own: Cells<Row>,
): Grid {
  const fields = IMPORTERS[kind].fields(page);
  const all = { ...own };
  for (const field of customFieldsOf(page, kind))
    all[`custom.${field.key}`] = ({ custom }) => customCell(field, custom);
  const cells = Object.values(all);
  return [
    Object.keys(all).map((key) => fields.find((field) => field.key === key)?.label ?? key),
    ...rows.map((row) => cells.map((cell) => cell(row))),
  ];
}

/** Which further columns a file has. */
export interface Extras {
  /** Adds the archive's columns, with which archived records and earlier standings can be imported. */
  isArchive?: boolean;
  hasAmounts?: boolean;
  hasShapes?: boolean;
}

export function producerGrid(page: Page, { isArchive }: Extras): Grid {
  const histories = grouped(page.standings, idOfSubject);
  const cells: Cells<Producer> = {};
  for (const key of PRODUCER_FIELDS) cells[key] = (producer) => producer[key] as Value;
  for (const { family_id } of appliedStandards(page))
    cells[`standing.${family_id}`] = ({ id }) =>
      currentStandings(histories.get(id) ?? []).find(({ standard_id }) => standard_id === family_id)?.status;
  if (isArchive) {
    for (const family of [null, ...appliedStandards(page).map(({ family_id }) => family_id)])
      cells[historyKey(family)] = ({ id }) => historyCell(histories.get(id) ?? [], family);
    cells.archived = (producer) => !isLive(producer);
  }
  return gridOf('producers', page, page.producers, cells);
}

function producerCells(page: Page): Cells<{ producer_id: string }> {
  const producers = byId(page.producers);
  return {
    producer_code: ({ producer_id }) => producers.get(producer_id)?.code,
    [msg('Producer name')]: ({ producer_id }) => producers.get(producer_id)?.name,
  };
}

export function plotGrid(page: Page, { hasShapes, isArchive }: Extras): Grid {
  const [commodities, producers] = [byId(page.commodities), byId(page.producers)];
  return gridOf<Plot>('plots', page, page.plots, {
    ref: ({ ref }) => ref,
    ...producerCells(page),
    commodity: ({ commodity_id }) => commodities.get(commodity_id)?.name,
    area_ha: ({ area_ha }) => area_ha,
    planting_year: ({ planting_year }) => planting_year,
    trees: ({ trees }) => trees,
    ...Object.fromEntries(
      FURTHER_PLOT_COLUMNS.map(([name, { label }]) => [
        label ?? name,
        (plot: Plot) => plot[name as keyof Plot] as Value,
      ]),
    ),
    ...(isArchive && {
      archived: (plot: Plot) => !isLive(plot),
      producer_archived: ({ producer_id }: Plot) => Boolean(producers.get(producer_id)?.deleted_at),
    }),
    ...(hasShapes && { shape: ({ geometry }) => geoJSONToWkt(geometry) }),
  });
}

/** For an organization with units of its own: each purchase as its receipt gave it. */
const LOCAL_CELLS: Cells<Purchase> = {
  local_unit: ({ unit_symbol }) => unit_symbol,
  unit_kg: ({ unit_kg }) => unit_kg,
  [msg('Net weight in the local unit')]: ({ unit_kg, net_g }) =>
    unit_kg && weightScale(unit_kg).shown(toKg(net_g)).toNumber(),
  [msg('Paid for each local unit')]: ({ unit_kg, price_per_kg }) =>
    unit_kg && price_per_kg ? priceScale(unit_kg).shown(price_per_kg).toNumber() : null,
};

export function purchaseGrid(page: Page, { hasAmounts, isArchive }: Extras): Grid {
  const [plots, lots] = [byId(page.plots), byId(page.lots)];
  const [commodities, facilities] = [byId(page.commodities), byId(page.facilities)];
  /** The archive names only a plot that an import could give the purchase: not an erased, mistaken or reassigned one. */
  function plotOf(purchase: Purchase): Plot | undefined {
    const plot = plots.get(purchase.plot_id);
    const isGone =
      plot && (plot.mistake || plotMisfit(page.commodities, plot, purchase) || !(plot.west || plot.south));
    return isArchive && isGone ? undefined : plot;
  }
  return gridOf<Purchase>('purchases', page, page.purchases, {
    date: ({ date }) => dayCell(date),
    receipt_no: ({ receipt_no }) => receipt_no,
    ...producerCells(page),
    plot: (purchase) => plotOf(purchase)?.ref,
    commodity: ({ commodity_id }) => commodities.get(commodity_id)?.name,
    facility: ({ facility_id }) => facilities.get(facility_id)?.name,
    // A role that reads no prices has no gross weights either.
    gross_kg: ({ gross_g }) => toKg(gross_g) || null,
    net_kg: ({ net_g }) => toKg(net_g),
    price_per_kg: ({ price_per_kg }) => Number(price_per_kg) || null,
    ...(hasAmounts && {
      [msg('Amount')]: (purchase: Purchase) => (purchase.price_per_kg ? costOf(purchase).toNumber() : null),
    }),
    currency: ({ currency }) => currency,
    ...(page.local_units.length > 0 && LOCAL_CELLS),
    grade: ({ grade }) => grade,
    paid: ({ paid }) => paid,
    lot_code: ({ lot_id }) => lots.get(lot_id)?.code,
    ...(isArchive && {
      plot_position(purchase: Purchase) {
        const plot = plotOf(purchase);
        return plot && positionOf(plot);
      },
    }),
  });
}
