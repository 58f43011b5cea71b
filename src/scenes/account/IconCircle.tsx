import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {colors, radii} from 'theme/tokens';

interface Props {
  icon: IconName;
  size?: number;
}

export function IconCircle({icon, size = 44}: Props): ReactElement {
  return (
    <View style={[styles.circle, {width: size, height: size}]}>
      <Icon name={icon} size={size * 0.55} color={colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
});
