import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {colors, radii, spacing} from 'theme/tokens';
import {useIsWindowShort} from 'theme/windowSize';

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
  // The action must not need scrolling.
  const hasRoomForIcon = !useIsWindowShort();
  return (
    <Stack justify="center" style={styles.container}>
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
    maxWidth: 340,
    alignSelf: 'center',
    paddingVertical: spacing.md,
  },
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
