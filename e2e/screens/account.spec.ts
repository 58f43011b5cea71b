import {ApiError} from 'services/api/ApiError';
import {GAME, POSITION} from 'testing/recordFixtures';
import {FAKE_SIGN_IN_CODE} from '../../dev/FakeSyncServer';
import {
  confirmAction,
  enterCode,
  expectSyncStatus,
  FAILED_REQUEST_PATTERN,
  openSettings,
  requestCode,
  routeToFakeServer,
} from '../support/account';
import {expect, test} from '../support/fixtures';

const EMAIL = 'nguyen.van.minh@example.com';
const RECORDS = {game: [GAME], position: [POSITION]};

test.use({expectedErrorPattern: FAILED_REQUEST_PATTERN});

function rejectWith(status, details = {}) {
  return () => Promise.reject(new ApiError(status, details));
}

async function signIn(app, email) {
  await app.press(app.t('account.signIn.title'));
  await requestCode(app, email);
  await enterCode(app, FAKE_SIGN_IN_CODE);
}

async function expectText(app, key, values = {}) {
  await expect(app.getText(app.t(key, values))).toBeVisible();
}

/** Waits until the toast has come and gone, so that it covers no screenshot. */
async function expectToast(app, key) {
  await expectText(app, key);
  await expect(app.getText(app.t(key))).toBeHidden();
}

test('a new install signs in from Home', async ({app, inspectScreen}) => {
  const {api} = await routeToFakeServer(app);
  const workingApi = {...api};
  await app.launch();
  await app.getText(app.t('account.offer.title')).scrollIntoViewIfNeeded();
  await inspectScreen('account-offer');
  await app.pressRow(app.t('account.offer.title'));
  await inspectScreen('account-email');

  await requestCode(app, 'minh@example');
  await expectText(app, 'account.errors.email');
  await inspectScreen('account-email-invalid');
  api.requestCode = rejectWith(null);
  await requestCode(app, EMAIL);
  await expectText(app, 'account.errors.network');
  api.requestCode = rejectWith(429, {retryAfterSeconds: 1500});
  await requestCode(app, EMAIL);
  await expectText(app, 'account.errors.rateLimited', {count: 25});

  api.requestCode = rejectWith(429, {
    code: 'resend_too_soon',
    retryAfterSeconds: 3,
  });
  await requestCode(app, EMAIL);
  await enterCode(app, '482');
  await inspectScreen('account-code');
  await app.press(app.t('account.code.verify'));
  await expectText(app, 'account.errors.codeIncomplete');
  await enterCode(app, '482 913');
  await expectText(app, 'account.errors.codeIncorrect');
  await inspectScreen('account-code-incorrect');
  api.verifyCode = rejectWith(400, {code: 'code_attempts_exhausted'});
  await app.press(app.t('account.code.verify'));
  await expectText(app, 'account.errors.codeExhausted');
  api.verifyCode = rejectWith(400, {code: 'code_expired'});
  await app.press(app.t('account.code.verify'));
  await expectText(app, 'account.errors.codeExpired');

  Object.assign(api, workingApi);
  await app.press(app.t('account.code.resend'));
  await expectText(app, 'account.code.resent');
  await enterCode(app, FAKE_SIGN_IN_CODE);
  await expectText(app, 'account.signIn.done');
  await expect(app.getControl('tab', app.t('common.tabs.Home'))).toBeVisible();
  await expect(app.getText(app.t('account.offer.title'))).toBeHidden();
});

test('Settings shows each sync state', async ({app, inspectScreen}) => {
  const server = await routeToFakeServer(app);
  const {api} = server;
  const {push} = api;
  await app.launch({records: RECORDS});
  await openSettings(app);
  await inspectScreen('account-signed-out');

  api.push = rejectWith(503);
  await signIn(app, EMAIL);
  await expectToast(app, 'account.signIn.done');
  await expectSyncStatus(app, 'retrying');
  await inspectScreen('account-retrying');
  await app.updateEnvironment({isOnline: false});
  await expectSyncStatus(app, 'offline');
  await inspectScreen('account-offline');

  api.push = async (_auth, records) => ({
    results: records.map(({type}) => ({
      status: 'rejected',
      field: type === 'game' ? 'data.opponent' : 'data.note',
    })),
  });
  await app.updateEnvironment({isOnline: true});
  await expectToast(app, 'account.notices.recordRejected');
  await expectSyncStatus(app, 'partial');
  await inspectScreen('account-partial');
  await app.press(app.t('account.failed.row', {count: 2, number: 2}));
  await inspectScreen('account-failed-records');

  api.push = push;
  await app.press(app.t('common.retry'));
  await expectSyncStatus(app, 'idle');
  await inspectScreen('account-synced');
  await app.press(app.t('account.delete.action'));
  await inspectScreen('account-delete');
  await app.press(app.t('common.cancel'));

  server.revokeTokens(EMAIL);
  await app.press(app.t('account.status.syncNow'));
  await expectToast(app, 'account.notices.sessionExpired');
  await expectText(app, 'account.expired.title');
  await inspectScreen('account-expired');
});

test('another account asks to merge or replace', async ({
  app,
  inspectScreen,
}) => {
  const {api} = await routeToFakeServer(app);
  api.push = rejectWith(503);
  await app.launch({records: RECORDS});
  await openSettings(app);
  await signIn(app, EMAIL);
  await expectToast(app, 'account.signIn.done');
  await app.press(app.t('account.signOut.action'));
  await expectText(app, 'account.signOut.unsynced', {count: 2, number: 2});
  await inspectScreen('account-sign-out');
  await app.press(app.t('common.cancel'));
  await confirmAction(app, 'signOut');

  await signIn(app, 'ilker@example.com');
  await expectText(app, 'account.policy.unsynced', {count: 2, number: 2});
  await inspectScreen('account-policy');
  await app.page
    .getByRole('radio', {name: app.t('account.policy.replace.title')})
    .click();
  await app.press(app.t('account.policy.replace.action'));
  // Every push fails, so this status shows that no record is left to send.
  await expectSyncStatus(app, 'idle');
});
