import type {SystemId} from 'domain/systems/systemIds';
import type {BallLayout} from 'domain/table/coordinates';

type Centre = readonly [x: number, y: number];

function createLayout(cue: Centre, first: Centre, second: Centre): BallLayout {
  const createPoint = ([x, y]: Centre): BallLayout[0] => ({x, y});
  return [createPoint(cue), createPoint(first), createPoint(second)];
}

/**
 * On the standard table each system ranks first in its own example, and `kiss`
 * has a kiss warning, even when a ball is placed 3 mm off.
 */
export const EXAMPLE_LAYOUTS: Readonly<Record<SystemId | 'kiss', BallLayout>> =
  {
    ballFirst: createLayout([2.1, 0.15], [1.05, 0.5], [1.65, 0.55]),
    corner5: createLayout([2.695, 0.09], [1.185, 0.285], [1.125, 0.365]),
    plus: createLayout([0.7, 0.155], [2.325, 0.32], [2.295, 0.415]),
    reverse: createLayout([1.7, 0.18], [0.16, 0.78], [0.08, 0.835]),
    crossTable: createLayout([2.37, 0.21], [0.83, 0.89], [0.905, 0.825]),
    endRail: createLayout([0.82, 0.095], [2.59, 0.315], [2.67, 0.255]),
    ticky: createLayout([2.075, 0.49], [0.82, 1.305], [0.415, 1.05]),
    umbrella: createLayout([1.485, 0.28], [0.13, 0.86], [0.285, 0.25]),
    kiss: createLayout([2.535, 0.34], [2.38, 0.785], [2.425, 0.885]),
  };
