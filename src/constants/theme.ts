import type { TextStyle } from 'react-native';

export type Gradient = readonly [string, string, ...string[]];

const LIGHT_COLORS = {
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceVariant: '#f1f5f9',
  /** Round header buttons and fields that lie directly on the background. */
  control: '#ffffff',
  outline: '#e2e8f0',
  text: '#0f172a',
  secondaryText: '#5b6b82',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryContainer: '#eef2ff',
  income: '#047857',
  error: '#be123c',
  onError: '#ffffff',
  warning: '#a14a08',
  /** FI progress; too light for text. */
  accent: '#f97316',
  orange: '#c2410c',
  blue: '#0369a1',
  lime: '#4d7c0f',
  violet: '#7c3aed',
  onGradient: '#ffffff',
  /** Controls and tracks that lie on a gradient. */
  gradientOverlay: 'rgba(255, 255, 255, 0.16)',
  gradientCircle: 'rgba(255, 255, 255, 0.08)',
  /** Text on an onGradient fill. */
  brand: '#312e81',
  switchOff: '#8794a8',
  switchOn: '#4f46e5',
  scrim: 'rgba(2, 6, 23, 0.6)',
  toast: '#1e293b',
  toastAction: '#c7d2fe',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0b1830',
  surface: '#152b4b',
  surfaceVariant: '#1c375d',
  control: '#1c375d',
  outline: '#2d4a6f',
  text: '#f8fafc',
  secondaryText: '#a3b2c7',
  primary: '#a5b4fc',
  onPrimary: '#1e1b4b',
  primaryContainer: '#262f6b',
  income: '#34d399',
  error: '#fda4af',
  onError: '#4c0519',
  warning: '#fbbf24',
  accent: '#fb923c',
  orange: '#fdba74',
  blue: '#7dd3fc',
  lime: '#bef264',
  violet: '#c4b5fd',
  gradientCircle: 'rgba(139, 122, 255, 0.2)',
  switchOff: '#5f7799',
  switchOn: '#7c83ff',
  toast: '#334155',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** The hex alpha that turns a color into the tint behind its icon. */
  tintAlpha: string;
  gradients: Record<'background' | 'summary' | 'button' | 'brand' | 'flame', Gradient>;
  shadows: Record<'card' | 'cardEdge' | 'raised' | 'floating', string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tintAlpha: '1c',
  gradients: {
    background: ['#f8fafc', '#f8fafc'],
    summary: ['#0369a1', '#4f46e5'],
    button: ['#4f46e5', '#7c3aed'],
    brand: ['#1e1b4b', '#3730a3', '#4f46e5'],
    flame: ['#fcd34d', '#f97316'],
  },
  shadows: {
    card: '0 1px 4px rgba(15, 23, 42, 0.08)',
    cardEdge: '0 2px 2px rgba(15, 23, 42, 0.05)',
    raised: '0 8px 20px rgba(15, 23, 42, 0.14)',
    floating: '0 8px 20px rgba(79, 70, 229, 0.4)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tintAlpha: '26',
  gradients: {
    ...LIGHT_THEME.gradients,
    background: ['#0f213d', '#0b1830'],
    summary: ['#1e3a64', '#2b2a72'],
  },
  shadows: { ...LIGHT_THEME.shadows, card: '0 0 0 transparent' },
};

export function getTint(theme: Theme, color: ColorName): string {
  // The light theme's warning is a brown, whose own tint would look gray.
  return theme.colors[color === 'warning' ? 'accent' : color] + theme.tintAlpha;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { small: 12, control: 16, card: 20, summary: 24, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
export const ANIMATION_DURATION_MS = 220;

export const TYPOGRAPHY = {
  amount: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, letterSpacing: -1 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 24, letterSpacing: -0.5 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 20, letterSpacing: -0.3 },
  subheading: { fontFamily: 'Inter_700Bold', fontSize: 16 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16 },
  row: { fontFamily: 'Inter_600SemiBold', fontSize: 15 },
  figure: { fontFamily: 'Inter_700Bold', fontSize: 15, fontVariant: ['tabular-nums'] },
  label: { fontFamily: 'Inter_500Medium', fontSize: 15 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: 'Inter_600SemiBold', fontSize: 11 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
