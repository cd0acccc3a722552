/** Only iOS makes a dialog wait for the previous one to close. See modal-turn.ios.ts. */
export const useModalTurn = (): boolean => true;

export const afterDialogs = (): Promise<void> => Promise.resolve();
