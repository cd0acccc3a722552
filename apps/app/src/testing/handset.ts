import { Platform } from 'react-native';

// The phone behind the stand-ins in native-modules.ts, which a test sets as a user would find it.
const asBought = () => ({
  location: 'precise' as 'precise' | 'approximate' | 'refused',
  isLocationOn: true,
  /** Google's location by network. Without it Android asks for it, and this user says no. */
  hasNetworkLocation: false,
  watchers: new Set<(location: object) => void>(),
  /** What happens when the picker opens: a picture in base64, or the code of its error. */
  picker: { data: '/9j/4AAQ' } as { data?: string; code?: string },
  camera: 'allowed' as 'allowed' | 'refused',
  /** The file that the user picks. Without one, they close the picker. */
  document: undefined as { name: string; bytes: Uint8Array } | undefined,
  /** The day that they pick in Android's dialog. Without one, they close it. */
  day: undefined as Date | undefined,
  isKeystoreBroken: false,
  region: 'CI',
  files: new Set<string>(),
});

export const handset = asBought();
export const resetHandset = () => void Object.assign(handset, asBought());

export function reportFix(longitude: number, latitude: number, accuracy = 4) {
  for (const watcher of handset.watchers) watcher({ coords: { longitude, latitude, accuracy } });
}

/**
 * The listeners are not reset between tests, since some are added only once, when their module is imported.
 */
export const networkListeners = new Set<(state: object) => void>();

export function reportNetwork(type: 'NONE' | 'CELLULAR' | 'WIFI', isInternetReachable = type !== 'NONE') {
  for (const listener of networkListeners)
    listener({ type, isConnected: type !== 'NONE', isInternetReachable });
}

/** The camera's event for a code that holds `text`. `summary` is what Android's ML Kit would show of it. */
export function sighting(type: string, text: string | null, summary = text) {
  const isUpc = type === 'ean13' && text?.startsWith('0');
  const read = isUpc ? text?.slice(1) : text;
  if (Platform.OS === 'ios') return { type, data: read ?? '' };
  return { type: isUpc ? 'upc_a' : type, data: String(isUpc ? read : summary), raw: String(read) };
}

/** An error as Expo's modules and the photo picker throw it. */
export const coded = (code: string) => Object.assign(new Error(code), { code });
