import {openSettings} from '../support/account';
import {AppDriver} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';
import {getAimValue, openExample, solvePosition} from '../support/solveEditor';
import {chooseOption, expectAverage, fillScore} from '../support/tracking';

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
  await expect(getAimValue(app)).toHaveText(/\d/);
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
