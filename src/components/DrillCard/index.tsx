import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from 'components/Icon';
import {ShotCard, type ShotCardProps} from 'components/ShotCard';
import {Row} from 'components/Stack';
import {StarIcon} from 'components/StarIcon';
import {Text} from 'components/Text';
import {selectDrillSummaries} from 'data/drills/selectors';
import {selectDrillAttempts} from 'data/drills/slice';
import {useAppSelector} from 'data/hooks';
import {getStar} from 'domain/drills/stars';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {colors} from 'theme/tokens';

interface Props extends Pick<
  ShotCardProps,
  'drill' | 'caption' | 'description'
> {
  /** Marks a completed item of the plan. */
  isDone?: boolean;
}

/** A drill with its best result or its unfinished attempts. Opens the drill. */
export function DrillCard({
  drill,
  caption,
  description,
  isDone,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const bestCount = useAppSelector(
    state => selectDrillSummaries(state).get(drill.id)?.bestMadeCount,
  );
  const attemptCount = useAppSelector(
    state => selectDrillAttempts(state, drill.id).length,
  );
  const star = getStar(bestCount ?? 0);
  const bestText =
    bestCount === undefined ? null : t('practice.best', {made: bestCount});
  const progressText =
    attemptCount > 0 ? t('practice.inProgress', {played: attemptCount}) : null;
  const levelText = t(`practice.levels.${drill.level}`);
  return (
    <ShotCard
      drill={drill}
      caption={
        caption ?? `${t(`common.systems.${drill.systemId}`)} · ${levelText}`
      }
      title={t(`drills.${drill.id}.name`)}
      description={description}
      statusText={[
        t(`practice.stars.${star}`),
        bestText,
        progressText,
        isDone && t('common.done'),
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        isDone ? <Icon name="check-circle" color={colors.success} /> : undefined
      }
      onPress={() => navigation.navigate('Drill', {drillId: drill.id})}>
      {(bestText || progressText || !description) && (
        <Row gap="xxs">
          <StarIcon star={star} size={18} />
          <Text
            variant="caption"
            weight="bold"
            tone={progressText ? 'gold' : bestText ? 'primary' : 'secondary'}
            style={styles.status}>
            {progressText ?? bestText ?? t('practice.notPlayed')}
          </Text>
        </Row>
      )}
    </ShotCard>
  );
}

const styles = StyleSheet.create({status: {flexShrink: 1}});
