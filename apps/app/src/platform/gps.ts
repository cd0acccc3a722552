import type { Fix } from '@trace/domain/farms/plots/walk';
import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

/** Follows the position until the returned function is called. `onUnavailable` is for a refusal, or location that is off. */
export function watchPosition(onFix: (fix: Fix) => void, onUnavailable: () => void): () => void {
  const watching = requestForegroundPermissionsAsync()
    .then(async ({ granted }) =>
      granted
        ? watchPositionAsync(
            { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
            ({ coords }) =>
              onFix({
                position: [coords.longitude, coords.latitude],
                accuracy_m: coords.accuracy ?? Infinity,
              }),
          )
        : onUnavailable(),
    )
    .catch(onUnavailable);
  return () => void watching.then((subscription) => subscription?.remove());
}
