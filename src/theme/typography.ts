export type FontWeight = 'regular' | 'bold' | 'extraBold' | 'black';

/** The upper bound of the system font scale times the app's text size setting. */
export const MAX_TEXT_SCALE = 2;
/** The bound for text that is already large, and for the header and tab bar. */
export const LIMITED_TEXT_SCALE = 1.3;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  maxScale: number;
}

function createVariant(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  maxScale = MAX_TEXT_SCALE,
): TextVariantStyle {
  return {fontSize, lineHeight, weight, maxScale};
}

export const textVariants = {
  caption: createVariant(12, 17, 'regular'),
  body: createVariant(14, 20, 'regular'),
  label: createVariant(16, 22, 'bold'),
  title: createVariant(18, 25, 'extraBold'),
  heading: createVariant(28, 38, 'black', LIMITED_TEXT_SCALE),
  display: createVariant(44, 56, 'black', LIMITED_TEXT_SCALE),
};

export type TextVariant = keyof typeof textVariants;

const LATIN_FONTS: Record<FontWeight, string> = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
};

const HANGUL_FONTS: Record<FontWeight, string> = {
  regular: 'GothicA1-Regular',
  bold: 'GothicA1-Bold',
  extraBold: 'GothicA1-Bold',
  black: 'GothicA1-Black',
};

/** Returns a PostScript name. Nunito has no Hangul glyphs. */
export function getFontFamily(weight: FontWeight, language = 'en'): string {
  return (language === 'ko' ? HANGUL_FONTS : LATIN_FONTS)[weight];
}
