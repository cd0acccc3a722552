/** Gives a function that starts a newer version, once one is ready. A phone's store sees to that. */
export const useUpdate = (): (() => void) | undefined => undefined;
