import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Stack';
import {TAP_COUNT} from 'domain/camera/alignTaps';
import {CORNER_COUNT} from 'domain/camera/corners';
import {useTranslation} from 'i18n/useTranslation';
import {colors, DISABLED_OPACITY, radii, spacing} from 'theme/tokens';
import {getTapColor} from './tapColors';

const PIP_SIZE = 20;
const TAP_INDICES = Array.from({length: TAP_COUNT}, (_, index) => index);

/** Four squares for the corners and three circles for the balls. */
export function TapProgress({tapCount}: {tapCount: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('camera.progress')}
      aria-valuemin={0}
      aria-valuemax={TAP_COUNT}
      aria-valuenow={tapCount}
      isFlexible
      gap="none"
      justify="space-evenly">
      {TAP_INDICES.map(index => {
        const color = getTapColor(index);
        return (
          <View
            key={index}
            style={[
              styles.pip,
              index >= CORNER_COUNT && styles.ball,
              {borderColor: color},
              index < tapCount && {backgroundColor: color},
              index > tapCount && styles.pending,
            ]}>
            {index < tapCount && (
              <Icon name="check-bold" size={12} color={colors.textInverse} />
            )}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pip: {
    width: PIP_SIZE,
    height: PIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: spacing.xxs,
  },
  ball: {borderRadius: radii.pill},
  pending: {opacity: DISABLED_OPACITY},
});
