import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store';

// By default iOS copies an item to the next phone with a backup, and withholds it while the screen is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values that outlive the app and belong to no one database: the session, and the app's own settings. */
export const vault = {
  read(key: string): string | null {
    try {
      return getItem(key, OPTIONS) || null;
    } catch {
      // Android's Keystore can lose its key. The user then signs in again, and finds their records as they were.
      return null;
    }
  },
  write: (key: string, value: string): void => setItem(key, value, OPTIONS),
  // Deleting is asynchronous, and could take away a value that is written next.
  forget: (key: string): void => setItem(key, '', OPTIONS),
};
