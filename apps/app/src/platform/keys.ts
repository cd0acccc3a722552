/** Single-key shortcuts. A phone has no keyboard to take them from. */
export const useKeys: (handlers: Record<string, (() => void) | undefined>) => void = () => undefined;

export const HAS_KEYS: boolean = false;
