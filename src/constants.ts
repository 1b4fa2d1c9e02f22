import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export const typeScale = {
  display: 36,
  title: 30,
  headline: 24,
  subhead: 20,
  body: 16,
  small: 14,
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;

export const touchTarget = 44;

export const columnWidth = 560;

export const fonts = {
  heading: 'Signika_600SemiBold',
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
} as const;

const light = {
  ground: '#FFFFFF',
  surface: '#F1F5F5',
  line: '#DAE2E2',
  outline: '#7C8B8C',
  accentFill: '#1C4B4F',
  onAccent: '#FFFFFF',
  text: '#111111',
  muted: '#526061',
  mutedTint: '#E6ECEC',
  accent: '#1C4B4F',
  accentTint: '#DEECEC',
  good: '#17613A',
  goodTint: '#E0F2E7',
  warning: '#744A00',
  warningTint: '#FFF1D3',
  danger: '#A9231B',
  dangerTint: '#FCE9E7',
};

export type Palette = typeof light;

/** A text colour that has a matching tint to stand on. */
export type Tone = 'muted' | 'accent' | 'good' | 'warning' | 'danger';

export const palettes: Record<'light' | 'dark', Palette> = {
  light,
  dark: {
    ground: '#111111',
    surface: '#1D2323',
    line: '#2C3535',
    outline: '#6F7E7F',
    accentFill: '#2F8084',
    onAccent: '#FFFFFF',
    text: '#FFFFFF',
    muted: '#A7B3B3',
    mutedTint: '#283030',
    accent: '#74C7CB',
    accentTint: '#173234',
    good: '#7AD6A0',
    goodTint: '#15301F',
    warning: '#F2C462',
    warningTint: '#352A10',
    danger: '#FF9F96',
    dangerTint: '#3B1B18',
  },
};

export const isDevVariant =
  process.env.EXPO_PUBLIC_APP_VARIANT === 'development';
