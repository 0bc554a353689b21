export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

const { regular, semibold, mono } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: semibold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  monoLarge: { fontFamily: mono, fontSize: 24, lineHeight: 30 },
  mono: { fontFamily: mono, fontSize: 16, lineHeight: 20 },
  monoSmall: { fontFamily: mono, fontSize: 12, lineHeight: 16, letterSpacing: -0.6 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
