import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Stack';
import {Text, TONE_COLORS} from 'components/Text';
import {colors, radii, spacing} from 'theme/tokens';

const BACKGROUND_COLORS = {
  primary: colors.track,
  accent: colors.accentTint,
  gold: colors.warningTint,
  warning: colors.warningTint,
  success: colors.successTint,
  info: colors.infoTint,
};

type BadgeTone = keyof typeof BACKGROUND_COLORS;

interface Props {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({label, tone = 'primary', icon}: Props): ReactElement {
  return (
    <Row
      gap="xxs"
      style={[styles.badge, {backgroundColor: BACKGROUND_COLORS[tone]}]}>
      {icon && <Icon name={icon} size={14} color={TONE_COLORS[tone]} />}
      <Text
        variant="caption"
        weight="extraBold"
        tone={tone}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: spacing.xxs - 1,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1},
});
