/** A phone runs one copy of the app, and never clears its files unasked. The web twin has more to do. */
export function claimStorage(_onBusy: (takeOver: () => void) => void): Promise<() => void> {
  return Promise.resolve(() => undefined);
}

export const isStorageDurable = (): Promise<boolean> => Promise.resolve(true);
