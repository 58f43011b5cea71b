import type {SystemId} from 'domain/systems/systemIds';
import type {BallLayout} from 'domain/table/coordinates';

type Centre = readonly [x: number, y: number];

function createLayout(cue: Centre, first: Centre, second: Centre): BallLayout {
  const createPoint = ([x, y]: Centre): BallLayout[0] => ({x, y});
  return [createPoint(cue), createPoint(first), createPoint(second)];
}

/**
 * On the standard table each system ranks first in its own example, and `kiss`
 * has a kiss warning. The results of `ballFirst`, `corner5` and `kiss` hold when
 * every ball is placed 3 mm off.
 */
export const EXAMPLE_LAYOUTS: Readonly<Record<SystemId | 'kiss', BallLayout>> =
  {
    ballFirst: createLayout([1.75, 0.51], [0.825, 0.68], [2.68, 1.235]),
    corner5: createLayout([2.695, 0.09], [1.205, 0.32], [1.095, 0.32]),
    plus: createLayout([0.64, 0.22], [2.315, 0.3], [2.29, 0.395]),
    reverse: createLayout([1.2, 0.425], [0.175, 1.045], [0.09, 1.09]),
    crossTable: createLayout([1.575, 1.095], [0.16, 0.315], [0.05, 0.315]),
    endRail: createLayout([1.025, 0.1], [2.7, 0.185], [2.785, 0.135]),
    ticky: createLayout([2.075, 0.49], [0.82, 1.305], [0.415, 1.05]),
    umbrella: createLayout([1.26, 0.185], [0.18, 0.97], [0.425, 0.43]),
    kiss: createLayout([2.425, 0.135], [2.245, 0.81], [2.255, 0.98]),
  };
