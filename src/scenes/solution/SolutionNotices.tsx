import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import type {KissWarning} from 'domain/solver/types';
import {areBallsTouching} from 'domain/table/placement';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {Notice} from './Notice';
import type {SolutionViewModel} from './useSolutionViewModel';

interface Props {
  viewModel: SolutionViewModel;
}

function KissNotice({
  viewModel,
  warning,
}: Props & {warning: KissWarning}): ReactElement {
  const {t} = useTranslation();
  const {formatChance, formatRouteName} = useSystemText();
  const {solution: kissSolution, alternative} = warning;
  const isKissShown = kissSolution === viewModel.solution;
  const railNumber = kissSolution.shot?.kiss?.railCount ?? 0;
  const subject = isKissShown ? 'shown' : 'natural';
  return (
    <Notice
      isWarning
      icon="alert-outline"
      title={
        railNumber === 0
          ? t(`solution.kiss.${subject}BeforeRail`)
          : t(`solution.kiss.${subject}AfterRail`, {railNumber})
      }
      message={
        alternative
          ? t('solution.kiss.alternative', {
              name: formatRouteName(alternative),
              chance: formatChance(alternative.successProbability),
            })
          : t('solution.kiss.noAlternative')
      }>
      {!isKissShown && (
        <Button
          isCompact
          variant="secondary"
          label={t('solution.kiss.showKiss')}
          onPress={() => viewModel.showSolution(kissSolution)}
        />
      )}
      {alternative && alternative !== viewModel.solution && (
        <Button
          isCompact
          label={t('solution.kiss.showClean')}
          onPress={() => viewModel.showSolution(alternative)}
        />
      )}
    </Notice>
  );
}

function NoPointNotice({viewModel}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatRange} = useSystemText();
  const {solution, otherSolutions, hasConstraint} = viewModel;
  if (solution?.status !== 'noPoint' && solution?.status !== 'outOfRange') {
    return null;
  }
  const bestSolution = otherSolutions.at(0);
  const {systemId, status} = solution;

  function getTitle(): string {
    if (status === 'outOfRange') {
      return t('solution.statuses.outOfRange');
    }
    return t(`solution.noPoint.${bestSolution ? 'title' : 'noRouteTitle'}`);
  }

  function getReason(): string {
    const [cueBall, firstBall] = viewModel.request.balls;
    if (status === 'outOfRange') {
      return t('solution.noPoint.outOfRange', {range: formatRange(systemId)});
    }
    if (areBallsTouching(cueBall, firstBall)) {
      return t('solution.noPoint.frozen');
    }
    if (hasConstraint) {
      return t('solution.noPoint.constrained');
    }
    return t(`solution.noPoint.${bestSolution ? 'otherSystem' : 'noRoute'}`);
  }

  return (
    <Notice
      isWarning
      icon="alert-outline"
      title={getTitle()}
      message={getReason()}>
      {bestSolution && (
        <Button
          isCompact
          label={t('solution.noPoint.showBest')}
          onPress={() => viewModel.showSolution(bestSolution)}
        />
      )}
      {hasConstraint && (
        <Button
          isCompact
          variant="secondary"
          label={t('solution.noPoint.clearConstraints')}
          onPress={viewModel.clearConstraints}
        />
      )}
    </Notice>
  );
}

function SwapNotice({viewModel}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatChance} = useSystemText();
  const swappedSolution = viewModel.result?.swappedSolution;
  if (!swappedSolution || swappedSolution === viewModel.solution) {
    return null;
  }
  return (
    <Notice
      icon="swap-horizontal"
      title={t('solution.swap.title', {
        color: t(`shot.colors.${viewModel.ballColors[2]}`),
      })}
      message={t('solution.swap.message', {
        chance: formatChance(swappedSolution.successProbability),
      })}>
      <Button
        isCompact
        variant="secondary"
        label={t('solution.swap.action')}
        onPress={viewModel.swapBalls}
      />
    </Notice>
  );
}

/** What the player must know before playing: a miss, a kiss, or a better ball order. */
export function SolutionNotices({viewModel}: Props): ReactElement {
  return (
    <>
      <NoPointNotice viewModel={viewModel} />
      {viewModel.kissWarning && (
        <KissNotice viewModel={viewModel} warning={viewModel.kissWarning} />
      )}
      <SwapNotice viewModel={viewModel} />
    </>
  );
}
