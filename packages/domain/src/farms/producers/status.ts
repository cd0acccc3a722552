export const STATUSES = ['registered', 'in_conversion', 'compliant', 'suspended', 'certified'] as const;
export type Status = (typeof STATUSES)[number];

export const isGood = (status: Status): boolean => status === 'compliant' || status === 'certified';
