export const colors = {
  background: '#000000',
  bar: '#050505',
  card: '#0E0E10',
  raised: '#15161B',
  track: '#2A2B31',
  backdrop: 'rgba(0,0,0,0.72)',
  transparent: 'transparent',

  /** For fills only: its contrast is too low for text. */
  accentFill: '#C91D24',
  accentFillDark: '#9E141A',
  accentText: '#FF5B57',
  accentTint: '#2E0E11',

  text: '#FFFFFF',
  textSecondary: '#9B9B9B',
  textInverse: '#000000',

  gold: '#F1BE4C',
  silver: '#C9CED6',
  bronze: '#CD8B4E',
  success: '#3DDC84',
  successTint: '#12291E',
  warning: '#FFBE2F',
  warningTint: '#2A220D',
  info: '#A9D6FF',
  infoTint: '#162434',

  cardBorder: 'rgba(255,255,255,0.08)',
  controlBorder: 'rgba(255,255,255,0.14)',
  fieldBorder: '#66676D',
  headerBorder: 'rgba(255,52,52,0.28)',
  headerGlow: 'rgba(255,30,30,0.18)',
  pressedOverlay: 'rgba(255,255,255,0.14)',
  redBallPath: '#FF9C99',
  ballShadow: 'rgba(0,0,0,0.35)',
  ballHighlight: 'rgba(255,255,255,0.6)',
} as const;

export const ballColors = {
  white: '#F7F7F4',
  yellow: '#F7CB2D',
  red: '#E5322D',
} as const;

export const spacing = {xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32} as const;

export const radii = {control: 14, card: 18, header: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  icon: 24,
  smallIcon: 18,
  cardPadding: 14,
  cardBorder: 1,
  maxContentWidth: 720,
} as const;

export const DISABLED_OPACITY = 0.4;

export interface DiagramPalette {
  clothCentre: string;
  clothEdge: string;
  cushion: string;
  frame: string;
  grid: string;
  diamond: string;
  /** Multiplies the width of every path. */
  lineWeight: number;
}

export const diagramPalettes: Record<
  'standard' | 'highContrast',
  DiagramPalette
> = {
  standard: {
    clothCentre: '#1F74C9',
    clothEdge: '#134E92',
    cushion: '#0D3B72',
    frame: '#1C1D22',
    grid: 'rgba(255,255,255,0.11)',
    diamond: '#DADDE3',
    lineWeight: 1,
  },
  highContrast: {
    clothCentre: '#000000',
    clothEdge: '#000000',
    cushion: '#7C8089',
    frame: '#1C1D22',
    grid: 'rgba(255,255,255,0.32)',
    diamond: '#FFFFFF',
    lineWeight: 1.5,
  },
};
