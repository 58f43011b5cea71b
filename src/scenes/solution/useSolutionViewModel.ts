import {
  selectEditorBallColors,
  selectEditorView,
  selectSolveRequest,
} from 'data/editor/selectors';
import {NO_CONSTRAINTS, swapBallOrder, updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {listSolutions} from 'domain/solver/listSolutions';
import {findKissAlternative} from 'domain/solver/ranking';
import type {
  KissWarning,
  Solution,
  SolveRequest,
  SolveResult,
} from 'domain/solver/types';
import type {BallColors} from 'domain/table/ballColors';
import type {TableView} from 'domain/table/tableView';
import {useSolve} from 'hooks/useSolve';
import type {StackSceneProps} from 'navigation/routes';
import {useIsTextLarge} from 'theme/textScale';
import {useIsWindowShort} from 'theme/windowSize';

export interface SolutionViewModel {
  request: SolveRequest;
  ballColors: BallColors;
  view: TableView;
  /** Null while the solver is running. */
  result: SolveResult | null;
  /** The displayed solution: provisional until `result` exists. */
  solution: Solution | null;
  kissWarning: KissWarning | null;
  /** The scoring routes other than the displayed one. */
  otherSolutions: Solution[];
  hasConstraint: boolean;
  showSolution(solution: Solution): void;
  swapBalls(): void;
  clearConstraints(): void;
}

function findKissWarning(
  result: SolveResult,
  solution: Solution,
): KissWarning | null {
  if (solution.shot?.kiss) {
    return {solution, alternative: findKissAlternative(result, solution)};
  }
  const {kissWarning, selected} = result;
  return solution === selected || solution === kissWarning?.alternative
    ? kissWarning
    : null;
}

export function useSolutionViewModel({
  navigation,
  route,
}: StackSceneProps<'Solution'>): SolutionViewModel {
  const dispatch = useAppDispatch();
  const request = useAppSelector(selectSolveRequest);
  const {firstRoute, result} = useSolve(request);
  const solutions = result ? listSolutions(result) : [];
  const solution = result
    ? (solutions[route.params?.solutionIndex ?? -1] ?? result.selected)
    : firstRoute;
  const resetSelection = (): void =>
    navigation.setParams({solutionIndex: undefined});
  const view = useAppSelector(selectEditorView);
  const isWindowShort = useIsWindowShort();
  const isTextLarge = useIsTextLarge();

  return {
    request,
    ballColors: useAppSelector(selectEditorBallColors),
    // Below a headline in large text, a short window has no room for a vertical table.
    view: isWindowShort && isTextLarge ? {...view, isVertical: false} : view,
    result,
    solution,
    kissWarning: result && solution && findKissWarning(result, solution),
    otherSolutions: solutions
      .filter(
        other =>
          other.status === 'scores' &&
          other !== solution &&
          other !== result?.swappedSolution,
      )
      .sort(
        (first, second) => second.successProbability - first.successProbability,
      ),
    hasConstraint: Boolean(
      request.spin ?? request.speedLevel ?? request.thicknessEighths,
    ),
    showSolution: other =>
      navigation.setParams({solutionIndex: solutions.indexOf(other)}),
    swapBalls() {
      resetSelection();
      dispatch(swapBallOrder());
      dispatch(updateSetup({systemId: null}));
    },
    clearConstraints() {
      resetSelection();
      dispatch(updateSetup(NO_CONSTRAINTS));
    },
  };
}
