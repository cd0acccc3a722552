/** Only iOS makes a dialog wait for another to go: see the twin. */
export const useModalTurn = (): boolean => true;

export const afterDialogs = (): Promise<void> => Promise.resolve();
