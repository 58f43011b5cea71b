import type {ReactElement} from 'react';
import {Badge} from 'components/Badge';
import type {Solution} from 'domain/solver/types';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';

/** From this success probability, a shot is shown as a good chance. */
export const GOOD_PROBABILITY = 0.475;

/** Returns a solution's make chance, or the reason that it has none. */
export function useStatusText(): (solution: Solution) => string {
  const {t} = useTranslation();
  const {formatChance} = useSystemText();
  return ({status, successProbability}) =>
    status === 'scores'
      ? formatChance(successProbability)
      : t(`solution.statuses.${status}`);
}

export function StatusBadge({solution}: {solution: Solution}): ReactElement {
  const formatStatus = useStatusText();
  const isGood =
    solution.status === 'scores' &&
    solution.successProbability >= GOOD_PROBABILITY;
  const tone =
    solution.status === 'kiss' ? 'warning' : isGood ? 'success' : 'primary';
  return <Badge label={formatStatus(solution)} tone={tone} />;
}
