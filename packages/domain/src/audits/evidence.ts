/** The lists that an auditor can search, each with the orders that it offers. A leading `-` sorts downwards. */
export const EVIDENCE_SORTS = {
  producers: ['name', 'code'],
  facilities: ['name'],
  inspections: ['-date', 'date', 'score'],
  corrective_actions: ['-date', 'date'],
  standings: ['-date', 'date'],
  plots: ['code', '-area', 'area'],
  purchases: ['-date', 'date', '-quantity'],
  lots: ['-date', 'date', 'code'],
  exceptions: ['-date', 'date'],
  certificates: ['-date', 'date'],
} as const;

export type EvidenceName = keyof typeof EVIDENCE_SORTS;
export type EvidenceSort<Name extends EvidenceName = EvidenceName> = (typeof EVIDENCE_SORTS)[Name][number];

/** What a list adds to a record that is about a producer or a site. */
export interface Whose {
  producer_name?: string;
  producer_code?: string;
  site_name?: string;
}
