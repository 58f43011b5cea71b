import {addMonths} from 'date-fns/addMonths';
import type {ValidationErrors} from 'final-form';
import {useState} from 'react';
import type {Deletion} from 'components/FormScreen';
import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectAverage, selectSystemStatistics} from 'data/progress/selectors';
import {selectEntityById} from 'data/records/selectors';
import {deleteRecord, saveRecord} from 'data/records/thunks';
import {isTargetReached} from 'domain/progress/goals';
import {getCalendarDate} from 'domain/records/calendarDate';
import type {Goal} from 'domain/records/schemas';
import {useToday} from 'hooks/useToday';
import {formatGoalValue} from 'i18n/formatGoalValue';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import {useAppNavigation} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {
  convertValuesToGoal,
  formatTargetText,
  getTargetText,
  TARGET_RULES,
  type GoalValues,
} from './goalValues';

const DEFAULT_DURATION_MONTHS = 3;

interface GoalFormViewModel {
  initialValues: GoalValues;
  today: string;
  deletion: Deletion | undefined;
  getCurrentValue(values: GoalValues): number | null;
  validateGoal(values: GoalValues): ValidationErrors;
  saveGoal(values: GoalValues): void;
}

export function useGoalFormViewModel(goalId?: string): GoalFormViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const formatter = useFormatter();
  const {validateNumber} = useValidators();
  const today = useToday();
  const average = useAppSelector(selectAverage);
  const statistics = useAppSelector(selectSystemStatistics);
  const storedGoal = useAppSelector(state =>
    goalId ? selectEntityById(state, 'goal', goalId) : undefined,
  );
  // A sync during the edit must not reset the fields.
  const [goal] = useState(storedGoal);
  const [initialValues] = useState((): GoalValues => ({
    metric: goal?.metric ?? 'average',
    systemId: goal?.systemId ?? 'corner5',
    targets: goal && {
      [goal.metric]: formatTargetText(formatter, goal.metric, goal.target),
    },
    deadline:
      goal?.deadline ??
      getCalendarDate(addMonths(clock.getNow(), DEFAULT_DURATION_MONTHS)),
  }));

  function getCurrentValue({metric, systemId}: GoalValues): number | null {
    return metric === 'average' ? average : statistics[systemId].accuracy;
  }

  /** A different metric or system makes it a new goal, measured from now. */
  function findContinuedGoal({metric, systemId}: GoalValues): Goal | undefined {
    const isSameMetric =
      goal?.metric === metric &&
      (metric === 'average' || goal.systemId === systemId);
    return isSameMetric ? goal : undefined;
  }

  function validateTarget(values: GoalValues): string | undefined {
    const rule = TARGET_RULES[values.metric];
    const error = validateNumber(getTargetText(values), rule);
    if (error || findContinuedGoal(values)) {
      return error;
    }
    const value = getCurrentValue(values);
    return isTargetReached(convertValuesToGoal(values), value)
      ? t('progress.goalForm.alreadyReached', {
          value: formatGoalValue(formatter, values.metric, value),
        })
      : undefined;
  }

  return {
    initialValues,
    today,
    deletion: goal && {
      label: t('progress.goalForm.delete'),
      title: t('progress.goalForm.deleteTitle'),
      message: t('progress.goalForm.deleteMessage'),
      onConfirm() {
        dispatch(deleteRecord('goal', goal.id));
        navigation.pop();
        showToast('success', t('progress.goalForm.deleted'));
      },
    },
    getCurrentValue,
    validateGoal: values => ({
      targets: {[values.metric]: validateTarget(values)},
      deadline:
        values.deadline < today &&
        values.deadline !== findContinuedGoal(values)?.deadline
          ? t('progress.goalForm.pastDeadline')
          : undefined,
    }),
    saveGoal(values) {
      const createdAt =
        findContinuedGoal(values)?.createdAt ?? clock.getNow().toISOString();
      dispatch(
        saveRecord('goal', {
          ...convertValuesToGoal(values),
          createdAt,
          id: goal?.id,
        }),
      );
      navigation.pop();
      showToast('success', t('progress.goalForm.saved'));
    },
  };
}
