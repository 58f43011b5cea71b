import {weakMapMemoize} from '@reduxjs/toolkit';
import {createContext, useContext} from 'react';
import {StyleSheet, type TextStyle} from 'react-native';
import {useFormatter} from 'i18n/useFormatter';
import {
  getFontFamily,
  LIMITED_TEXT_SCALE,
  MAX_TEXT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from './typography';
import {useIsTablet} from './windowSize';

/** The system font scale times the app's text size setting. */
export const TextScaleContext = createContext(1);

export function useTextScale(): number {
  return Math.min(MAX_TEXT_SCALE, useContext(TextScaleContext));
}

/** Returns true when rows should stack or drop their decoration to fit the text. A tablet's rows never need to. */
export function useIsTextLarge(): boolean {
  const isTablet = useIsTablet();
  return useTextScale() > LIMITED_TEXT_SCALE && !isTablet;
}

interface FontProps {
  style: Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>>;
  /** `style` is already scaled: Android ignores `maxFontSizeMultiplier` for line heights. */
  allowFontScaling: false;
}

// Every text on a screen calls this, and a stable style is not processed again.
const getFontStyle = weakMapMemoize(
  (variant: TextVariant, fontFamily: string, scale: number) =>
    StyleSheet.create({
      font: {
        fontFamily,
        fontSize: textVariants[variant].fontSize * scale,
        lineHeight: textVariants[variant].lineHeight * scale,
      },
    }).font,
);

/** Returns the font props of a text variant in the current language and size. */
export function useFontProps(
  variant: TextVariant,
  weight: FontWeight = textVariants[variant].weight,
  maxScale: number = textVariants[variant].maxScale,
): FontProps {
  const {language} = useFormatter();
  const scale = Math.min(maxScale, useContext(TextScaleContext));
  return {
    style: getFontStyle(variant, getFontFamily(weight, language), scale),
    allowFontScaling: false,
  };
}
