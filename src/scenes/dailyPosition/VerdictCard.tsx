import type {ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {PopIn} from 'components/PopIn';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {AnswerReview} from 'domain/daily/answer';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';

interface Props {
  isCorrect: boolean;
  review: AnswerReview | null;
  streakCount: number;
}

export function VerdictCard({
  isCorrect,
  review,
  streakCount,
}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatDegrees} = useStrokeText();

  function formatMessage({
    verdict,
    playerShot,
    difference,
  }: AnswerReview): string {
    const {systemId} = playerShot.plan.aim;
    const value = difference ?? 0;
    return t(`daily.verdicts.${verdict}`, {
      system: t(`common.systems.${systemId}`),
      difference:
        systemId === 'ballFirst'
          ? formatDegrees(value, 1)
          : formatRailNumber(formatter, {value}),
    });
  }

  const correctTitle =
    review?.verdict === 'close' ? t('daily.closeEnough') : t('daily.correct');
  return (
    <Card variant="accent">
      <Row gap="sm">
        <PopIn>
          <Icon
            name={isCorrect ? 'check-circle' : 'close-circle'}
            size={40}
            color={isCorrect ? colors.success : colors.accentText}
          />
        </PopIn>
        <Stack gap="none" isFlexible>
          <Row justify="space-between" isWrapping>
            <Text variant="title" role="heading">
              {isCorrect ? correctTitle : t('daily.incorrect')}
            </Text>
            <Badge
              tone="gold"
              icon="fire"
              label={t('daily.streak.dayCount', {count: streakCount})}
            />
          </Row>
          {review && <Text tone="secondary">{formatMessage(review)}</Text>}
        </Stack>
      </Row>
    </Card>
  );
}
