export const describeHandset = (): string => navigator.userAgent;
