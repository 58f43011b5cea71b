import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {CHEVRON, Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useIsTextLarge} from 'theme/textScale';
import {colors, radii, sizes, spacing} from 'theme/tokens';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'accessibilityLabel'
> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Defaults to a chevron. It must not be a control of its own. */
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  valueText?: string;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  trailing = CHEVRON,
  valueText,
  isDestructive,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={[title, valueText, description]
        .filter(Boolean)
        .join(', ')}
      style={[styles.row, style]}>
      {icon && !isTextLarge && (
        <Icon
          name={icon}
          color={isDestructive ? colors.accentText : colors.textSecondary}
        />
      )}
      <Stack gap="none" isFlexible>
        <Text variant="label" tone={isDestructive ? 'accent' : 'primary'}>
          {title}
        </Text>
        {description ? <Text tone="secondary">{description}</Text> : null}
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // The press highlight extends past the text on both sides.
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
});
