export const serverUrl = (): string => location.origin;
export const useServerUrl = serverUrl;
export const setServerUrl = undefined;
