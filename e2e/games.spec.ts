import {GAME, POSITION} from 'testing/recordFixtures';
import {expect, test} from './support/fixtures';
import {getDiagram} from './support/solveEditor';
import {
  addPoints,
  expectAverage,
  fillScore,
  pickDate,
  playTurns,
  startLiveGame,
  TODAY,
} from './support/tracking';

async function launchOnHistory(app, records = {}) {
  await app.launch({records, environment: {date: TODAY}});
  await app.openTab('History');
}

test.describe('the game form', () => {
  test.beforeEach(async ({app}) => {
    await launchOnHistory(app);
    await app.press('Log a game');
  });

  test('refuses invalid input at its field and keeps what was typed', async ({
    app,
    page,
  }) => {
    const cases = [
      ['Innings', '0', 'Enter a whole number from 1 to 999.'],
      ['Your points', '-3', 'Enter a whole number from 0 to 999.'],
      ['Your points', 'twenty', 'Enter a whole number from 0 to 999.'],
      ['Your points', '20.5', 'Enter a whole number from 0 to 999.'],
      ['Opponent’s points', '1000', 'Enter a whole number from 0 to 999.'],
      ['High run', '21', 'With this score, the high run is from 1 to 20.'],
      ['Opponent', 'x'.repeat(81), 'Use at most 80 characters. This has 81.'],
    ];
    for (const [label, text, expectedError] of cases) {
      await fillScore(app, '20', '40');
      await app.fill(label, text);
      await app.press('Save');
      await expect(page.getByRole('alert')).toContainText(expectedError);
      await expect(app.getControl('textbox', label)).toHaveValue(text);
      await app.fill(label, '');
    }
  });

  test('refuses a future date', async ({app}) => {
    await fillScore(app, '20', '40');
    await pickDate(app, 'Date', '2027-01-12');
    await app.press('Save');
    await expect(app.getText('Choose today or an earlier day.')).toBeVisible();
  });

  test('saves every field, which History shows after a restart', async ({
    app,
    page,
  }) => {
    const drillName = app.t('drills.plus-1.name');
    await fillScore(app, ' 25 ', '３０');
    await pickDate(app, 'Date', '2026-12-30');
    await app.fill('Opponent', ' <b>Minh</b> ');
    await app.fill('High run', '6');
    await app.fill('Opponent’s points', '19');
    await app.press('Choose drills');
    await app.getControl('radio', 'Plus').click();
    await app.getControl('checkbox', drillName).click();
    await app.press('Done');
    await app.press('Save');
    await expect(app.getControl('heading', 'December 2026')).toBeVisible();

    await app.restart();
    await app.openTab('History');
    await expect(page.getByRole('button', {name: 'Minh'})).toHaveAccessibleName(
      `vs <b>Minh</b>, Dec 30, 2026, 25 : 19 · 30 innings, Average 0.833, High run 6, ${drillName}`,
    );
  });

  test('saves one game on a double tap', async ({app}) => {
    await fillScore(app, '20', '40');
    await app.getControl('button', 'Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(app.getText('1 game · Average 0.500')).toBeVisible();
  });

  test('asks before discarding input', async ({app}) => {
    await fillScore(app, '20', '40');
    await app.goBack();
    await app.press('Keep editing');
    await expect(app.getControl('textbox', 'Your points')).toHaveValue('20');
  });
});

test('a failed save moves the focus to the first invalid field', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('History');
  await app.press(app.t('games.log'));
  await app.fill(app.t('games.points'), '20');

  await app.press(app.t('common.save'));

  await expect(app.getControl('textbox', app.t('games.innings'))).toBeFocused();
});

test.describe('History', () => {
  const position = {...POSITION, note: 'League final'};

  test('an edited game changes the list and the average', async ({app}) => {
    await launchOnHistory(app, {game: [GAME]});
    await expectAverage(app, '0.500');
    await app.openTab('History');
    await app.pressRow('vs Minh');
    await fillScore(app, '30', '40');
    await app.press('Save');
    await expect(app.getText('1 game · Average 0.750')).toBeVisible();
    await expectAverage(app, '0.750');
  });

  test('a game is deleted only after confirmation', async ({app}) => {
    await launchOnHistory(app, {game: [GAME]});
    await app.pressRow('vs Minh');
    await app.press('Delete game');
    await app.press('Cancel');
    await app.goBack();
    await app.pressRow('vs Minh');
    await app.press('Delete game');
    await app.press('Delete');
    await expect(app.getControl('button', 'Log your first game')).toBeVisible();
  });

  test('a long list keeps its scroll position while a game is open', async ({
    app,
    page,
  }) => {
    const games = Array.from({length: 300}, () => GAME);
    await launchOnHistory(app, {
      game: [...games, {...GAME, date: '2026-01-01', opponent: 'Dani'}],
    });
    const oldestGame = page.getByRole('button', {name: 'vs Dani'});
    await app.getText('January 2027').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await expect(oldestGame).toBeInViewport({timeout: 500});
    }).toPass();
    await oldestGame.click();
    await app.goBack();
    await expect(oldestGame).toBeInViewport();
  });

  test('a second press on the tab returns the list to its top', async ({
    app,
    page,
  }) => {
    await launchOnHistory(app, {game: Array.from({length: 40}, () => GAME)});
    const search = app.getControl('textbox', app.t('history.search'));
    await app.getText('January 2027').hover();
    await page.mouse.wheel(0, 1000);
    await expect(search).not.toBeInViewport();

    await app.openTab('History');

    await expect(search).toBeInViewport();
  });

  test('search ignores case and diacritics', async ({app, page}) => {
    await launchOnHistory(app, {game: [GAME, {...GAME, opponent: 'Işıl'}]});
    await app.getControl('textbox', 'Search history').pressSequentially('ISIL');
    await expect(page.getByRole('button', {name: /^vs /})).toHaveText([/Işıl/]);
  });

  test('a saved position reopens in Solve', async ({app}) => {
    await app.launch({
      records: {
        position: [{...position, cue: {x: 1, y: 0.25}, systemId: 'plus'}],
      },
    });
    await app.openTab('Solve');
    const breakDescription = await getDiagram(app).getAttribute('aria-label');
    await app.openTab('History');
    await app.pressRow('Open in Solve: League final');
    await expect(app.getControl('button', 'System, Plus')).toBeVisible();
    await expect(getDiagram(app)).not.toHaveAttribute(
      'aria-label',
      breakDescription!,
    );
  });

  test('the note of a position can be edited within its limit', async ({
    app,
  }) => {
    await launchOnHistory(app, {position: [position]});
    await app.press('Edit: League final');
    await app.fill('Note', 'x'.repeat(2001));
    await app.press('Save');
    await expect(
      app.getText('Use at most 2,000 characters. This has 2,001.'),
    ).toBeVisible();
    await app.fill('Note', 'Cup final');
    await app.press('Save');
    await expect(app.getControl('button', 'Edit: Cup final')).toBeVisible();
  });

  test('a position can be deleted', async ({app}) => {
    await launchOnHistory(app, {position: [position]});
    await app.press('Edit: League final');
    await app.press('Delete position');
    await app.press('Delete');
    await expect(app.getControl('button', 'Log your first game')).toBeVisible();
  });
});

test.describe('a live game', () => {
  test.beforeEach(async ({app}) => {
    await launchOnHistory(app);
    await startLiveGame(app, {opponent: 'Minh', target: '5'});
    await playTurns(app, [3, 1, 0, 0]);
  });

  test('undo reverts the last turn', async ({app}) => {
    await app.press('Undo');
    await expect(app.getControl('button', 'Point for Minh')).toBeVisible();
    await expect(app.getControl('heading', 'Inning 2')).toBeVisible();
  });

  test('continues after using another tab and after a restart', async ({
    app,
  }) => {
    await app.goBack();
    await app.openTab('Solve');
    await app.restart();
    await app.openTab('History');
    await app.press('Resume game, Minh · Inning 3, 3 : 1');
    await expect(
      app.getControl(
        'group',
        'You, 3 points, Target 5, Run 0, Average 1.500, High run 3',
      ),
    ).toBeVisible();
  });

  test('fills in the game form when it finishes', async ({app}) => {
    await addPoints(app, 2);
    await expect(app.getControl('button', 'Point for You')).toBeDisabled();
    await app.press('Finish game');
    await app.press('Save');
    await expect(
      app.getControl(
        'button',
        'vs Minh, Jan 11, 2027, 5 : 1 · 3 innings, Average 1.667, High run 3',
      ),
    ).toBeVisible();
    await expect(app.getText('Keep score')).toBeVisible();
  });

  test('continues if the game form is left without saving', async ({app}) => {
    await app.press('Finish game');
    await app.goBack();
    await expect(app.getControl('heading', 'Inning 3')).toBeVisible();
  });

  test('can be discarded', async ({app}) => {
    await app.press('Discard game');
    await app.press('Discard game');
    await expect(app.getText('Keep score')).toBeVisible();
  });
});
