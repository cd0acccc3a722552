/** A phone edits one month at a time, so it has no grid to paste into. */
export const usePaste: (take: (text: string) => boolean) => void = () => undefined;
