import type {SystemId} from 'domain/systems/systemIds';
import type {AppDriver} from './AppDriver';
import {chooseSystem, solvePosition} from './solveEditor';

/** Goes from the Solve tab to a system's lesson, through its solution. */
export async function openLesson(app: AppDriver, systemId: SystemId) {
  await chooseSystem(app, systemId);
  await solvePosition(app);
  await app.press(app.t('solution.openLesson'));
}
