import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {findReachableStar, type AttemptOutcome} from 'domain/drills/session';
import {MISS_TYPES} from 'domain/records/schemas';
import {useTranslation} from 'i18n/useTranslation';
import {AttemptTrack} from './AttemptTrack';
import {styles} from './styles';

/** The controls stay on screen, so their text must leave room for the diagram. */
const MAX_CONTROL_SCALE = 1.15;

interface Props {
  attempts: readonly AttemptOutcome[];
  onRecord(outcome: AttemptOutcome): void;
  onUndo(): void;
}

export function AttemptControls({
  attempts,
  onRecord,
  onUndo,
}: Props): ReactElement {
  const {t} = useTranslation();
  const target = findReachableStar(attempts);
  return (
    <Stack gap="xs" style={styles.controls}>
      <Row justify="space-between">
        <Text weight="extraBold" maxScale={MAX_CONTROL_SCALE}>
          {t('practice.drill.attempt', {number: attempts.length + 1})}
        </Text>
        <Text
          variant="caption"
          tone="secondary"
          align="right"
          maxScale={MAX_CONTROL_SCALE}
          style={styles.shrinking}>
          {attempts.length === 0
            ? t('common.missPrompt')
            : target &&
              t(`practice.drill.moreFor.${target.star}`, {
                missing: target.missingCount,
              })}
        </Text>
      </Row>
      <AttemptTrack attempts={attempts} />
      <Row gap="xxs" role="group" aria-label={t('common.missed')}>
        {MISS_TYPES.map(missType => (
          <Touchable
            key={missType}
            accessibilityLabel={`${t('common.missed')}, ${t(`common.missTypes.${missType}`)}`}
            onPress={() => onRecord(missType)}
            style={styles.missButton}>
            <Text weight="extraBold" maxScale={MAX_CONTROL_SCALE}>
              {t(`common.missTypes.${missType}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row>
        <IconButton
          variant="outlined"
          icon="undo"
          accessibilityLabel={t('common.undo')}
          isDisabled={attempts.length === 0}
          onPress={onUndo}
        />
        <Button
          isFlexible
          label={t('common.made')}
          onPress={() => onRecord('made')}
        />
      </Row>
    </Stack>
  );
}
