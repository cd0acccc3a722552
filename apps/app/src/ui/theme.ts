import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsDark } from '~/platform/dark-mode';

export type Tone = 'good' | 'info' | 'warn' | 'bad' | 'neutral';

const light = {
  ground: '#F6F3EC',
  surface: '#FFFEFB',
  sunken: '#EFEBE0',
  ink: '#1F2420',
  muted: '#5F625A',
  line: '#E2DDD0',
  border: '#8E8C80',
  primary: '#14533C',
  onPrimary: '#FFFEFB',
  primarySoft: '#E3EEE5',
  forest: '#10362A',
  forestRaised: '#1D4A3A',
  onForest: '#F6F3EC',
  onForestMuted: '#B0C7BA',
  gold: '#E2B04A',
  scrim: 'rgba(16, 24, 19, 0.5)',
  good: '#17603F',
  goodSoft: '#E0EFE2',
  info: '#1F5678',
  infoSoft: '#E0ECF2',
  warn: '#7A4E05',
  warnSoft: '#F9ECCB',
  warnMark: '#B9800F',
  bad: '#A02C1C',
  badSoft: '#F9E3DC',
  neutral: '#54574F',
  neutralSoft: '#ECE8DD',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#131612',
  surface: '#1C201B',
  sunken: '#262B24',
  ink: '#EDEAE0',
  muted: '#A7A99E',
  line: '#31362F',
  border: '#6D7368',
  primary: '#7FCBA4',
  onPrimary: '#0B2419',
  primarySoft: '#1F3529',
  forest: '#0D231B',
  forestRaised: '#1A3B2E',
  onForest: '#F6F3EC',
  onForestMuted: '#A5BDB0',
  gold: '#E2B04A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  good: '#8FD6AE',
  goodSoft: '#1C3527',
  info: '#96C6E4',
  infoSoft: '#1B2E3A',
  warn: '#EBC470',
  warnSoft: '#3A2F14',
  warnMark: '#EBC470',
  bad: '#F2A090',
  badSoft: '#41211B',
  neutral: '#BCBEB3',
  neutralSoft: '#2C302A',
};

/** Labels are printed, and scanners want dark on light, whatever the theme. */
export const PAPER = { ground: '#FFFFFF', ink: '#111111' };

export const radius = { control: 8, card: 10, sheet: 16, round: 999 };

export const useColors = (): Colors => (useIsDark() ? dark : light);

/** A colour for a bar or a slice. The brown that `warn` needs as text is hard to tell from red. */
export const markOf = (colors: Colors, name: ColorName): string =>
  colors[name === 'warn' ? 'warnMark' : name];

/** A hook for styles that depend on the theme. Each sheet is built once. */
export function makeStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)) as Styles);
    return sheets.get(colors) as Styles;
  };
}

export interface Layout {
  /** Too narrow for several buttons beside a title. */
  isPhone: boolean;
  /** There is a sidebar, and most likely a pointer. */
  isWide: boolean;
  /** A list has room for its detail beside it. */
  hasPanes: boolean;
  controlHeight: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return {
    isPhone: width < 720,
    isWide: width >= 900,
    hasPanes: width >= 1200,
    controlHeight: width >= 1200 ? 40 : 48,
  };
}
