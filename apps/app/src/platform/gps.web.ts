import type { Fix } from '@trace/domain/farms/plots/walk';
import type { GpsTrouble } from './gps';

/** expo-location reports no errors on the web, so this asks the browser itself. */
export function watchPosition(
  onFix: (fix: Fix) => void,
  onTrouble: (trouble: GpsTrouble | undefined) => void,
): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => onFix({ position: [coords.longitude, coords.latitude], accuracy_m: coords.accuracy }),
    // The other errors are a lost signal, and the watch goes on through them.
    (error) => error.code === error.PERMISSION_DENIED && onTrouble('refused'),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}
