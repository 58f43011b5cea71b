import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {TipPicture} from 'components/StrokeTiles/TipPicture';
import {Text} from 'components/Text';
import {TouchSurface} from 'components/TouchSurface';
import {
  SETTING_STEP,
  snapTipPosition,
  TIP_OFFSET,
  type TipPosition,
} from 'domain/systems/strokeSetting';
import type {BallColor} from 'domain/table/ballColors';
import type {Point} from 'domain/table/coordinates';
import {VIEW_DIRECTIONS} from 'domain/table/tableView';
import {useChangeAnnouncement} from 'hooks/useAnnouncement';
import {useStrokeText} from 'i18n/useStrokeText';
import {useTranslation} from 'i18n/useTranslation';

const BALL_SIZE = 136;

interface Props {
  tip: TipPosition;
  color?: BallColor;
  onChange(tip: TipPosition): void;
}

/** Sets the tip by touching the cue ball, or in half tips with four buttons. */
export function TipPad({tip, color, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {listTipParts} = useStrokeText();
  const tipText = listTipParts(tip).join(', ');
  useChangeAnnouncement(tipText);

  function moveTipTo({x, y}: Point): void {
    const pointsPerTip = (BALL_SIZE / 2) * TIP_OFFSET;
    onChange(
      snapTipPosition({
        sideTips: (x - BALL_SIZE / 2) / pointsPerTip,
        verticalTips: (BALL_SIZE / 2 - y) / pointsPerTip,
      }),
    );
  }

  const [left, up, down, right] = VIEW_DIRECTIONS.map(({name, x, y}) => (
    <IconButton
      key={name}
      icon={`arrow-${name}-circle-outline`}
      accessibilityLabel={t(`shot.tip.move.${name}`)}
      onPress={() =>
        onChange(
          snapTipPosition({
            sideTips: tip.sideTips + x * SETTING_STEP,
            verticalTips: tip.verticalTips + y * SETTING_STEP,
          }),
        )
      }
    />
  ));

  return (
    <Stack gap="xs">
      <Row justify="space-between" isWrapping>
        <Text weight="bold" tone="secondary">
          {t('shot.tip.title')}
        </Text>
        <Text variant="label" style={styles.value}>
          {tipText}
        </Text>
      </Row>
      <Row justify="space-evenly">
        <View aria-hidden>
          <TipPicture tip={tip} color={color} size={BALL_SIZE} />
          <TouchSurface onTap={moveTipTo} onDrag={moveTipTo} />
        </View>
        <Stack gap="none" align="center">
          {up}
          <Row gap="xl">
            {left}
            {right}
          </Row>
          {down}
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({value: {flexShrink: 1}});
