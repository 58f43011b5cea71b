import {expect, test} from '../support/fixtures';
import {
  addPoints,
  fillScore,
  playTurns,
  scrollToText,
  startLiveGame,
  TODAY,
} from '../support/tracking';

const SEASON = {sampleSize: 'season', environment: {date: TODAY}} as const;

test('History and Progress of a new player', async ({app, inspectScreen}) => {
  await app.launch({environment: {date: TODAY}});
  await app.openTab('History');
  await inspectScreen('history-empty');
  await app.openTab('Progress');
  await inspectScreen('progress-empty');

  await app.press(app.t('games.logFirst'));
  await inspectScreen('game-form-new');
  await fillScore(app, '-3', '0');
  await app.press(app.t('common.save'));
  await inspectScreen('game-form-errors');
  await fillScore(app, '20', '40');
  await app.press(app.t('common.save'));
  await expect(app.getText(app.t('games.form.saved'))).toBeVisible();
  await expect(app.getText(app.t('games.form.saved'))).toBeHidden();
  await inspectScreen('progress-first-game');
  await scrollToText(app, app.t('progress.practice.title'));
  await inspectScreen('progress-first-game-end');

  await app.openTab('History');
  await app.getControl('radio', app.t('history.filters.position')).click();
  await inspectScreen('history-no-positions');
});

test('History of a season', async ({app, inspectScreen}) => {
  await app.launch(SEASON);
  await app.openTab('History');
  await inspectScreen('history');

  await app.fill(app.t('history.search'), 'zzz');
  await expect(app.getText(app.t('history.noMatchTitle'))).toBeVisible();
  await inspectScreen('history-no-match');
  await app.press(app.t('history.clearSearch'));

  await app.pressRow(app.t('games.averageValue', {average: ''}));
  await inspectScreen('game-form-edit');
  await scrollToText(app, app.t('games.form.linkedDrills'));
  await inspectScreen('game-form-drills');
  await app.press(app.t('games.form.chooseDrills'));
  await inspectScreen('game-form-drill-picker');
  await app.press(app.t('common.done'));
  await app.press(app.t('games.form.delete'));
  await inspectScreen('game-form-delete');
  await app.press(app.t('common.cancel'));
  await app.goBack();

  await app.getControl('radio', app.t('history.filters.position')).click();
  await inspectScreen('history-positions');
  await app.pressRow(app.t('history.editPosition', {title: ''}));
  await inspectScreen('position-form');
});

test('Progress of a season', async ({app, inspectScreen}) => {
  await app.launch(SEASON);
  await app.openTab('Progress');
  await inspectScreen('progress');
  for (const section of [
    'patterns',
    'accuracy',
    'goals',
    'practice',
  ] as const) {
    await scrollToText(app, app.t(`progress.${section}.title`));
    await inspectScreen(`progress-${section}`);
  }

  await app.press(app.t('progress.goals.add'));
  await inspectScreen('goal-form');
  await app
    .getControl('radio', app.t('progress.goalForm.metrics.systemAccuracy'))
    .click();
  await app.fill(app.t('progress.goalForm.targets.systemAccuracy'), '5');
  await app.press(app.t('common.save'));
  await inspectScreen('goal-form-accuracy');
});

test('a live game', async ({app, inspectScreen}) => {
  await app.launch({environment: {date: TODAY}});
  await app.openTab('History');
  await app.pressRow(app.t('games.live.startTitle'));
  await inspectScreen('live-game-setup');
  await app.goBack();

  await startLiveGame(app, {opponent: 'Nguyễn Đức Anh', target: '12'});
  await inspectScreen('live-game-start');
  await playTurns(app, [2, 0, 0, 1, 5, 0, 3]);
  await addPoints(app, 2);
  await inspectScreen('live-game');
  await app.goBack();
  await inspectScreen('live-game-card');

  await app.pressRow(app.t('games.live.resume'));
  await playTurns(app, [0]);
  await addPoints(app, 2);
  await inspectScreen('live-game-target');
  await app.press(app.t('games.live.discard'));
  await inspectScreen('live-game-discard');
});
