/**
 * Nothing need be claimed on a phone, which runs one copy of the app and never clears its files unasked. See
 * storage-claim.web.ts for browsers.
 */
export function claimStorage(_onBusy: (takeOver: () => void) => void): Promise<() => void> {
  return Promise.resolve(() => undefined);
}

export const isStorageDurable = (): Promise<boolean> => Promise.resolve(true);
