import {useEffect, useState, type ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {DrillCard} from 'components/DrillCard';
import {PopIn} from 'components/PopIn';
import {Screen} from 'components/Screen';
import {Row, Stack} from 'components/Stack';
import {StarIcon} from 'components/StarIcon';
import {Text} from 'components/Text';
import {selectPlan} from 'data/drills/selectors';
import type {FinishedDrill} from 'data/drills/thunks';
import {useAppSelector} from 'data/hooks';
import {findNextInSet, type Drill} from 'domain/drills/catalogue';
import {countMade, listMisses} from 'domain/drills/session';
import {findNextThreshold, getStar} from 'domain/drills/stars';
import {MISS_TYPES} from 'domain/records/schemas';
import {useCurrentMinute} from 'hooks/useCurrentMinute';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {AttemptTrack} from './AttemptTrack';
import {styles} from './styles';

/** The footer replaces the attempt buttons, and must not take the second tap of a double tap. */
const FOOTER_DELAY_MS = 500;

interface Props {
  drill: Drill;
  result: FinishedDrill;
  onRepeat(): void;
  onUndo(): void;
}

function ScoreCard({result}: Pick<Props, 'result'>): ReactElement {
  const {t} = useTranslation();
  const {attempts, previousBestCount} = result;
  const madeCount = countMade(attempts);
  const star = getStar(madeCount);
  const bestCount = Math.max(madeCount, previousBestCount ?? 0);
  const isNewBest = previousBestCount !== null && madeCount > previousBestCount;
  const target = findNextThreshold(bestCount);
  const misses = listMisses(attempts);
  return (
    <Card variant="accent">
      <Stack gap="xxs" align="center">
        <PopIn style={styles.starRing}>
          <StarIcon star={star} size={64} />
        </PopIn>
        <Text variant="display">{`${madeCount}/${attempts.length}`}</Text>
        <Text variant="title" role="heading" align="center">
          {t(`practice.stars.${star}`)}
        </Text>
        <Text
          tone={isNewBest ? 'success' : 'secondary'}
          weight="bold"
          align="center">
          {t(isNewBest ? 'practice.result.newBest' : 'practice.result.best', {
            made: bestCount,
          })}
        </Text>
        {target && (
          <Text tone="secondary" align="center">
            {t(`practice.drill.targets.${target.star}`, {
              made: target.madeCount,
            })}
          </Text>
        )}
      </Stack>
      <AttemptTrack attempts={attempts} />
      <Row gap="xxs" justify="center" isWrapping>
        {MISS_TYPES.filter(missType => misses.includes(missType)).map(
          missType => (
            <Badge
              key={missType}
              tone="accent"
              label={`${t(`common.missTypes.${missType}`)} × ${misses.filter(miss => miss === missType).length}`}
            />
          ),
        )}
      </Row>
    </Card>
  );
}

/** Continues the plan after one of its drills, and otherwise the drill's set. */
function NextDrill({
  drill,
  result,
}: Pick<Props, 'drill' | 'result'>): ReactElement | null {
  const {t} = useTranslation();
  const now = useCurrentMinute();
  const {entries} = useAppSelector(state => selectPlan(state, now));
  const nextInSet = findNextInSet(drill);
  const isInPlan =
    result.isPlanFinished || entries.some(entry => entry.drill === drill);
  if (nextInSet && !isInPlan) {
    return (
      <DrillCard drill={nextInSet} caption={t('practice.result.nextInSet')} />
    );
  }
  const nextEntry = entries.find(
    entry => !entry.isDone && entry.drill !== drill,
  );
  return nextEntry ? (
    <DrillCard
      drill={nextEntry.drill}
      caption={t(
        result.isPlanFinished
          ? 'practice.result.planFinished'
          : 'home.nextInPlan',
      )}
    />
  ) : null;
}

export function DrillResult({
  drill,
  result,
  onRepeat,
  onUndo,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isFooterEnabled, setIsFooterEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsFooterEnabled(true), FOOTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function returnToList(): void {
    const {routes, index} = navigation.getState();
    if (routes[index - 1].name === 'Tabs') {
      navigation.popTo('Tabs', {screen: 'Practice'});
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(`drills.${drill.id}.name`)}
      leading="close"
      footer={
        <Row align="stretch">
          <Button
            isFlexible
            variant="secondary"
            label={t('practice.result.repeat')}
            isDisabled={!isFooterEnabled}
            onPress={onRepeat}
          />
          <Button
            isFlexible
            label={t('practice.result.backToList')}
            isDisabled={!isFooterEnabled}
            onPress={returnToList}
          />
        </Row>
      }>
      <ScoreCard result={result} />
      <NextDrill drill={drill} result={result} />
      <Button
        variant="text"
        icon="undo"
        label={t('practice.result.undo')}
        isDisabled={!isFooterEnabled}
        onPress={onUndo}
      />
    </Screen>
  );
}
