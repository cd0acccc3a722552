import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';

/** Small values that outlive the app and belong to no one database: the session, and the app's own settings. */
export const vault = {
  read: (key: string): string | null => getItem(key),
  write: (key: string, value: string): void => setItem(key, value),
  forget: (key: string): void => void deleteItemAsync(key),
};
