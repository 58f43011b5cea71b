import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {EXAMPLE_LAYOUTS} from './examples';
import {solvePosition} from './solve';
import {startSolve} from './startSolve';

const REQUEST = {balls: EXAMPLE_LAYOUTS.ballFirst, table: STANDARD_TABLE};

/** The clock advances 1 ms at each reading, so a slice has ten steps. */
function createCallbacks() {
  let timeMs = 0;
  return {
    getTimeMs: () => timeMs++,
    onFirstRoute: jest.fn(),
    onResult: jest.fn(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sliced solve gives the same result as a blocking one', () => {
  const callbacks = createCallbacks();
  startSolve(REQUEST, callbacks);
  jest.runAllTimers();
  expect(callbacks.onResult.mock.calls).toEqual([[solvePosition(REQUEST)]]);
});

test.each([null, 'corner5'])(
  'with system %s, one scoring route is reported before the result',
  systemId => {
    const callbacks = createCallbacks();
    const balls = EXAMPLE_LAYOUTS[systemId ?? 'ballFirst'];
    startSolve({...REQUEST, balls, systemId}, callbacks);
    jest.runAllTimers();
    expect(callbacks.onFirstRoute.mock.calls).toMatchObject([
      [{systemId: systemId ?? 'ballFirst', status: 'scores'}],
    ]);
  },
);

test('a cancelled solve reports nothing more', () => {
  const callbacks = createCallbacks();
  const cancel = startSolve(REQUEST, callbacks);
  jest.runOnlyPendingTimers();
  cancel();
  jest.runAllTimers();
  expect(callbacks.onResult).not.toHaveBeenCalled();
});
