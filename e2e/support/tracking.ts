import {expect} from '@playwright/test';
import type {AppDriver} from './AppDriver';

/** The date on which tests with dated records run. */
export const TODAY = '2027-01-11';

/** Opens an option row and chooses the option whose name starts with `optionLabel`. */
export async function chooseOption(
  app: AppDriver,
  title: string,
  optionLabel: string,
) {
  await app.pressRow(title);
  await app.getControl('radio', new RegExp(`^${optionLabel}`)).click();
}

export async function fillScore(
  app: AppDriver,
  points: string,
  innings: string,
) {
  await app.fill(app.t('games.points'), points);
  await app.fill(app.t('games.innings'), innings);
}

/** Sets a date (`yyyy-mm-dd`) or time (`HH:mm`) field through its picker. */
export async function pickDate(app: AppDriver, label: string, value: string) {
  await app.pressRow(`${label}, `);
  await app.page.getByRole('dialog').locator('input').fill(value);
  await app.press(app.t('common.done'));
}

export async function startLiveGame(
  app: AppDriver,
  {opponent = '', target = ''} = {},
) {
  await app.pressRow(app.t('games.live.startTitle'));
  await app.fill(app.t('games.opponent'), opponent);
  await app.fill(app.t('games.live.playerTarget'), target);
  await app.fill(app.t('games.live.opponentTarget'), target);
  await app.press(app.t('games.live.start'));
}

export async function addPoints(app: AppDriver, count: number) {
  for (let index = 0; index < count; index++) {
    await app.page.getByRole('button').filter({hasText: /^\+1/}).click();
  }
}

/** Plays one complete turn for each of `runs`, sides alternating. */
export async function playTurns(app: AppDriver, runs: number[]) {
  for (const run of runs) {
    await addPoints(app, run);
    await app.press(app.t('games.live.endTurn'));
  }
}

export async function expectAverage(app: AppDriver, expectedText: string) {
  await app.openTab('Progress');
  await expect(app.page.getByTestId('average')).toHaveText(expectedText);
}

export async function scrollToText(app: AppDriver, text: string) {
  await app.getText(text).evaluate(element => element.scrollIntoView());
}
