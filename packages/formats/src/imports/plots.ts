import { plotCommands } from '@trace/domain/farms/plots/commands';
import { boundsOf, partsOf, type Bounds, type PlotGeometry } from '@trace/domain/farms/plots/geometry';
import type { Plot } from '@trace/domain/farms/plots/records';
import { msg } from '@trace/domain/values/text';
import {
  distinct,
  grouped,
  isLive,
  merged,
  readAll,
  readAmong,
  readRows,
  slicesOf,
  type Read,
} from '../files/stored.ts';
import { readPlotSheet } from '../plots/map-files.ts';
import { guessPlotColumns, hasPlaces, PLOT_FIELDS, plotReader } from '../plots/read-plots.ts';
import { RowReader } from '../sheets/row-reader.ts';
import { ARCHIVED, PRODUCER_ARCHIVED } from './archived.ts';
import { repeatGuard, saveChanges } from './changes.ts';
import { customColumns, customFieldsOf, readCustom } from './custom.ts';
import { needColumn, type Importer, type Job } from './importer.ts';
import { readProducersMeant } from './named-producers.ts';
import { finder, namedIn } from './names.ts';

/** Alike for a polygon and a multi-polygon of one part, which some formats cannot tell apart. */
const placeOf = (geometry: PlotGeometry | null): string =>
  JSON.stringify(geometry && (geometry.type === 'Point' ? geometry.coordinates : partsOf(geometry)));

function meets(plot: Plot, geometry: PlotGeometry | null): boolean {
  if (!geometry) return false;
  const { west, south, east, north } = boundsOf(geometry);
  return plot.west < east && west < plot.east && plot.south < north && south < plot.north;
}

/** About 30 m, by which two fixes of one place can differ. */
const NEAR_DEGREES = 0.0003;

/** Whether a shape is likely that plot, measured again. Neighbouring plots touch, but share little of their boxes. */
function resembles(plot: Plot, geometry: PlotGeometry): boolean {
  const other = boundsOf(geometry);
  const across = Math.min(plot.east, other.east) - Math.max(plot.west, other.west);
  const along = Math.min(plot.north, other.north) - Math.max(plot.south, other.south);
  if (plot.area_declared || geometry.type === 'Point') return across > -NEAR_DEGREES && along > -NEAR_DEGREES;
  const sizeOf = ({ west, south, east, north }: Bounds): number => (east - west) * (north - south);
  return across > 0 && along > 0 && across * along > Math.min(sizeOf(plot), sizeOf(other)) / 2;
}

/** The registry rounds a point to a tenth of a metre, and its area to a square metre. */
const isSamePoint = (plot: Plot, [lng = 0, lat = 0]: readonly number[]): boolean =>
  plot.area_declared && Math.abs(plot.west - lng) < 1e-6 && Math.abs(plot.south - lat) < 1e-6;
const isSameArea = (plot: Plot, area_ha: number | null): boolean =>
  area_ha === Number(plot.area_ha.toFixed(4));

const cornerOf = ({ west, south }: Bounds): string => `${west} ${south}`;

/** The plots of these producers, and those that begin where one of the file's does. */
async function readLikePlots(
  stored: Read,
  { sheet, columns, choices }: Job,
  producerIds: string[],
): Promise<Plot[]> {
  // If the organization has no more plots than the file has rows, all are read. That costs less than parsing
  // the file's shapes.
  const beyond = { table: 'plots', columns: [], page: { limit: sheet.rows.length + 1 } } as const;
  if ((await stored(beyond)).length <= sheet.rows.length) return readAll(stored, { table: 'plots' });
  const readPlot = plotReader(sheet, new RowReader(sheet, columns, choices), choices);
  const corners = new Map<string, Bounds>();
  for (const [index, row] of sheet.rows.entries()) {
    const { geometry } = readPlot(row, index);
    const bounds = geometry && boundsOf(geometry);
    if (bounds && Number.isFinite(bounds.west + bounds.south)) corners.set(cornerOf(bounds), bounds);
  }
  const found = [await readAmong(stored, { table: 'plots' }, 'producer_id', producerIds)];
  // A query matches any of its western bounds with any of its southern ones. The corners are sorted first, or
  // each query could match all plots of a grid.
  for (const slice of slicesOf([...corners.values()].sort((a, b) => a.west - b.west))) {
    const among = {
      west: distinct(slice.map(({ west }) => west)),
      south: distinct(slice.map(({ south }) => south)),
    };
    found.push(
      (await readRows(stored, { table: 'plots', among })).filter((plot) => corners.has(cornerOf(plot))),
    );
  }
  return merged(found);
}

export const plotImporter: Importer = {
  tables: ['organizations', 'custom_fields', 'commodities', 'local_units'],
  fields: (held) => [
    ...PLOT_FIELDS,
    ARCHIVED,
    PRODUCER_ARCHIVED,
    ...customColumns(held, 'plots', PLOT_FIELDS),
  ],
  open: readPlotSheet,
  guess: guessPlotColumns,
  async referredTo(job, stored) {
    const read = new RowReader(job.sheet, job.columns, job.choices);
    const codes = read.eachRow(() => read.code('producer_code'));
    const columns = ['code', 'name', 'country'];
    const named = await readProducersMeant(stored, codes, columns);
    const namedIds = new Set(named.map(({ id }) => id));
    const chosen = distinct([job.choices.producer_id, ...Object.values(job.assigned ?? {})]);
    const plots = await readLikePlots(stored, job, [...namedIds, ...chosen]);
    const others = [...chosen, ...plots.map(({ producer_id }) => producer_id)].filter(
      (id) => !namedIds.has(id),
    );
    return {
      plots,
      producers: [...named, ...(await readAmong(stored, { table: 'producers', columns }, 'id', others))],
    };
  },
  planner({ sheet, columns, held, choices, newId, assigned, decided }) {
    if (!hasPlaces(sheet, columns)) needColumn({}, PLOT_FIELDS, columns.lat === undefined ? 'lat' : 'lng');
    const read = new RowReader(sheet, columns, choices);
    const producers = new Map(held.producers.map((producer) => [producer.id, producer]));
    const byCode = finder(held.producers, ({ code }) => code);
    const country = producers.get(choices.producer_id ?? '')?.country ?? held.organizations[0]?.country;
    const reading = {
      ...choices,
      own_units: held.local_units,
      country,
      countryOf: (code: string) => byCode(code)?.country,
    };
    const readPlot = plotReader(sheet, read, reading);
    const commodityOf = namedIn(read, 'commodity', held.commodities, choices.commodity_id);
    const customFields = customFieldsOf(held, 'plots');
    const live = held.plots.filter(isLive);
    const byPlace = grouped(live, ({ geometry }) => placeOf(geometry));
    const byRef = grouped(live, ({ producer_id, ref }) => `${producer_id} ${ref}`);
    // Map programs number the features of every file afresh, so such a number alone identifies no plot.
    const isSerial = /^(feature id|fid|objectid)$/i.test(read.header('ref'));
    const noRepeat = repeatGuard(read, 'ref');

    /** A plot is the same one if two of its producer, its id and its place are. */
    function find(
      producerId: string | undefined,
      ref: string | undefined,
      geometry: PlotGeometry | null,
    ): Plot | undefined {
      const here = byPlace.get(placeOf(geometry)) ?? [];
      const [own, named] = [
        here.filter((plot) => plot.producer_id === producerId),
        here.filter((plot) => (plot.ref ?? undefined) === ref),
      ];
      const exact = own.find((plot) => named.includes(plot));
      const redrawn = ref
        ? byRef.get(`${producerId} ${ref}`)?.find((plot) => !isSerial || meets(plot, geometry))
        : undefined;
      // Several producers' plots may be given by one point, such as their village's.
      const handedOver = !producerId || (ref && geometry?.type !== 'Point') ? named[0] : undefined;
      return exact ?? redrawn ?? own.find((plot) => !ref || !plot.ref) ?? handedOver;
    }

    const byId = new Map(live.map((plot) => [plot.id, plot]));
    // A plot that is no longer farmed may share its name with its successor, so only its place tells.
    const everFarmed = grouped(
      held.plots.filter(({ mistake }) => !mistake),
      (plot) => `${plot.producer_id} ${plot.ref} ${placeOf(plot.geometry)}`,
    );

    const byProducer = grouped(live, ({ producer_id }) => producer_id);
    let placesInFile: Set<string> | undefined;
    /** A plot of the producer that lies nearly there, and that neither an id nor another row tells apart from this one. */
    function findSimilar(
      producerId: string | undefined,
      ref: string | undefined,
      geometry: PlotGeometry | null,
    ): Plot | undefined {
      const near = byProducer
        .get(producerId ?? '')
        ?.filter((plot) => geometry && (!ref || !plot.ref || isSerial) && resembles(plot, geometry));
      if (!near?.length) return undefined;
      placesInFile ??= new Set(
        sheet.rows
          .map(plotReader(sheet, new RowReader(sheet, columns, choices), reading))
          .map((each) => placeOf(each.geometry)),
      );
      return near.find((plot) => !placesInFile?.has(placeOf(plot.geometry)));
    }

    return (row, index) => {
      const { line, problems, notes, geometry, area_ha, ...plot } = readPlot(row, index);
      // The registry calls a plot that has no name by its id.
      const identified = byId.get(plot.ref);
      const [ref, place] = [plot.hasOwnRef && !identified ? plot.ref : undefined, placeOf(geometry)];
      const [isArchived, likeness] = [read.yesNo('archived'), decided?.[line] ?? choices.similar];
      const namedId =
        assigned?.[line] ?? (plot.producer_code ? byCode(plot.producer_code)?.id : choices.producer_id);
      const same = isArchived
        ? everFarmed.get(`${namedId} ${ref ?? null} ${place}`)?.[0]
        : (identified ?? find(namedId, ref, geometry));
      const stored =
        same ?? (isArchived || likeness === 'add' ? undefined : findSimilar(namedId, ref, geometry));
      if (stored && !same && likeness !== 'replace') read.blame('shape', 'plot_likely_same');
      const producer_id = namedId ?? (plot.producer_code ? undefined : stored?.producer_id);
      const isPoint = geometry?.type === 'Point';
      if (
        !stored &&
        !isPoint &&
        !isArchived &&
        byPlace.get(place)?.some((other) => other.producer_id === producer_id)
      )
        read.blame('shape', 'plot_exists');
      const keepsBoundary = isPoint && stored?.area_declared === false;
      if (keepsBoundary) notes.push(msg('The plot keeps its mapped boundary in place of this point.'));
      // The plot keeps its boundary, so a problem with the point's area does not matter.
      if (keepsBoundary && problems[0]?.details.field === 'area_ha') problems.shift();
      const isInPlace =
        stored &&
        (placeOf(stored.geometry) === place || (isPoint && isSamePoint(stored, geometry.coordinates)));
      const fields = {
        producer_id,
        ref,
        geometry: keepsBoundary || isInPlace ? undefined : geometry,
        commodity_id: stored && !plot.commodity ? undefined : commodityOf(),
        area_ha: isPoint && !keepsBoundary && !(stored && isSameArea(stored, area_ha)) ? area_ha : undefined,
        planting_year: plot.planting_year,
        trees: plot.trees,
        custom: readCustom(read, customFields),
        of_archived: (!stored && read.yesNo('producer_archived')) || undefined,
      };
      if (!producer_id && problems.length === 0)
        read.blame('producer_code', plot.producer_code ? 'cell_names_nothing' : 'producer_missing');
      const id = stored?.id ?? newId();
      const isLeftAlone = problems.length > 0 || (stored && isArchived);
      const changes = isLeftAlone ? [] : saveChanges(read, plotCommands, id, fields, stored);
      if (isArchived && !stored) changes.push({ type: plotCommands.archive.type, data: { id } });
      if (stored && fields.geometry && !isPoint)
        read.row.differences?.push({ field: 'area_ha', was: stored.area_ha, becomes: area_ha });
      if (producer_id && !isArchived) noRepeat(stored?.id ?? `${producer_id} ${ref ?? place}`);
      return {
        ...read.row,
        line,
        problems,
        notes,
        geometry,
        area_ha,
        title: identified ? (identified.ref ?? '') : plot.ref,
        summary: [producers.get(producer_id ?? '')?.name],
        isNew: !stored,
        record_id: id,
        producer_id,
        changes,
      };
    };
  },
};
