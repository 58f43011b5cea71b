import {memo, useState, type ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ProgressBar} from 'components/ProgressBar';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {GoalProgress} from 'domain/progress/goals';
import {formatGoalValue} from 'i18n/formatGoalValue';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {colors} from 'theme/tokens';
import {styles} from './styles';

const INITIAL_ENDED_COUNT = 2;
const ENDED_PAGE_SIZE = 10;

const STATUS_STYLES = {
  active: {tone: 'gold', icon: 'flag', color: colors.gold},
  met: {tone: 'success', icon: 'check-circle', color: colors.success},
  expired: {
    tone: 'primary',
    icon: 'timer-sand-complete',
    color: colors.textSecondary,
  },
} as const;

function GoalRow({
  goal,
  status,
  value,
  ratio,
  metDate,
}: GoalProgress): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const {tone, icon, color} = STATUS_STYLES[status];
  const target = formatGoalValue(formatter, goal.metric, goal.target);
  const title =
    goal.metric === 'systemAccuracy' && goal.systemId
      ? t('progress.goals.accuracyTitle', {
          system: t(`common.systems.${goal.systemId}`),
          target,
        })
      : t('games.averageValue', {average: target});
  const statusLabel = t(`progress.goals.statuses.${status}`);
  const details = t(`progress.goals.details.${status}`, {
    value: formatGoalValue(formatter, goal.metric, value),
    date: formatter.formatDate(metDate ?? goal.deadline),
  });
  return (
    <Touchable
      accessibilityLabel={[title, statusLabel, details].join(', ')}
      onPress={() => navigation.navigate('GoalForm', {goalId: goal.id})}
      style={styles.goalRow}>
      <Row isWrapping gap="xxs" justify="space-between">
        <Text variant="label" style={styles.shrinkingText}>
          {title}
        </Text>
        <Badge label={statusLabel} tone={tone} icon={icon} />
      </Row>
      <ProgressBar accessibilityLabel={null} ratio={ratio} color={color} />
      <Text variant="caption" tone="secondary">
        {details}
      </Text>
    </Touchable>
  );
}

export const GoalsCard = memo(function GoalsCard({
  goals,
}: {
  goals: GoalProgress[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [endedCount, setEndedCount] = useState(INITIAL_ENDED_COUNT);
  const activeCount = goals.filter(goal => goal.status === 'active').length;
  const shownGoals = goals.slice(0, activeCount + endedCount);
  return (
    <Card title={t('progress.goals.title')}>
      {activeCount === 0 && (
        <>
          <Text tone="secondary">{t('progress.goals.empty')}</Text>
          <Button
            variant="secondary"
            icon="flag-plus-outline"
            label={t('progress.goals.add')}
            onPress={() => navigation.navigate('GoalForm')}
          />
        </>
      )}
      {goals.length > 0 && (
        <Stack gap="none">
          {shownGoals.map(progress => (
            <GoalRow key={progress.goal.id} {...progress} />
          ))}
          {shownGoals.length < goals.length && (
            <Button
              isCompact
              variant="text"
              label={t('progress.goals.showMore')}
              onPress={() => setEndedCount(endedCount + ENDED_PAGE_SIZE)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
});
