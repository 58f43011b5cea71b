import {memo, type ReactElement} from 'react';
import {Card} from 'components/Card';
import {ProgressBar} from 'components/ProgressBar';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {
  MIN_ACCURACY_ATTEMPT_COUNT,
  type StatisticsBySystem,
  type SystemStatistics,
} from 'domain/progress/accuracy';
import {NO_VALUE} from 'i18n/formatter';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useIsTextLarge} from 'theme/textScale';
import {styles} from './styles';

function AccuracyRow({system}: {system: SystemStatistics}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatPercent} = useFormatter();
  const {accuracy, attemptCount, madeCount, systemId} = system;
  const name = t(`common.systems.${systemId}`);
  const isTextLarge = useIsTextLarge();
  const percent = accuracy === null ? NO_VALUE : formatPercent(accuracy);
  const tally = t('history.madeCount', {
    madeCount: formatNumber(madeCount),
    attemptCount: formatNumber(attemptCount),
  });
  return (
    <Stack
      accessible
      role="group"
      aria-label={[
        name,
        accuracy === null ? t('progress.accuracy.tooFew') : percent,
        tally,
      ].join(', ')}
      gap="xxs">
      <Row>
        <Row
          isWrapping
          isFlexible
          gap="none"
          justify="space-between"
          style={isTextLarge ? styles.stackedLabels : styles.labels}>
          <Text weight="bold" style={styles.shrinkingText}>
            {name}
          </Text>
          {attemptCount > 0 && (
            <Text variant="caption" tone="secondary">
              {tally}
            </Text>
          )}
        </Row>
        <Text
          variant="label"
          weight="extraBold"
          align="right"
          style={styles.percent}>
          {percent}
        </Text>
      </Row>
      <ProgressBar accessibilityLabel={null} ratio={accuracy ?? 0} />
    </Stack>
  );
}

export const AccuracyCard = memo(function AccuracyCard({
  statistics,
}: {
  statistics: StatisticsBySystem;
}): ReactElement {
  const {t} = useTranslation();
  const systems = Object.values(statistics).sort(
    (first, second) => (second.accuracy ?? -1) - (first.accuracy ?? -1),
  );
  return (
    <Card title={t('progress.accuracy.title')}>
      {systems.map(system => (
        <AccuracyRow key={system.systemId} system={system} />
      ))}
      <Text variant="caption" tone="secondary">
        {t('progress.accuracy.hint', {min: MIN_ACCURACY_ATTEMPT_COUNT})}
      </Text>
    </Card>
  );
});
