import {memo, type ReactElement} from 'react';
import {Card} from 'components/Card';
import {ProgressBar} from 'components/ProgressBar';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {PracticeComparison} from 'domain/progress/average';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';

const GROUP_COLORS = {linked: colors.info, unlinked: colors.textSecondary};
const GROUPS = ['linked', 'unlinked'] as const;

export const PracticeComparisonCard = memo(function PracticeComparisonCard({
  comparison,
}: {
  comparison: PracticeComparison;
}): ReactElement {
  const {t} = useTranslation();
  const {formatAverage} = useFormatter();
  const maxAverage = Math.max(
    ...GROUPS.map(group => comparison[group].average ?? 0),
  );
  return (
    <Card title={t('progress.practice.title')}>
      {GROUPS.map(group => {
        const {average, gameCount} = comparison[group];
        const label = t(`progress.practice.${group}`);
        const countText = t('games.gameCount', {count: gameCount});
        return (
          <Stack
            key={group}
            accessible
            role="group"
            aria-label={[label, formatAverage(average), countText].join(', ')}
            gap="xxs">
            <Row>
              <Stack gap="none" isFlexible>
                <Text weight="bold">{label}</Text>
                <Text variant="caption" tone="secondary">
                  {countText}
                </Text>
              </Stack>
              <Text variant="title" weight="black">
                {formatAverage(average)}
              </Text>
            </Row>
            <ProgressBar
              accessibilityLabel={null}
              ratio={average ? average / maxAverage : 0}
              color={GROUP_COLORS[group]}
            />
          </Stack>
        );
      })}
      {comparison.linked.gameCount === 0 && (
        <Text tone="secondary">{t('progress.practice.hint')}</Text>
      )}
    </Card>
  );
});
