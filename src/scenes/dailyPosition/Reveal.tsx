import {useMemo, useState, type ReactElement} from 'react';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Deferred} from 'components/Deferred';
import {ListRow} from 'components/ListRow';
import {PlayableShot} from 'components/PlayableShot';
import {Screen} from 'components/Screen';
import {Row, Stack} from 'components/Stack';
import {StreakCard} from 'components/StreakCard';
import {StrokeTiles} from 'components/StrokeTiles';
import {Text} from 'components/Text';
import {selectStreak} from 'data/daily/selectors';
import {useAppSelector} from 'data/hooks';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {reviewEntry} from 'domain/daily/answer';
import {createPuzzlePlan, type Puzzle} from 'domain/daily/puzzle';
import {getUtcDate} from 'domain/daily/utcDate';
import type {DailyEntry} from 'domain/records/schemas';
import {playStandardPlan} from 'domain/solver/refitPlan';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import type {Aim} from 'domain/systems/types';
import {useCountdownText} from 'i18n/useCountdownText';
import {usePracticeText} from 'i18n/usePracticeText';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {ClockNotice} from './ClockNotice';
import {VerdictCard} from './VerdictCard';

interface Props {
  puzzle: Puzzle;
  entry: DailyEntry;
  now: Date;
}

/** Returns one answer for each system that scores, preferring `nearestAnswer`. */
function listSystemAnswers({answers}: Puzzle, nearestAnswer: Aim): Aim[] {
  return SYSTEM_IDS.flatMap(
    id =>
      [nearestAnswer, ...answers].find(({systemId}) => systemId === id) ?? [],
  );
}

export function Reveal({puzzle, entry, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDerivation, formatShotAim} = usePracticeText();
  const navigation = useAppNavigation();
  const today = getUtcDate(now);
  const streak = useAppSelector(state => selectStreak(state, today));
  const countdownText = useCountdownText(entry.date, now);
  const review = useMemo(() => reviewEntry(puzzle, entry), [puzzle, entry]);
  const nearestAnswer = review?.answer ?? puzzle.answers[0];
  const systemAnswers = listSystemAnswers(puzzle, nearestAnswer);
  const [answer, setAnswer] = useState(nearestAnswer);
  const solution = useMemo(
    () => playStandardPlan(puzzle.balls, createPuzzlePlan(puzzle, answer)),
    [puzzle, answer],
  );
  const {shot, systemId, reading, markers} = solution;
  const systemName = t(`common.systems.${systemId}`);
  return (
    <Screen title={t('daily.title')} leading="back">
      {entry.date > today && (
        <ClockNotice entryDate={entry.date} today={today} />
      )}
      <VerdictCard
        isCorrect={entry.correct}
        review={review}
        streakCount={streak.current}
      />
      {review && (
        <PlayableShot
          balls={puzzle.balls}
          shot={review.playerShot}
          title={t('daily.yourShot', {
            system: t(`common.systems.${entry.systemId}`),
          })}
          description={formatShotAim(review.playerShot)}
        />
      )}
      <PlayableShot
        balls={puzzle.balls}
        shot={shot}
        markers={reading?.isInRange ? markers : []}
        title={t('daily.solution', {system: systemName})}
        description={formatDerivation(solution, shot)}
      />
      <StrokeTiles shot={shot} table={STANDARD_TABLE} />
      <Deferred>
        <Card>
          {systemAnswers.length > 1 && (
            <Stack gap="xs">
              <Text weight="bold" tone="secondary">
                {t('daily.scoringSystems')}
              </Text>
              <Row
                isWrapping
                role="radiogroup"
                aria-label={t('daily.scoringSystems')}>
                {systemAnswers.map(aim => (
                  <Chip
                    key={aim.systemId}
                    label={t(`common.systems.${aim.systemId}`)}
                    isSelected={aim.systemId === systemId}
                    onPress={() => setAnswer(aim)}
                  />
                ))}
              </Row>
            </Stack>
          )}
          <ListRow
            icon="school-outline"
            title={t('practice.lesson')}
            description={systemName}
            onPress={() => navigation.navigate('SystemDetail', {systemId})}
          />
        </Card>
        <StreakCard
          streak={streak}
          note={t('daily.streak.rules', {best: streak.best})}
        />
        <Text tone="secondary" align="center">
          {countdownText}
        </Text>
      </Deferred>
    </Screen>
  );
}
