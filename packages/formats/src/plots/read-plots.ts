import { check } from '@trace/domain/engine/input';
import { inputsOf } from '@trace/domain/engine/record-type';
import { refuse } from '@trace/domain/engine/refusals';
import { areaHa } from '@trace/domain/farms/plots/area';
import { positionsOf, type PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { plots } from '@trace/domain/farms/plots/records';
import { tidyGeometry } from '@trace/domain/farms/plots/tidy';
import {
  declaredAreaProblem,
  geometryProblem,
  POINT_CUTOFF_HA,
  suppliedAreaProblem,
} from '@trace/domain/farms/plots/validity';
import { areaScale } from '@trace/domain/values/local-unit';
import { msg } from '@trace/domain/values/text';
import { unitFinder, type OwnUnit } from '../sheets/local-units.ts';
import { positionIn } from '../sheets/numbers.ts';
import { RowReader, vocabulary, type CheckedRow, type Spelling } from '../sheets/row-reader.ts';
import {
  columnsOf,
  plain,
  unreadIn,
  type Columns,
  type Field,
  type Opening,
  type Sheet,
  type SheetRow,
} from '../sheets/sheet.ts';
import { COUNTRIES, looksSwapped } from './countries.ts';
import { FEATURE_ID, readPlotSheet } from './map-files.ts';
import { moved, toWgs84 } from './projections.ts';
import { LINE_NOTE, looseShape, withoutOvershoot } from './shapes.ts';

export const PRODUCER_CODE_NAMES =
  'producer id,farmer code,farmer id,member code,member id,member number,member no,code producteur,code planteur,id producteur,code membre,matricule,código productor,id productor,código socio,internal farm id,farm id';
export const COMMODITY_NAMES = 'crop,product,culture,produit,cultivo,producto';

export const PLOT_FIELDS: readonly Field[] = [
  {
    key: 'ref',
    label: msg('Plot id'),
    names: `ref,plot code,plot ref,plot number,code parcelle,id parcelle,numéro parcelle,código parcela,id parcela,farm unit id,unit id,user_id,external id,id,uid,production place,plot,plot name,parcelle,parcela,name,nom,nombre,code,código,${FEATURE_ID},fid,objectid,key,_uuid`,
  },
  {
    key: 'producer_code',
    label: msg('Producer code'),
    names: `${PRODUCER_CODE_NAMES},producer,farmer,member,producteur,planteur,productor`,
  },
  { key: 'commodity', label: msg('Commodity'), names: COMMODITY_NAMES },
  {
    key: 'shape',
    label: msg('Shape'),
    names:
      'wkt,geometry,geom,the_geom,geoshape,polygon,boundary,géométrie,polygone,contour,geometría,polígono,forme,forma',
    pattern: /(geoshape|wkt|polygone?|boundary)$/,
  },
  {
    key: 'lat',
    label: msg('Latitude'),
    names: 'lat,latitud,y,northing',
    pattern: /(latitude?|gpslat)(dd|wgs84)?$/,
  },
  {
    key: 'lng',
    label: msg('Longitude'),
    names: 'lon,lng,long,longitud,x,easting',
    pattern: /(longitude?|gpslon)(dd|wgs84)?$/,
  },
  {
    key: 'point',
    label: msg('Position'),
    names: 'geopoint,gps,coordinates,coordonnées,coordenadas',
    pattern: /geopoint$/,
  },
  { key: 'area_unit', label: msg('Area unit'), names: 'unit,unité,unidad,unité superficie,unidad área' },
  {
    key: 'area_ha',
    label: msg('Area (ha)'),
    names: 'area,hectares,ha,superficie,surface,hectáreas,size,acres',
    pattern:
      /^(plot|farm|unit|declared)?(area|superficie|surface|size)(ha|hectares?|hectareas|acres?|ac|m2|sqm|mz|manzanas)?$/,
  },
  { key: 'country', label: msg('Country'), names: 'producer country,pays,país' },
  {
    key: 'planting_year',
    label: msg('Planting year'),
    names: 'planted,year planted,année plantation,año siembra,año plantación',
  },
  {
    key: 'trees',
    label: msg('Trees'),
    names: 'number of trees,arbres,nombre arbres,pieds,árboles,número árboles',
  },
];

const AREA_UNITS = vocabulary({
  ha: 'hectare,hectares,hectárea,hectáreas,has',
  acre: 'acres,ac',
  m2: 'm²,sqm,square metres,square meters',
});
const HA_PER = { ha: 1, acre: 0.40468564224, m2: 0.0001 };
/** No slip of the finger gives degrees this large: they are metres or feet. */
const PROJECTED_FROM = 1000;

/** One plot of a file. With a problem, it would not be imported. */
export interface PlotRow extends CheckedRow {
  /** The file's own id for the plot, or its place in the file. */
  ref: string;
  hasOwnRef: boolean;
  geometry: PlotGeometry | null;
  area_ha: number | null;
  producer_code?: string;
  commodity?: string;
  country?: string;
  planting_year?: number;
  trees?: number;
}

export interface PlotOptions extends Spelling {
  /** Such as EPSG:32630. It overrides what the file says. */
  crs?: string;
  /** Whether the file has latitude and longitude the wrong way round. Left open, likely swaps are refused. */
  swap?: boolean;
  /** The size of a local unit of area, such as the manzana. */
  unit_ha?: number;
  /** Sizes that were given for earlier files, by unit. */
  unit_sizes?: Record<string, number>;
  /** The organization's own, whose sizes need not be asked for. */
  own_units?: readonly OwnUnit[];
  /** The plots are a supplier's, whose points follow the EU's format. */
  isSupplied?: boolean;
  /** Where the plots should lie, if their rows do not say. */
  country?: string;
  countryOf?: (producerCode: string) => string | undefined;
}

/** The answers to what has two meanings in a file. */
export type Reading = Pick<PlotOptions, 'crs' | 'swap' | 'unit_ha' | 'unit_sizes' | 'decimal' | 'dates'>;

const EU_PROPERTIES = /^(ProducerName|ProducerCountry|ProductionPlace)$/;
const COUNTS = inputsOf(plots).pick({ planting_year: true, trees: true });

const LOCAL_UNITS = /^(mz|mzs|manzanas?|cuerdas?|tareas?|fanegadas?|cuadras?|alqueires?|poles?)$/;

function declaredHa(
  read: RowReader,
  { unit_ha, unit_sizes, own_units = [] }: PlotOptions,
): number | undefined {
  const area = read.number('area_ha', true);
  if (area === undefined) return undefined;
  const header = read.header('area_ha');
  const named =
    read.unit('area_ha') ??
    read.text('area_unit') ??
    /\((.+)\)/.exec(header)?.[1] ??
    /(acres?|m2|sqm|mz|manzanas|(?<=[ _])ac)$/i.exec(header)?.[1] ??
    'ha';
  const unit = AREA_UNITS.get(plain(named));
  const [own, ...alike] = unit || unit_ha ? [] : unitFinder(own_units, 'area')(named);
  if (own && alike.length === 0 && area > 0) {
    read.row.notes.push(msg('The area was converted to hectares.'));
    return areaScale(own.size).stored(area).toNumber();
  }
  const isLocal = LOCAL_UNITS.test(plain(named));
  if (isLocal) read.row.localUnit = plain(named).replace(/s$/, '').replace(/^mz$/, 'manzana');
  const size = unit ? HA_PER[unit] : isLocal && (unit_ha ?? unit_sizes?.[read.row.localUnit ?? '']);
  if (!size)
    return read.blame('area_ha', isLocal ? 'area_unit_unsized' : 'cell_unit_unknown', { value: named });
  if (area <= 0) return read.blame('area_ha', 'field_not_positive');
  if (isLocal && !unit_ha)
    read.row.notes.push(msg('The area was converted with the size given for an earlier file.'));
  else if (unit !== 'ha') read.row.notes.push(msg('The area was converted to hectares.'));
  return area * size;
}

/** A boundary says more than a point, so it wins where a row has both. */
function shapeIn(read: RowReader): unknown {
  const drawn = read.text('shape');
  if (drawn) return drawn;
  const [lng, lat] = [read.coordinate('lng'), read.coordinate('lat')];
  if (lng !== undefined && lat !== undefined) return { type: 'Point', coordinates: [lng, lat] };
  const point = read.text('point');
  const coordinates = point && !looseShape(point, []) && positionIn(point);
  return coordinates ? { type: 'Point', coordinates } : point;
}

/** Gives the reader of a sheet's rows, which holds each to the rules that `plot.create` applies. */
export function plotReader(
  sheet: Sheet,
  read: RowReader,
  options: PlotOptions,
): (row: SheetRow, index: number) => PlotRow {
  const projections = new Map<string, ReturnType<typeof toWgs84>>();

  const isEuForm = options.isSupplied && sheet.headers.some((header) => EU_PROPERTIES.test(header));

  function areaOfPoint(): number | null {
    if (isEuForm && !read.text('area_ha')) {
      read.row.notes.push(msg('A point without an area counts as 4 ha, as the EU assumes.'));
      return POINT_CUTOFF_HA;
    }
    const area_ha = declaredHa(read, options) ?? null;
    const problem = (options.isSupplied ? suppliedAreaProblem : declaredAreaProblem)(area_ha);
    if (problem) read.blame('area_ha', problem.code, problem.details);
    return area_ha;
  }

  function geometryOf(shape: unknown, country: string | undefined): PlotGeometry | undefined {
    const { notes, problems } = read.row;
    let loose = looseShape(shape, notes);
    if (!loose)
      return problems.length > 0
        ? undefined
        : read.blame('shape', shape ? 'geometry_invalid' : 'shape_missing');
    const crs =
      options.crs ?? (typeof shape === 'string' ? /^SRID=(\d+)/i.exec(shape)?.[1] : undefined) ?? sheet.crs;
    if (crs && !projections.has(crs)) projections.set(crs, toWgs84(crs));
    const project = projections.get(crs ?? '');
    if (options.swap) loose = moved(loose, ([x = 0, y = 0, ...rest]) => [y, x, ...rest]);
    if (project) {
      loose = moved(loose, project);
      notes.push(msg('The coordinates were converted to WGS84.'));
    }
    const tidied = tidyGeometry(notes.includes(LINE_NOTE) ? withoutOvershoot(loose, notes) : loose);
    notes.push(...tidied.notes);
    const positions = positionsOf(tidied.geometry);
    const [first] = positions;
    if (first && positions.every((position) => !position.every((value) => Math.abs(value) < PROJECTED_FROM)))
      return read.blame('shape', 'crs_needed');
    if (!positions.flat().every(Number.isFinite)) return read.blame('shape', 'coordinates_out_of_range');
    if (first?.[0] === 0 && first[1] === 0 && positions.length === 1)
      return read.blame('shape', 'shape_missing');
    if (first && country && options.swap === undefined && looksSwapped(first, country))
      read.blame('shape', 'coordinates_swapped', { country });
    const problem = geometryProblem(tidied.geometry);
    if (problem) read.blame('shape', problem.code, problem.details);
    return tidied.geometry;
  }

  return (row, index) => {
    const checked = read.start(row);
    const shape = sheet.hasShapes ? row.shape : shapeIn(read);
    const producer_code = read.code('producer_code');
    const country =
      COUNTRIES.get(plain(read.text('country') ?? '')) ??
      options.countryOf?.(producer_code ?? '') ??
      options.country;
    const geometry = geometryOf(shape, country) ?? null;
    let area_ha = null;
    if (geometry && checked.problems.length === 0)
      area_ha = geometry.type === 'Point' ? areaOfPoint() : areaHa(geometry);
    const counts = { planting_year: read.year('planting_year'), trees: read.count('trees') };
    for (const { code, details } of check(COUNTS, counts).problems ?? [])
      read.blame(details.field ?? '', code, details);
    const ref = read.code('ref');
    return {
      ...checked,
      ref: ref ?? String(index + 1),
      hasOwnRef: ref !== undefined,
      geometry,
      area_ha,
      producer_code,
      country,
      commodity: read.text('commodity'),
      ...counts,
    };
  };
}

/** Forms name their questions freely, so a column of shapes is also known by what it holds. */
export function guessPlotColumns(sheet: Sheet, fields: readonly Field[] = PLOT_FIELDS): Columns {
  const columns = columnsOf(sheet, fields);
  if (sheet.hasShapes || columns.shape !== undefined) return columns;
  const holdsShapes = (column: number): boolean =>
    sheet.rows
      .slice(0, 50)
      .some(
        ({ cells }) =>
          typeof cells[column] === 'string' &&
          looseShape(cells[column], [])?.type.endsWith('Polygon') &&
          /[(;{].*[\s,].*[);}]/.test(cells[column]),
      );
  const found = sheet.headers.map((_, column) => column).filter(holdsShapes);
  return found.length === 1 ? { ...columns, shape: found[0] } : columns;
}

export const hasPlaces = (sheet: Sheet, { shape, point, lat, lng }: Columns): boolean =>
  Boolean(sheet.hasShapes) || (shape ?? point) !== undefined || (lat !== undefined && lng !== undefined);

/** The plots of a GeoJSON, KML, KMZ, GPX, WKT, CSV or XLSX file, or of a zipped Shapefile. */
export async function readPlots(
  bytes: Uint8Array,
  fileName: string,
  options: PlotOptions & Opening = {},
): Promise<PlotRow[]> {
  const sheet = await readPlotSheet(bytes, fileName, PLOT_FIELDS, options.sheet);
  const columns = guessPlotColumns(sheet);
  if (!hasPlaces(sheet, columns)) refuse('not_a_plot_file');
  options.onUnread?.(unreadIn(sheet, columns));
  return sheet.rows.map(plotReader(sheet, new RowReader(sheet, columns, options), options));
}
