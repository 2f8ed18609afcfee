import type {TextStyle} from 'react-native';

/** Each weight is its own family: Android does not select a loaded font by `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  regularItalic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  serif: 'Lora_400Regular',
  serifItalic: 'Lora_400Regular_Italic',
  hyperlegible: 'AtkinsonHyperlegible_400Regular',
  hyperlegibleItalic: 'AtkinsonHyperlegible_400Regular_Italic',
} as const;

export const TEXT_VARIANTS = {
  display: {
    fontFamily: FONTS.extrabold,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1,
  },
  title: {
    fontFamily: FONTS.extrabold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.7,
  },
  heading: {
    fontFamily: FONTS.extrabold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  subheading: {
    fontFamily: FONTS.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  bodyStrong: {
    fontFamily: FONTS.bold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20},
  bodySmall: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  footnote: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  scripture: {fontFamily: FONTS.serif, fontSize: 19, lineHeight: 31},
  prose: {fontFamily: FONTS.serif, fontSize: 16, lineHeight: 26},
  quote: {fontFamily: FONTS.serifItalic, fontSize: 18, lineHeight: 28},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text grows with the system setting up to this size, so body text doubles and titles still fit. */
export const MAX_SCALED_FONT_SIZE = 40;
