import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTextScale} from 'theme/textScale';
import {colors, radii, spacing} from 'theme/tokens';
import {useIsTablet, useIsWindowShort} from 'theme/windowSize';

/** In points at normal text size. */
const MAX_WIDTH = 340;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  const maxWidth = MAX_WIDTH * useTextScale();
  const isTablet = useIsTablet();
  // The action must not need scrolling.
  const hasRoomForIcon = !useIsWindowShort();
  return (
    <Stack
      justify="center"
      style={[
        styles.container,
        {maxWidth},
        isTablet && styles.tabletContainer,
      ]}>
      {hasRoomForIcon && (
        <View style={styles.iconRing}>
          <Icon name={icon} size={40} color={colors.accentText} />
        </View>
      )}
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      <Stack gap="xs" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingVertical: spacing.md,
  },
  tabletContainer: {paddingVertical: 4 * spacing.xl},
  iconRing: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.accentTint,
  },
  actions: {paddingTop: spacing.xs},
});
