import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, sizes} from 'theme/tokens';
import {styles} from './styles';

interface Props {
  label: string;
  value: string;
  onPress(): void;
}

/** Its text does not scale, so that the table keeps its height. The sheet that it opens does. */
export function PickerButton({label, value, onPress}: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${label}, ${value}`}
      onPress={onPress}
      style={styles.picker}>
      <Stack gap="none" isFlexible>
        <Text variant="caption" tone="secondary" maxScale={1} numberOfLines={1}>
          {label}
        </Text>
        <Text weight="extraBold" maxScale={1} numberOfLines={1}>
          {value}
        </Text>
      </Stack>
      <Icon
        name="chevron-down"
        size={sizes.smallIcon}
        color={colors.textSecondary}
      />
    </Touchable>
  );
}
