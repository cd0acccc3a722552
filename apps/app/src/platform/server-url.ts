import Constants from 'expo-constants';

export const serverUrl = (): string => String(Constants.expoConfig?.extra?.serverUrl ?? '');
