import { Platform } from 'react-native';

export const colors = {
  page: '#F2F2F7',
  glow: '#F3B07A',
  card: '#FFFFFF',
  field: '#F3F1EC',
  hover: '#FFF8F1',
  ink: '#1C1917',
  heading: '#4E3629',
  secondary: '#655E59',
  accent: '#EA7600',
  /** The accent is too light to read as text in sunlight. */
  accentText: '#A34A08',
  accentWash: 'rgba(234, 118, 0, 0.12)',
  action: '#524646',
  onAction: '#FFFFFF',
  onActionWash: 'rgba(255, 255, 255, 0.18)',
  good: '#047857',
  goodWash: '#ECFDF5',
  warning: '#B45309',
  warningWash: '#FFFBEB',
  error: '#BE123C',
  errorWash: '#FFF1F2',
  border: '#E7E5E4',
  hairline: 'rgba(60, 60, 67, 0.12)',
  scrim: 'rgba(28, 25, 23, 0.45)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The colours of an icon, a text and their ground, for each meaning. */
export const tones = {
  accent: { icon: colors.accent, text: colors.accentText, wash: colors.accentWash },
  good: { icon: colors.good, text: colors.good, wash: colors.goodWash },
  warning: { icon: colors.warning, text: colors.warning, wash: colors.warningWash },
  error: { icon: colors.error, text: colors.error, wash: colors.errorWash },
  neutral: { icon: colors.secondary, text: colors.secondary, wash: colors.field },
} as const;

export type Tone = keyof typeof tones;

/** A #RRGGBB colour at 12%, as the ground of an icon or a letter in that colour. */
export const washOf = (color: string): string => `${color}1F`;

export const radii = { headline: 22, card: 16, sheet: 24, well: 12, pill: 999 } as const;

export const space = {
  gutter: Platform.OS === 'ios' ? 22 : 18,
  cards: 10,
  sections: 20,
  inset: 14,
} as const;

export const sizes = {
  touch: 44,
  field: 52,
  button: 56,
  tabBar: 62,
  tabBarInset: 16,
  photo: 104,
  form: 420,
  column: 720,
  dashboard: 1120,
  listPane: 416,
  /** The window width from which the drawer is permanent and split views show both panes. */
  wideLayout: 1000,
} as const;

export const shadows = {
  floating: '0 8px 20px rgba(28, 25, 23, 0.2)',
  dock: '0 4px 18px rgba(28, 25, 23, 0.12)',
  /** Extends a hovered row's background horizontally without changing its layout. */
  hover: `-8px 0 0 ${colors.hover}, 8px 0 0 ${colors.hover}`,
  selected: `inset 0 0 0 2px ${colors.accent}`,
} as const;
