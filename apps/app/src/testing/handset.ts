// The phone behind the stand-ins in native-modules.ts, which a test sets as a user would find it.
const asBought = () => ({
  location: 'precise' as 'precise' | 'approximate' | 'refused',
  isLocationOn: true,
  /** Google's location by network. Without it Android asks for it, and this user says no. */
  hasNetworkLocation: false,
  watchers: new Set<(location: object) => void>(),
  /** What happens when the picker opens: a picture in base64, or the code of its error. */
  picker: { data: '/9j/4AAQ' } as { data?: string; code?: string },
  isKeystoreBroken: false,
  region: 'CI',
  files: new Set<string>(),
});

export const handset = asBought();
export const resetHandset = () => void Object.assign(handset, asBought());

export function reportFix(longitude: number, latitude: number, accuracy = 4) {
  for (const watcher of handset.watchers) watcher({ coords: { longitude, latitude, accuracy } });
}

/** An error as Expo's modules and the photo picker throw it. */
export const coded = (code: string) => Object.assign(new Error(code), { code });
