import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Stack';
import {countMade, type AttemptOutcome} from 'domain/drills/session';
import {LIMITS} from 'domain/records/limits';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';
import {styles} from './styles';

const ICON_SIZE = 16;

/** One circle for each of a drill's attempts. */
export function AttemptTrack({
  attempts,
}: {
  attempts: readonly AttemptOutcome[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      gap="xxs"
      justify="space-between"
      accessible
      role="img"
      aria-label={t('practice.drill.tally', {
        made: countMade(attempts),
        played: attempts.length,
      })}>
      {Array.from({length: LIMITS.drillAttemptCount}, (_, index) => {
        if (index >= attempts.length) {
          return (
            <View
              key={index}
              style={[
                styles.attempt,
                index === attempts.length && styles.currentAttempt,
              ]}
            />
          );
        }
        const isMade = attempts[index] === 'made';
        return (
          <View
            key={index}
            style={[
              styles.attempt,
              isMade ? styles.madeAttempt : styles.missedAttempt,
            ]}>
            <Icon
              name={isMade ? 'check' : 'close'}
              size={ICON_SIZE}
              color={isMade ? colors.success : colors.accentText}
            />
          </View>
        );
      })}
    </Row>
  );
}
