import type { Fix } from '@trace/domain/farms/plots/walk';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';
import { AppState } from 'react-native';

/** Why there are no fixes. An `approximate` position is a kilometre or more off, which maps nothing. */
export type GpsTrouble = 'refused' | 'approximate' | 'off';

const OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Google's prompt is for location by network, which a farm does without. Declining it would end the watch.
  mayShowUserSettingsDialog: false,
};

async function troubleOf(ask: typeof requestForegroundPermissionsAsync): Promise<GpsTrouble | undefined> {
  const { granted, android, ios } = await ask();
  if (!(await hasServicesEnabledAsync())) return 'off';
  if (!granted) return 'refused';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : undefined;
}

/**
 * Follows the position until the returned function is called. After trouble it looks again whenever the user comes
 * back to the app, as they do from the phone's settings.
 */
export function watchPosition(
  onFix: (fix: Fix) => void,
  onTrouble: (trouble: GpsTrouble | undefined) => void,
): () => void {
  async function start(
    ask: typeof requestForegroundPermissionsAsync,
  ): Promise<LocationSubscription | undefined> {
    try {
      const trouble = await troubleOf(ask);
      onTrouble(trouble);
      if (trouble) return undefined;
      return await watchPositionAsync(OPTIONS, ({ coords: { longitude, latitude, accuracy } }) =>
        // iOS marks a position that is not valid with a negative accuracy, and Android one that has none with 0.
        onFix({
          position: [longitude, latitude],
          accuracy_m: accuracy && accuracy > 0 ? accuracy : Infinity,
        }),
      );
    } catch {
      onTrouble('refused');
      return undefined;
    }
  }
  let watching = start(requestForegroundPermissionsAsync);
  // On a return to the app, the permission is only checked and not asked for. Android's question itself sends
  // the app to the background and back, so asking would loop.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active')
      watching = watching.then((watch) => watch ?? start(getForegroundPermissionsAsync));
  });
  return () => {
    returns.remove();
    void watching.then((watch) => watch?.remove());
  };
}
