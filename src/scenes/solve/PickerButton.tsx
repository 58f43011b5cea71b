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

const MAX_TEXT_SCALE = 1.1;

export function PickerButton({label, value, onPress}: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${label}, ${value}`}
      onPress={onPress}
      style={styles.picker}>
      <Stack gap="none" isFlexible>
        <Text
          variant="caption"
          tone="secondary"
          maxScale={MAX_TEXT_SCALE}
          numberOfLines={1}>
          {label}
        </Text>
        <Text weight="extraBold" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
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
