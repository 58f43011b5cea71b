import type {ValidationErrors} from 'final-form';
import {useState} from 'react';
import type {Deletion} from 'components/FormScreen';
import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {clearLiveGame, selectLiveGame} from 'data/liveGame/slice';
import {selectEntityById} from 'data/records/selectors';
import {deleteRecord, saveRecord} from 'data/records/thunks';
import {getAverage, getHighRunRange} from 'domain/progress/average';
import {LIMITS} from 'domain/records/limits';
import {isWithinRange} from 'domain/table/numbers';
import {useToday} from 'hooks/useToday';
import {parseDecimal} from 'i18n/parseDecimal';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import {useAppNavigation, type StackParams} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {
  convertGameToValues,
  convertLiveGameToValues,
  convertValuesToGame,
  INNINGS_RULE,
  POINTS_RULE,
  type GameValues,
} from './gameValues';

export interface GameFormViewModel {
  initialValues: GameValues;
  maxDate: string;
  deletion: Deletion | undefined;
  /** Returns null until points and innings are valid. */
  getGameAverage(values: GameValues): number | null;
  validateGame(values: GameValues): ValidationErrors;
  saveGame(values: GameValues): void;
}

export function useGameFormViewModel({
  gameId,
  isLiveGame,
}: StackParams['GameForm'] = {}): GameFormViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {validateNumber, validateText} = useValidators();
  const today = useToday();
  const liveGame = useAppSelector(selectLiveGame);
  const storedGame = useAppSelector(state =>
    gameId ? selectEntityById(state, 'game', gameId) : undefined,
  );
  // A sync during the edit must not reset the fields.
  const [game] = useState(storedGame);
  const [initialValues] = useState((): GameValues => {
    if (isLiveGame && liveGame) {
      return convertLiveGameToValues(liveGame);
    }
    return game ? convertGameToValues(game) : {date: today, linkedDrillIds: []};
  });
  // A game logged in an earlier time zone can be dated tomorrow.
  const maxDate = initialValues.date > today ? initialValues.date : today;

  function parseScore({
    points = '',
    innings = '',
  }: GameValues): [points: number, innings: number] | null {
    const error =
      validateNumber(points, POINTS_RULE) ??
      validateNumber(innings, INNINGS_RULE);
    return error ? null : [parseDecimal(points)!, parseDecimal(innings)!];
  }

  function validateHighRun(values: GameValues): string | undefined {
    const score = parseScore(values);
    const highRun = parseDecimal(values.highRun ?? '');
    const range = score && getHighRunRange(...score);
    return range && highRun !== null && !isWithinRange(highRun, range)
      ? t('games.form.highRunRange', {min: range.min, max: range.max})
      : validateNumber(values.highRun, {...POINTS_RULE, isOptional: true});
  }

  return {
    initialValues,
    maxDate,
    deletion: game && {
      label: t('games.form.delete'),
      title: t('games.form.deleteTitle'),
      message: t('games.form.deleteMessage'),
      onConfirm() {
        dispatch(deleteRecord('game', game.id));
        navigation.pop();
        showToast('success', t('games.form.deleted'));
      },
    },
    getGameAverage(values) {
      const score = parseScore(values);
      return score && getAverage(...score);
    },
    validateGame: values => ({
      date: values.date > maxDate ? t('games.form.futureDate') : undefined,
      opponent: validateText(values.opponent, {
        maxLength: LIMITS.maxNameLength,
      }),
      points: validateNumber(values.points, POINTS_RULE),
      innings: validateNumber(values.innings, INNINGS_RULE),
      highRun: validateHighRun(values),
      opponentPoints: validateNumber(values.opponentPoints, {
        ...POINTS_RULE,
        isOptional: true,
      }),
    }),
    saveGame(values) {
      const createdAt = game?.createdAt ?? clock.getNow().toISOString();
      const data = convertValuesToGame(values, createdAt);
      dispatch(saveRecord('game', {...data, id: game?.id}));
      if (isLiveGame) {
        dispatch(clearLiveGame());
        navigation.popTo('Tabs', {screen: 'History'});
      } else {
        navigation.pop();
      }
      showToast('success', t('games.form.saved'));
    },
  };
}
