import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {DrillCard} from 'components/DrillCard';
import {ProgressBar} from 'components/ProgressBar';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {selectPlan} from 'data/drills/selectors';
import {setStartedPlan} from 'data/drills/slice';
import {useAppDispatch} from 'data/hooks';
import {useCurrentMinute} from 'hooks/useCurrentMinute';
import {useFocusedSelector} from 'hooks/useFocusedSelector';
import {usePracticeText} from 'i18n/usePracticeText';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';
import {styles} from './styles';

export function PlanSection(): ReactElement {
  const {t} = useTranslation();
  const {formatPlanReason} = usePracticeText();
  const dispatch = useAppDispatch();
  const now = useCurrentMinute();
  const {entries, isStarted} = useFocusedSelector(state =>
    selectPlan(state, now),
  );
  const doneCount = entries.filter(entry => entry.isDone).length;
  const progressText = t('practice.plan.progress', {
    done: doneCount,
    total: entries.length,
  });
  const isStarterPlan = entries.some(
    ({reason}) => reason.type === 'weeklyFocus',
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="label" weight="extraBold" role="heading">
            {t('practice.plan.title')}
          </Text>
          <Text weight="bold" tone="secondary">
            {progressText}
          </Text>
        </Row>
        <ProgressBar
          accessibilityLabel={progressText}
          ratio={doneCount / entries.length}
          color={colors.success}
        />
        <Text tone="secondary">
          {t(
            isStarterPlan ? 'practice.plan.starter' : 'practice.plan.personal',
          )}
        </Text>
      </Card>
      {entries.map(({drill, reason, isDone}) => (
        <DrillCard
          key={drill.id}
          drill={drill}
          description={formatPlanReason(reason)}
          isDone={isDone}
        />
      ))}
      {isStarted && (
        <Button
          variant="text"
          icon="refresh"
          label={t('practice.plan.rebuild')}
          onPress={() => dispatch(setStartedPlan(null))}
        />
      )}
    </ScrollView>
  );
}
