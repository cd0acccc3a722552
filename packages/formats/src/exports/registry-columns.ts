/** The group member registry's sheets, and the columns of each. */
export const REGISTRY_COLUMNS = {
  Farm: [
    'Internal farm id',
    'National farm id',
    'Village',
    'District',
    'Region',
    'Farm area (ha)',
    'Number of units',
    'Number of crops',
    'Operator name',
    'Phone',
    'National id',
    'Gender',
    'Birth year',
    'Workers',
    'Inspector',
    'Inspection date',
  ],
  Crop: [
    'Internal farm id',
    'Crop',
    'Variety',
    'Crop area (ha)',
    'Harvest estimate (kg)',
    'Previous harvest (kg)',
    'Sold to the group (kg)',
  ],
  Unit: ['Internal farm id', 'Unit id', 'Unit area (ha)', 'Latitude', 'Longitude'],
} as const;
export type RegistryColumn = (typeof REGISTRY_COLUMNS)[keyof typeof REGISTRY_COLUMNS][number];
