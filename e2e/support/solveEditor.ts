import {expect} from '@playwright/test';
import {
  createProjection,
  projectPoint,
} from 'components/TableDiagram/projection';
import type {SystemId} from 'domain/systems/systemIds';
import type {BallLayout, Point} from 'domain/table/coordinates';
import {BREAK_LAYOUT} from 'domain/table/placement';
import type {AppDriver} from './AppDriver';

const EDITOR_VIEW = {isVertical: true, isTurned: false};

/** The visible table diagram. Its accessible name describes the balls and the path. */
export function getDiagram(app: AppDriver) {
  return app.page.getByRole('img', {name: app.t('shot.balls.cue')});
}

/** Converts table metres to page coordinates on the editor's diagram. */
export async function getPagePoint(
  app: AppDriver,
  point: Point,
): Promise<Point> {
  const box = (await getDiagram(app).boundingBox())!;
  const {x, y} = projectPoint(
    createProjection(EDITOR_VIEW, box.width, false),
    point,
  );
  return {x: box.x + x, y: box.y + y};
}

/** Presses at `from` and moves to `to` without releasing. */
export async function holdDrag(app: AppDriver, from: Point, to: Point) {
  const start = await getPagePoint(app, from);
  const end = await getPagePoint(app, to);
  await app.page.mouse.move(start.x, start.y);
  await app.page.mouse.down();
  await app.page.mouse.move(end.x, end.y, {steps: 4});
}

export async function dragBall(app: AppDriver, from: Point, to: Point) {
  await holdDrag(app, from, to);
  await app.page.mouse.up();
}

/** Drags the three balls from the break position to `balls`. */
export async function dragBalls(app: AppDriver, balls: BallLayout) {
  for (const [index, ball] of balls.entries()) {
    await dragBall(app, BREAK_LAYOUT[index], ball);
  }
}

export async function openExample(
  app: AppDriver,
  exampleId: SystemId | 'kiss',
) {
  await app.press(app.t('solve.examples'));
  await app.pressRow(app.t(`solve.summaries.${exampleId}`));
}

export async function chooseSystem(app: AppDriver, systemId: SystemId) {
  await app.pressRow(`${app.t('common.system')}, `);
  await app.page
    .getByRole('radio', {name: app.t(`solve.summaries.${systemId}`)})
    .click();
}

/** Presses Solve and waits for the final result. */
export async function solvePosition(app: AppDriver) {
  await app.press(app.t('solve.submit'));
  await expect(
    app.getControl('button', app.t('solution.compare.title')),
  ).toBeEnabled();
}

/** Starts a new install on the Solve tab, with an example loaded. */
export async function launchWithExample(
  app: AppDriver,
  exampleId: SystemId | 'kiss',
) {
  await app.launch();
  await app.openTab('Solve');
  await openExample(app, exampleId);
}

export function getAimValue(app: AppDriver) {
  return app.page.getByTestId('aim-value');
}

export async function expectBall(app: AppDriver, description: string) {
  await expect(getDiagram(app)).toHaveAccessibleName(new RegExp(description));
}
