import {DarkTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './tokens';
import {getFontFamily} from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: {
      fontFamily: getFontFamily('regular'),
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accentText,
    onPrimary: colors.textInverse,
    background: colors.background,
    surface: colors.card,
    surfaceVariant: colors.track,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.fieldBorder,
    outlineVariant: colors.cardBorder,
    error: colors.warning,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.background,
    card: colors.bar,
    text: colors.text,
    border: colors.cardBorder,
  },
};
