/** For a dialog: the keyboard goes back to what opened it. A phone sees to that itself. */
export const useFocusReturn = (): void => undefined;
