import {randomUUID} from 'node:crypto';
import {ATTEMPT, GAME} from 'testing/recordFixtures';
import {takeSignInCode} from '../dev/backend/mailbox';
import {
  confirmAction,
  enterCode,
  expectSyncStatus,
  FAILED_REQUEST_PATTERN,
  openSettings,
  requestCode,
} from './support/account';
import {AppDriver} from './support/AppDriver';
import {API_PORT, startBackend} from './support/backend';
import {test as base, expect} from './support/fixtures';

const test = base.extend<{otherApp: AppDriver}>({
  otherApp: async ({browser}, use) => {
    const context = await browser.newContext();
    await use(new AppDriver(await context.newPage()));
    await context.close();
  },
});

// The tests share one backend, so they run in one worker.
test.describe.configure({mode: 'default'});
test.use({expectedErrorPattern: FAILED_REQUEST_PATTERN});

let stopBackend;
let email;
test.beforeAll(async () => {
  stopBackend = await startBackend();
});
test.afterAll(() => stopBackend?.());
test.beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function createGames(...opponents) {
  return {game: opponents.map(opponent => ({...GAME, opponent}))};
}

/** Ends in Settings, with everything synced. */
async function launchSignedIn(app, records = {}) {
  await app.launch({records});
  await openSettings(app);
  await app.press(app.t('account.signIn.title'));
  await requestCode(app, ` ${email.toUpperCase()} `);
  await enterCode(app, await takeSignInCode(API_PORT, email));
  await expectSyncStatus(app, 'idle');
}

async function leaveSettingsForHistory(app) {
  await app.goBack();
  await app.openTab('History');
}

async function setOnline(app, isOnline) {
  await app.page.context().setOffline(!isOnline);
}

async function renameOpponent(app, opponent, newOpponent) {
  await app.pressRow(app.t('history.versus', {opponent}));
  await app.fill(app.t('games.opponent'), newOpponent);
  await app.press(app.t('common.save'));
}

async function deleteGame(app, opponent) {
  await app.pressRow(app.t('history.versus', {opponent}));
  await app.press(app.t('games.form.delete'));
  await app.press(app.t('common.delete'));
}

async function expectOpponents(app, opponents) {
  const titles = app.page.getByText(/^vs /).filter({visible: true});
  await expect
    .poll(async () => (await titles.allTextContents()).sort())
    .toEqual(opponents.map(opponent => app.t('history.versus', {opponent})));
}

test('two devices edit offline, reconnect and converge', async ({
  app,
  otherApp,
}) => {
  await launchSignedIn(app, createGames('Ahn', 'Bao', 'Cem'));
  await launchSignedIn(otherApp, createGames('Dung'));
  for (const device of [app, otherApp]) {
    await leaveSettingsForHistory(device);
    await expectOpponents(device, ['Ahn', 'Bao', 'Cem', 'Dung']);
    await setOnline(device, false);
  }

  await deleteGame(app, 'Ahn');
  await renameOpponent(app, 'Bao', 'Bao earlier');
  await renameOpponent(app, 'Dung', 'Dung edited');
  await renameOpponent(otherApp, 'Bao', 'Bao later');
  await deleteGame(otherApp, 'Cem');
  await expectOpponents(app, ['Bao earlier', 'Cem', 'Dung edited']);
  await expectOpponents(otherApp, ['Ahn', 'Bao later', 'Dung']);

  await setOnline(otherApp, true);
  await setOnline(app, true);
  await expectOpponents(app, ['Bao later', 'Dung edited']);
  await expectOpponents(otherApp, ['Bao later', 'Dung edited']);
});

test('a change appears on the other open device', async ({app, otherApp}) => {
  await launchSignedIn(app, createGames('Ahn'));
  await launchSignedIn(otherApp);
  await otherApp.restart();
  await otherApp.openTab('History');
  await expectOpponents(otherApp, ['Ahn']);
  await leaveSettingsForHistory(app);

  await renameOpponent(app, 'Ahn', '안지수');
  await expectOpponents(otherApp, ['안지수']);
});

test('an exported file restores a deleted game', async ({app}) => {
  await launchSignedIn(app, {...createGames('Ahn'), attempt: [ATTEMPT]});
  const download = app.page.waitForEvent('download');
  await app.pressRow(app.t('account.export.title'));
  const filePath = await (await download).path();
  await leaveSettingsForHistory(app);
  await deleteGame(app, 'Ahn');

  await openSettings(app);
  await restoreFile(app, filePath);
  await expect(
    app.getText(app.t('account.restore.done', {count: 1, restored: 1})),
  ).toBeVisible();
  await leaveSettingsForHistory(app);
  await expectOpponents(app, ['Ahn']);
});

async function restoreFile(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressRow(app.t('account.restore.title'));
  await (await chooser).setFiles(file);
}

test('a file that is not an export is refused', async ({app}) => {
  await launchSignedIn(app);
  await restoreFile(app, 'package.json');
  await expect(app.getText(app.t('account.errors.fileInvalid'))).toBeVisible();
});

test('deleting the account signs out the other device, which keeps its records', async ({
  app,
  otherApp,
}) => {
  await launchSignedIn(app, createGames('Ahn'));
  await launchSignedIn(otherApp);

  await confirmAction(app, 'delete');
  await expect(app.getText(app.t('account.signedOut.title'))).toBeVisible();
  await expect(otherApp.getText(app.t('account.expired.title'))).toBeVisible();
  await leaveSettingsForHistory(otherApp);
  await expectOpponents(otherApp, ['Ahn']);
});
