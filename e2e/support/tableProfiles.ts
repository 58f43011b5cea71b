import {
  createProjection,
  projectPoint,
} from 'components/TableDiagram/projection';
import {GUIDED_SHOTS} from 'domain/calibration/guidedShots';
import {getArrivalContact} from 'domain/calibration/markedArrival';
import {STANDARD_SETTINGS} from 'domain/calibration/resolveTable';
import type {SystemId} from 'domain/systems/systemIds';
import {HORIZONTAL_VIEW} from 'domain/table/tableView';
import type {AppDriver} from './AppDriver';

export const CLUB_PROFILE = {
  name: 'Club table 3',
  ...STANDARD_SETTINGS,
  cornerPoints: null,
};

/** Goes from the Solve tab to the list of tables. */
export async function openTableProfiles(app: AppDriver) {
  await app.pressRow(`${app.t('solve.table')}, `);
  await app.press(app.t('tables.title'));
}

/** Starts with `CLUB_PROFILE` chosen, on the list of tables. */
export async function launchWithClubTable(app: AppDriver, changes = {}) {
  await app.launch({
    environment: {cameraPermission: 'granted'},
    records: {tableProfile: [{...CLUB_PROFILE, ...changes}]},
  });
  await app.openTab('Solve');
  await openTableProfiles(app);
  await getProfileRow(app, CLUB_PROFILE.name).click();
}

export function getProfileRow(app: AppDriver, name: string) {
  return app.page.getByRole('radio', {name: `${name}, `});
}

export function getOffsetRow(app: AppDriver, systemId: SystemId) {
  return app.page.getByRole('button', {
    name: `${app.t(`common.systems.${systemId}`)}, `,
  });
}

export async function saveOffset(
  app: AppDriver,
  systemId: SystemId,
  text: string,
) {
  await getOffsetRow(app, systemId).click();
  await app.page.getByRole('textbox').fill(text);
  await app.press(app.t('common.save'));
}

/** Taps the third rail `difference` beyond the expected arrival of a guided shot. */
export async function markArrival(
  app: AppDriver,
  shotIndex: number,
  difference: number,
) {
  const diagram = app.page.getByRole('img').first();
  await diagram.scrollIntoViewIfNeeded();
  const box = (await diagram.boundingBox())!;
  const {x, y} = projectPoint(
    createProjection(HORIZONTAL_VIEW, box.width, false),
    getArrivalContact(GUIDED_SHOTS[shotIndex].arrival + difference),
  );
  await app.page.mouse.click(box.x + x, box.y + y);
}

export async function markAllArrivals(app: AppDriver, differences: number[]) {
  for (const [index, difference] of differences.entries()) {
    await markArrival(app, index, difference);
    await app.press(
      app.t(`tables.calibration.${index < 2 ? 'next' : 'finish'}`),
    );
  }
}
