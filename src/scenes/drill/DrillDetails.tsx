import {memo, useMemo, type ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Deferred} from 'components/Deferred';
import {ListRow} from 'components/ListRow';
import {PlayableShot} from 'components/PlayableShot';
import {Row, Stack} from 'components/Stack';
import {StarIcon} from 'components/StarIcon';
import {StrokeTiles} from 'components/StrokeTiles';
import {StrokeSummary} from 'components/StrokeTiles/StrokeSummary';
import {Text} from 'components/Text';
import {selectDrillSummaries} from 'data/drills/selectors';
import {selectActiveProfile, selectActiveTable} from 'data/editor/selectors';
import {useAppSelector} from 'data/hooks';
import type {Drill} from 'domain/drills/catalogue';
import {findNextThreshold} from 'domain/drills/stars';
import {refitPlan} from 'domain/solver/refitPlan';
import {useFocusedSelector} from 'hooks/useFocusedSelector';
import {usePracticeText} from 'i18n/usePracticeText';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useIsWindowShort} from 'theme/windowSize';
import {SetupCard} from './SetupCard';
import {styles} from './styles';

function CoachingCard({drill}: {drill: Drill}): ReactElement {
  const {t} = useTranslation();
  const bestCount = useAppSelector(
    state => selectDrillSummaries(state).get(drill.id)?.bestMadeCount,
  );
  const target = findNextThreshold(bestCount ?? 0);
  return (
    <Card>
      <Row>
        <StarIcon star={target?.star ?? 'gold'} />
        <Text weight="extraBold" style={styles.shrinking}>
          {target
            ? t(`practice.drill.targets.${target.star}`, {
                made: target.madeCount,
              })
            : t('practice.drill.targets.perfect')}
        </Text>
      </Row>
      <Text>{t(`drills.${drill.id}.tip`)}</Text>
      <Row gap="xxs" isWrapping>
        <Badge label={t(`practice.drill.trains.${drill.missType}`)} />
        {bestCount !== undefined && (
          <Badge label={t('practice.best', {made: bestCount})} />
        )}
      </Row>
    </Card>
  );
}

/** The shot on the chosen table, and how to set it up and play it. */
export const DrillDetails = memo(function DrillDetails({
  drill,
}: {
  drill: Drill;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDerivation} = usePracticeText();
  const {formatChance} = useSystemText();
  const navigation = useAppNavigation();
  const table = useFocusedSelector(selectActiveTable);
  const profileName = useAppSelector(state => selectActiveProfile(state)?.name);
  const isWindowShort = useIsWindowShort();
  const {balls, plan, systemId} = drill;
  const solution = useMemo(
    () => refitPlan(balls, table, plan),
    [balls, table, plan],
  );
  const {shot} = solution;
  const isScoring = shot?.outcome === 'point';
  const systemName = t(`common.systems.${systemId}`);
  return (
    <>
      {shot && (
        <>
          <PlayableShot
            balls={balls}
            shot={shot}
            markers={solution.markers}
            title={`${systemName} · ${t(`practice.levels.${drill.level}`)}`}
            description={formatDerivation(solution, shot)}
          />
          {!isScoring && (
            <Card variant="warning">
              <Text>{t('practice.drill.noPointOnTable')}</Text>
            </Card>
          )}
          {isWindowShort && <StrokeSummary setting={shot.plan.setting} />}
          <StrokeTiles shot={shot} table={table} />
        </>
      )}
      <CoachingCard drill={drill} />
      <Deferred>
        <SetupCard balls={balls} />
        <Card>
          <Stack gap="xxs">
            <ListRow
              icon="tune-variant"
              title={profileName ?? t('shot.standardTable')}
              description={
                isScoring
                  ? t('practice.drill.chance', {
                      chance: formatChance(solution.successProbability),
                    })
                  : undefined
              }
              onPress={() => navigation.navigate('TableProfiles')}
            />
            <ListRow
              icon="school-outline"
              title={t('practice.lesson')}
              description={systemName}
              onPress={() => navigation.navigate('SystemDetail', {systemId})}
            />
          </Stack>
        </Card>
      </Deferred>
    </>
  );
});
