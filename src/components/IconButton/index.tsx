import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, radii, sizes} from 'theme/tokens';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** `outlined` matches the height of a Button beside it. */
  variant?: 'plain' | 'outlined';
  color?: string;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, styles[variant], style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  plain: {borderRadius: radii.pill},
  outlined: {
    minWidth: sizes.button,
    minHeight: sizes.button,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
});
