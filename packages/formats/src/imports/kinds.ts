export const IMPORT_KINDS = ['producers', 'plots', 'purchases', 'checklist'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];
