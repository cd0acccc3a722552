import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItem, setItem } from 'expo-secure-store';

// By default iOS copies an item to the next phone with a backup, and withholds it while the screen is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The values that the Keystore refused to store. They are kept in memory while the app runs, so that the user
 * can still sign in and send their work.
 */
const unstored = new Map<string, string>();

function write(key: string, value: string): void {
  try {
    setItem(key, value, OPTIONS);
    unstored.delete(key);
  } catch {
    unstored.set(key, value);
    // The older value must not come back at the next start. Deleting needs no key.
    deleteItemAsync(key, OPTIONS).catch(() => undefined);
  }
}

/** Small values that outlive the app and belong to no one database: the session, and the app's own settings. */
export const vault = {
  read(key: string): string | null {
    try {
      return (unstored.get(key) ?? getItem(key, OPTIONS)) || null;
    } catch {
      // Android's Keystore can lose its key. The user then signs in again, and finds their records as they were.
      return null;
    }
  },
  write,
  // A value is forgotten by writing an empty one. Deleting is asynchronous, and could remove a value that is
  // written right afterwards.
  forget: (key: string): void => write(key, ''),
};
