export const IMPORT_KINDS = ['producers', 'plots', 'purchases', 'checklist'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The reasons that an import gives for what needs one. They also tell its work from a person's. */
export const IMPORT_REASON = 'Imported from a file';
export const UNDO_REASON = 'The import was undone';
