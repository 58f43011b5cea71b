import {useState} from 'react';
import {showToast} from 'components/Toast';
import {selectEditorBalls, selectEditorView} from 'data/editor/selectors';
import {placeBalls} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  getDistance,
  type BallIndex,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {DIAMOND_SPACING} from 'domain/table/dimensions';
import {resolveDrop} from 'domain/table/dropBall';
import {replaceBall} from 'domain/table/placement';
import {
  convertFromView,
  convertToView,
  type TableView,
} from 'domain/table/tableView';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';

const NUDGE_DISTANCE = 0.02 * DIAMOND_SPACING;

export interface BallPlacement {
  balls: BallLayout;
  view: TableView;
  selectedIndex: BallIndex;
  selectBall(ballIndex: BallIndex): void;
  /** Moves a ball, or reports why it cannot go there. Returns whether it moved. */
  dropBall(ballIndex: BallIndex, point: Point): boolean;
  /** Moves the selected ball and selects the next one. */
  placeSelectedBall(point: Point): void;
  /** `direction` is a unit vector of the view. */
  nudgeSelectedBall(direction: Point): void;
}

export function useBallPlacement(): BallPlacement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const balls = useAppSelector(selectEditorBalls);
  const view = useAppSelector(selectEditorView);
  const [selectedIndex, selectBall] = useState<BallIndex>(0);

  function dropBall(ballIndex: BallIndex, point: Point): boolean {
    const drop = resolveDrop(balls, ballIndex, point);
    if (drop.problem !== null) {
      haptics.trigger('warning');
      showToast('error', t(`solve.blocked.${drop.problem}`));
      return false;
    }
    if (getDistance(drop.point, balls[ballIndex]) > 0) {
      haptics.trigger('selection');
      dispatch(placeBalls(replaceBall(balls, ballIndex, drop.point)));
    }
    return true;
  }

  return {
    balls,
    view,
    selectedIndex,
    selectBall,
    dropBall,
    placeSelectedBall(point) {
      if (dropBall(selectedIndex, point)) {
        selectBall(((selectedIndex + 1) % balls.length) as BallIndex);
      }
    },
    nudgeSelectedBall(direction) {
      const {x, y} = convertToView(balls[selectedIndex], view);
      const viewPoint = {
        x: x + direction.x * NUDGE_DISTANCE,
        y: y + direction.y * NUDGE_DISTANCE,
      };
      dropBall(selectedIndex, convertFromView(viewPoint, view));
    },
  };
}
