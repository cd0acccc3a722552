export const serverUrl = (): string => location.origin;
