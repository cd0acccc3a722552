import { useColorScheme } from 'react-native';

export const useIsDark = (): boolean => useColorScheme() === 'dark';
