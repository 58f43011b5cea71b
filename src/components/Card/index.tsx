import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, radii, sizes, spacing} from 'theme/tokens';

interface CardStyleProps {
  variant?: 'plain' | 'accent' | 'warning';
}

export function Card({
  title,
  variant = 'plain',
  style,
  children,
  ...viewProps
}: ViewProps & CardStyleProps & {title?: string}): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, styles[variant], style]}>
      {title !== undefined && (
        <Text variant="label" weight="extraBold" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card that is one button. It must not contain other controls. */
export function TouchableCard({
  variant = 'plain',
  style,
  ...touchableProps
}: TouchableProps & CardStyleProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.card, styles[variant], style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: sizes.cardPadding,
    borderRadius: radii.card,
    borderWidth: sizes.cardBorder,
    backgroundColor: colors.card,
  },
  plain: {borderColor: colors.cardBorder},
  accent: {borderColor: colors.headerBorder},
  warning: {borderColor: colors.warning, backgroundColor: colors.warningTint},
});
