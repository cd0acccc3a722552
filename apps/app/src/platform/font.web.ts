import type { TextStyle } from 'react-native';

export const font = (weight: 400 | 500 | 600): TextStyle => ({
  fontFamily: '"IBM Plex Sans", system-ui, sans-serif',
  fontWeight: weight,
});
