import type { Facility } from '../base/organizations/records.ts';
import { partsOf } from '../farms/plots/geometry.ts';
import type { Plot } from '../farms/plots/records.ts';
import type { Producer } from '../farms/producers/records.ts';
import { msg } from '../values/text.ts';
import { pointText } from './places.ts';
import type { SubjectKind } from './records.ts';

export interface SubjectRecords {
  producer?: Partial<Producer>;
  plot?: Plot;
  site?: Facility;
  supplierName?: string | null;
}

interface Prefill {
  label: string;
  read: (records: SubjectRecords) => string | number | null | undefined;
}

/** What a question can start from, by its `prefill`. A producer's custom fields come as `producer.custom.<key>`. */
export const PREFILLS: Record<string, Prefill> = {
  'producer.name': { label: msg('Name'), read: ({ producer }) => producer?.name },
  'producer.code': { label: msg('Code'), read: ({ producer }) => producer?.code },
  'producer.gender': { label: msg('Gender'), read: ({ producer }) => producer?.gender },
  'producer.birth_year': { label: msg('Birth year'), read: ({ producer }) => producer?.birth_year },
  'producer.village': { label: msg('Village'), read: ({ producer }) => producer?.village },
  'producer.region': { label: msg('Region'), read: ({ producer }) => producer?.region },
  'producer.household_size': {
    label: msg('Household size'),
    read: ({ producer }) => producer?.household_size,
  },
  'plot.ref': { label: msg('Plot name or number'), read: ({ plot }) => plot?.ref },
  'plot.area_ha': { label: msg('Area'), read: ({ plot }) => plot && Number(plot.area_ha.toFixed(2)) },
  'plot.planting_year': { label: msg('Planting year'), read: ({ plot }) => plot?.planting_year },
  'plot.trees': { label: msg('Trees'), read: ({ plot }) => plot?.trees },
  'plot.boundary': {
    label: msg('Boundary'),
    read: ({ plot }) =>
      plot?.geometry &&
      partsOf(plot.geometry)[0]?.[0]
        ?.map((corner) => pointText(corner))
        .join(';'),
  },
  'site.name': { label: msg('Name'), read: ({ site }) => site?.name },
  'site.kind': { label: msg('Kind'), read: ({ site }) => site?.kind },
  'site.position': {
    label: msg('Position'),
    read: ({ site }) => (site?.lat && site.lng ? pointText([site.lng, site.lat]) : undefined),
  },
  'supplier.name': { label: msg('Name'), read: ({ supplierName }) => supplierName },
};

export const prefillsFor = (about: SubjectKind): string[] =>
  Object.keys(PREFILLS).filter(
    (key) => key.startsWith(about) || (about === 'plot' && key.startsWith('producer')),
  );

export function knownOf(records: SubjectRecords): Record<string, string> {
  const facts = [
    ...Object.entries(PREFILLS).map(([key, { read }]) => [key, read(records)] as const),
    ...Object.entries(records.producer?.custom ?? {}).map(
      ([key, value]) => [`producer.custom.${key}`, value] as const,
    ),
  ];
  return Object.fromEntries(
    facts.map(([key, value]) => [
      key,
      typeof value === 'boolean' ? (value ? 'yes' : 'no') : String(value ?? ''),
    ]),
  );
}
