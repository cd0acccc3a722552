import { Platform } from 'react-native';

/** The make and system of this device, for someone who helps its user from afar. */
export const describeHandset = (): string =>
  Platform.OS === 'android'
    ? `${Platform.constants.Brand} ${Platform.constants.Model}, Android ${Platform.constants.Release}`
    : `iOS ${Platform.Version}`;
