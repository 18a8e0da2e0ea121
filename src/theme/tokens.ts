export const colour = {
  canvas: '#FFF9F5',
  card: '#FFFFFF',
  white: '#FFFFFF',
  ink: '#1C1917',
  softInk: '#57534E',
  outline: '#78716C',
  hairline: '#E7E5E4',
  accent: '#4F46E5',
  accentTint: '#EEF2FF',
  good: '#047857',
  goodTint: '#ECFDF5',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  quietTint: '#F5F5F4',
  flame: '#EA580C',
  gold: '#FBBF24',
  deepGold: '#B45309',
  /** Behind an emoji, dark enough for a white one and light enough for a black one. */
  slate: '#7C8AA5',
  edge: 'rgba(28, 25, 23, 0.1)',
  scrim: 'rgba(28, 25, 23, 0.5)',
} as const;

/** Text and ground that are used together. */
export const tones = {
  quiet: { text: colour.softInk, ground: colour.quietTint },
  accent: { text: colour.accent, ground: colour.accentTint },
  good: { text: colour.good, ground: colour.goodTint },
  caution: { text: colour.caution, ground: colour.cautionTint },
  danger: { text: colour.danger, ground: colour.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, md: 16, lg: 24, full: 999 } as const;

export const size = {
  control: 48,
  childControl: 72,
  column: 720,
  wideColumn: 1040,
  /** A device whose shorter side is at least this is a tablet. */
  tablet: 600,
  short: 700,
  low: 560,
} as const;

export const raised = {
  backgroundColor: colour.card,
  // Android 7 and 8 draw no shadow.
  borderWidth: 1,
  borderColor: colour.edge,
  boxShadow: '0 4px 12px rgba(99, 102, 241, 0.12)',
} as const;

export const font = { medium: 'Inter_500Medium', bold: 'Inter_700Bold' } as const;

export const textStyles = {
  giant: { fontFamily: font.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: font.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  largeBold: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: font.medium, fontSize: 18, lineHeight: 24 },
  bold: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.medium, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
  emoji: { fontSize: 32, lineHeight: 42 },
  giantEmoji: { fontSize: 72, lineHeight: 92 },
} as const;
