import { useSyncExternalStore } from 'react';
import { Appearance, Dimensions, Platform, StyleSheet } from 'react-native';

export const lightColors = {
  background: '#f7f7f9',
  surface: '#ffffff',
  line: '#e6e7ec',
  fieldLine: '#cfd2dc',
  outline: '#7f8495',
  text: '#191b23',
  muted: '#626776',
  accent: '#4450d8',
  onAccent: '#ffffff',
  good: '#17774a',
  warning: '#925a00',
  bad: '#c0312b',
  mutedSoft: '#ecedf2',
  accentSoft: '#edeefe',
  goodSoft: '#e1f5e9',
  warningSoft: '#fdf0d3',
  badSoft: '#fde9e7',
  hover: '#191b230a',
  pressed: '#191b2314',
  scrim: '#11121866',
  shadow: '#191b2329',
  goals: ['#4450d8', '#0e8f83', '#b8409a', '#c96412', '#1d7fc4', '#8250d6', '#5c8a1b', '#d2465f'],
  avatars: ['#ffe0c4', '#d3ecfb', '#e2dcfc', '#d4f2dd', '#fbd9e8', '#f7edbb', '#cdf0ee', '#dfe3ee'],
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#111218',
  surface: '#1a1c24',
  line: '#2a2d39',
  fieldLine: '#3f4354',
  outline: '#7c8296',
  text: '#eceef4',
  muted: '#a0a5b5',
  accent: '#9aa3ff',
  onAccent: '#111218',
  good: '#5fd39a',
  warning: '#f0b54d',
  bad: '#ff8a80',
  mutedSoft: '#282b37',
  accentSoft: '#262a4a',
  goodSoft: '#17352a',
  warningSoft: '#392d15',
  badSoft: '#3f2223',
  hover: '#eceef40d',
  pressed: '#eceef41a',
  scrim: '#000000a6',
  shadow: '#00000073',
  goals: ['#9aa3ff', '#45cdbd', '#ea86d0', '#f5a25d', '#66b8f2', '#bb9af7', '#a3cf62', '#f7899c'],
  avatars: ['#5c3d22', '#22485f', '#403872', '#245038', '#602c45', '#534a1a', '#1c504d', '#3a4054'],
};

export const radius = { card: 14, control: 9, round: 999 };

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typeScale;

/** A colour with a meaning. Each has a soft tint to stand on: `colors.goodSoft`. */
export type Tone = 'muted' | 'accent' | 'good' | 'warning' | 'bad';
export type TextTone = Tone | 'text' | 'onAccent';

export type Theme = {
  colors: Colors;
  isDark: boolean;
  isWide: boolean;
  /** The colour behind a screen's content. */
  ground: string;
  /** From the screen's edge to a card. */
  gutter: number;
  /** From the screen's edge to text that is not in a card. */
  textGutter: number;
  /** The least height and width of a control. */
  target: number;
};

const WIDE_FROM = 900;

export const useTheme = (): Theme => useSyncExternalStore(subscribe, () => currentTheme);

export const useIsWide = (): boolean => useTheme().isWide;

export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();

  // biome-ignore lint/correctness/noComponentHookFactories: it is called once for each module, never in a render.
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(describe(theme));
    sheets.set(theme, sheet);

    return sheet;
  };
}

export function avatarColor({ colors: { avatars: palette } }: Theme, id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;

  return palette[hash % palette.length] ?? lightColors.accent;
}

// All components share one subscription: useWindowDimensions would render each of them on every resize.
const listeners = new Set<() => void>();
let currentTheme = readTheme();

Appearance.addChangeListener(refreshTheme);
Dimensions.addEventListener('change', refreshTheme);

function subscribe(listener: () => void) {
  listeners.add(listener);

  return () => listeners.delete(listener);
}

function refreshTheme() {
  const theme = readTheme();
  if (theme.isDark === currentTheme.isDark && theme.isWide === currentTheme.isWide) return;

  currentTheme = theme;
  for (const listener of listeners) listener();
}

function readTheme(): Theme {
  const isDark = Appearance.getColorScheme() === 'dark';
  const isWide = Dimensions.get('window').width >= WIDE_FROM;
  const colors = isDark ? darkColors : lightColors;

  return {
    colors,
    isDark,
    isWide,
    ground: isWide ? colors.surface : colors.background,
    gutter: isWide ? 28 : 14,
    textGutter: isWide ? 28 : 20,
    target: isWide && Platform.OS === 'web' ? 36 : 44,
  };
}
