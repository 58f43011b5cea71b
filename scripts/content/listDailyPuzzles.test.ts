/** @jest-environment node */
import {runInHermes} from '../../benchmarks/harness/hermes';
import {listDailyPuzzles} from './listDailyPuzzles';

test('the puzzles of two years are identical under Node and Hermes', async () => {
  const input = {firstDate: '2027-01-01', dayCount: 731};
  const hermesPuzzles = await runInHermes(
    require.resolve('./listDailyPuzzles'),
    listDailyPuzzles,
    input,
  );
  expect(hermesPuzzles).toHaveLength(input.dayCount);
  expect(hermesPuzzles).toEqual(listDailyPuzzles(input));
});
