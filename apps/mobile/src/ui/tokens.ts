export const LIGHT_COLORS = {
  background: '#F0F3F0',
  surface: '#FFFFFF',
  divider: '#DFE5E0',
  outline: '#86938B',
  text: '#14201A',
  muted: '#526058',
  mutedSoft: '#E6EBE7',
  accent: '#17694A',
  accentSoft: '#DFF0E6',
  onAccent: '#FFFFFF',
  chartFill: '#9CCFB3',
  hero: '#14573F',
  heroSoft: '#0E4331',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5E3D3',
  debt: '#A8430A',
  debtSoft: '#FDEEE0',
  danger: '#B3261E',
  dangerSoft: '#FCE9E7',
  scrim: 'rgba(10, 20, 15, 0.5)',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0F1512',
  surface: '#1A221E',
  divider: '#2C3731',
  outline: '#6F7E75',
  text: '#EDF2EE',
  muted: '#A5B3AA',
  mutedSoft: '#28322D',
  accent: '#6FD0A0',
  accentSoft: '#1D382B',
  onAccent: '#0B2117',
  chartFill: '#35614B',
  hero: '#17402F',
  heroSoft: '#102E22',
  onHero: '#FFFFFF',
  onHeroMuted: '#B5D6C4',
  debt: '#FFB07A',
  debtSoft: '#3B2717',
  danger: '#FF9C94',
  dangerSoft: '#40211E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** The colours that have a matching `…Soft` background. */
export type Tone = 'accent' | 'debt' | 'danger' | 'muted';

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 6, md: 12, lg: 16, full: 999 } as const;
export const TOUCH_SIZE = 48;
export const WIDE_BREAKPOINT = 900;
export const MAX_CONTENT_WIDTH = 760;
export const LARGE_TYPE_SCALE = 1.2;
/** The system's text size multiplies the app's own large type, so it needs a cap. */
export const MAX_SYSTEM_FONT_SCALE = 1.3;

export const TYPE_SCALE = {
  display: { fontSize: 38, fontWeight: '700' },
  figure: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 19, fontWeight: '700' },
  strong: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17, fontWeight: '400' },
  detail: { fontSize: 15, fontWeight: '400' },
  tag: { fontSize: 13, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
