import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {openSettings} from './support/account';
import {AppDriver} from './support/AppDriver';
import {openCameraAlign} from './support/cameraAlign';
import {expect, test} from './support/fixtures';
import {
  getDrillCard,
  getStreakCount,
  openDrill,
  openPracticeSection,
  recordAttempts,
  submitAnyAnswer,
} from './support/practice';
import {
  chooseSystem,
  dragBalls,
  getAimValue,
  getDiagram,
  launchWithExample,
  openExample,
  solvePosition,
} from './support/solveEditor';
import {openTableProfiles, saveOffset} from './support/tableProfiles';
import {chooseOption, expectAverage, fillScore} from './support/tracking';

test('acceptance 1: offline without an account, History is empty and Solve works', async ({
  app,
  context,
}) => {
  await app.launch({environment: {isOnline: false}});
  await context.route('**/api/**', route => route.abort());

  await app.openTab('History');
  await expect(app.getControl('button', 'Log your first game')).toBeVisible();

  await app.openTab('Solve');
  await openExample(app, 'corner5');
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.0');
});

test('acceptance 2: start 5 and arrival 2 give Corner-5 aim 3, with its formula', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.corner5);
  await solvePosition(app);

  await expect(app.getControl('heading', 'Corner-5')).toBeVisible();
  await expect(getAimValue(app)).toHaveText('3.0');
  await expect(app.getText('start 5.0 − arrival 2.0 = 3.0')).toBeVisible();
  await app.press('Assumptions & source');
  await expect(app.getText('aim = start − arrival')).toBeVisible();
});

test('acceptance 3: a 30° cut is a thickness of 0.50', async ({app}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.ballFirst);
  await chooseSystem(app, 'ballFirst');
  await solvePosition(app);

  await expect(getAimValue(app)).toHaveText('0.50');
  await expect(app.getText('30° cut')).toBeVisible();
});

test('acceptance 4: a kiss gets a warning and a highlighted alternative system', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.kiss);
  await solvePosition(app);

  await expect(app.getText(/^The natural shot kisses/)).toBeVisible();
  await expect(app.getText(/^Corner-5 is clean, \d+%$/)).toBeVisible();
  await app.press('Show kiss');
  await expect(app.getControl('button', /^Corner-5, Aim/)).toContainText(
    'No kiss',
  );
});

test('acceptance 5: Compare lists every system and flags those out of range', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.corner5);
  await solvePosition(app);
  await app.press('Compare');

  for (const systemId of SYSTEM_IDS) {
    await expect(
      app.getControl(
        'radio',
        new RegExp(`^${app.t(`common.systems.${systemId}`)}, `),
      ),
    ).toBeVisible();
  }
  await expect(app.getControl('radio', /^Ticky, /)).toContainText(
    'Outside range',
  );
  await expect(app.getControl('radio', /^Corner-5, /)).not.toContainText(
    'Outside range',
  );
});

test('acceptance 6: a Corner-5 offset of +0.5 shifts the aim by 0.5', async ({
  app,
}) => {
  await launchWithExample(app, 'corner5');
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.0');

  await app.goBack();
  await openTableProfiles(app);
  await saveOffset(app, 'corner5', '+0.5');
  await app.goBack();
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.5');
});

test('acceptance 7: without camera permission there is an explanation, and manual placement works', async ({
  app,
}) => {
  await app.launch({environment: {cameraPermission: 'denied'}});
  await openCameraAlign(app);
  await expect(app.getText(app.t('camera.denied.message'))).toBeVisible();
  await expect(app.getControl('button', 'Open settings')).toBeVisible();

  await app.press('Place balls by hand');
  await dragBalls(app, EXAMPLE_LAYOUTS.corner5);
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.0');
});

test('acceptance 8: 7/10 on a drill shows a silver star that persists after a restart', async ({
  app,
}) => {
  await app.launch();
  await openDrill(app, 'ballFirst-1');
  await recordAttempts(app, 'thick', 3);
  await recordAttempts(app, 'made', 7);
  await expect(app.getText('7/10')).toBeVisible();
  await expect(app.getControl('heading', 'Silver star')).toBeVisible();
  await app.press('Back to drills');
  await expect(getDrillCard(app, 'ballFirst-1')).toHaveAccessibleName(
    /Silver star, Best 7\/10/,
  );

  await app.restart();
  await openPracticeSection(app, 'library');
  await expect(getDrillCard(app, 'ballFirst-1')).toHaveAccessibleName(
    /Silver star, Best 7\/10/,
  );
});

test('acceptance 9: two devices in different time zones show the same Daily Position', async ({
  browser,
  baseURL,
}) => {
  async function readPuzzle(timezoneId: string, instant: string) {
    const context = await browser.newContext({
      baseURL,
      timezoneId,
      locale: 'en',
    });
    await context.clock.setSystemTime(instant);
    const app = new AppDriver(await context.newPage());
    await app.launch({environment: {isOnline: false}});
    await app.press('Find the shot');
    await expect(app.getText('How would you play it?')).toBeVisible();
    const description = await getDiagram(app).getAttribute('aria-label');
    await context.close();
    return description;
  }

  // The local dates are March 11 in Seoul and March 9 in Los Angeles.
  const seoulPuzzle = await readPuzzle('Asia/Seoul', '2027-03-10T20:00:00Z');
  expect(await readPuzzle('America/Los_Angeles', '2027-03-10T02:00:00Z')).toBe(
    seoulPuzzle,
  );
  expect(await readPuzzle('Asia/Seoul', '2027-03-11T02:00:00Z')).not.toBe(
    seoulPuzzle,
  );
});

test('acceptance 10: a skipped day keeps a streak of 3 and uses its freeze', async ({
  app,
}) => {
  await app.launch();
  for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) {
    await app.updateEnvironment({date});
    await app.restart();
    await submitAnyAnswer(app);
  }
  await expect(getStreakCount(app, 3)).toBeVisible();
  await expect(app.getText('1 freeze')).toBeVisible();

  await app.updateEnvironment({date: '2027-03-05'});
  await app.restart();
  await expect(getStreakCount(app, 3)).toBeVisible();
  await expect(app.getText('0 freezes')).toBeVisible();
});

test('acceptance 11: 20 points in 40 innings show an average of 0.500', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('History');
  await app.press('Log your first game');
  await fillScore(app, '20', '40');
  await app.press('Save');

  await expect(
    app.getControl('button', /^Game, .*Average 0\.500/),
  ).toBeVisible();
  await expectAverage(app, '0.500');
});

test('acceptance 12: after switching to Korean, all tabs and labels are Korean', async ({
  app,
  page,
}) => {
  async function expectOnlyKoreanText() {
    const snapshot = await page.locator('body').ariaSnapshot();
    // Each line starts with an English role name, and can end with states in brackets.
    const names = snapshot.replace(/^\s*- '?\w+|\[[\w=]+\]/gm, '');
    expect(names).toMatch(/[가-힣]/);
    expect(names.replaceAll('Railsight', '').match(/[A-Za-z]{3,}/g)).toBeNull();
  }

  await app.launch();
  await openSettings(app);
  await chooseOption(app, 'Language', '한국어');
  const koreanApp = new AppDriver(page, 'ko');
  await expect(koreanApp.getControl('heading', '설정')).toBeVisible();
  await expectOnlyKoreanText();
  await koreanApp.goBack();

  for (const tabName of ['홈', '풀이', '연습', '성장', '기록']) {
    await koreanApp.getControl('tab', tabName).click();
    await expect(koreanApp.getControl('tab', tabName)).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await expectOnlyKoreanText();
  }
});
