import type { Fix } from '@trace/domain/farms/plots/walk';

/** expo-location reports no errors on the web, so this asks the browser itself. */
export function watchPosition(onFix: (fix: Fix) => void, onUnavailable: () => void): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => onFix({ position: [coords.longitude, coords.latitude], accuracy_m: coords.accuracy }),
    // The other errors are a lost signal, and the watch goes on through them.
    (error) => error.code === error.PERMISSION_DENIED && onUnavailable(),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}
