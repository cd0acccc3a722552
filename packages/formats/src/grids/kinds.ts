export const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
};
export type Format = keyof typeof MEDIA_TYPES;

/** The exports that hold whole records, and the formats of each. All but the registry can be imported again. */
export const EXPORTS = {
  producers: ['xlsx', 'csv'],
  plots: ['xlsx', 'csv', 'geojson', 'kml'],
  purchases: ['xlsx', 'csv'],
  registry: ['xlsx'],
} satisfies Record<string, Format[]>;
export type ExportKind = keyof typeof EXPORTS;
