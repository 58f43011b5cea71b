import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {useFontProps} from 'theme/textScale';
import {colors} from 'theme/tokens';
import type {FontWeight, TextVariant} from 'theme/typography';

export const TONE_COLORS = {
  primary: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  accent: colors.accentText,
  gold: colors.gold,
  success: colors.success,
  warning: colors.warning,
  info: colors.info,
};

export type Tone = keyof typeof TONE_COLORS;

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Bounds the text scale where the layout cannot grow. */
  maxScale?: number;
}

const getToneStyle = weakMapMemoize(
  (tone: Tone, textAlign: Props['align']) =>
    StyleSheet.create({tone: {color: TONE_COLORS[tone], textAlign}}).tone,
);

export function Text({
  variant = 'body',
  weight,
  tone = 'primary',
  align,
  maxScale,
  style,
  ...textProps
}: Props): ReactElement {
  const font = useFontProps(variant, weight, maxScale);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      allowFontScaling={font.allowFontScaling}
      style={[font.style, getToneStyle(tone, align), style]}
    />
  );
}
