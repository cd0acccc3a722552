/** The name and code of an erased producer. */
export const aliasOf = (producerId: string): string => `#${producerId.slice(0, 8)}${producerId.slice(-4)}`;
export const isAlias = (name: string): boolean => /^#[\da-f]{12}$/.test(name);
