import {AppDriver} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';
import {
  getDrillCard,
  getStreakCount,
  openDrill,
  openPracticeSection,
  recordAttempts,
  submitAnyAnswer,
} from '../support/practice';
import {getDiagram} from '../support/solveEditor';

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
