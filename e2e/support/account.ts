import {ApiError} from 'services/api/ApiError';
import {expect} from '@playwright/test';
import {FakeSyncServer} from '../../dev/FakeSyncServer';
import type {AppDriver} from './AppDriver';

/** The browser logs each failed request as an error. */
export const FAILED_REQUEST_PATTERN = /Failed to load resource|WebSocket/;

export async function openSettings(app: AppDriver) {
  await app.openTab('Home');
  await app.press(app.t('settings.title'));
}

export async function requestCode(app: AppDriver, email: string) {
  await app.fill(app.t('account.email.label'), email);
  await app.press(app.t('account.email.send'));
}

export async function enterCode(app: AppDriver, code: string) {
  await app.fill(app.t('account.code.label'), code);
}

export async function expectSyncStatus(app: AppDriver, status: string) {
  await expect(
    app.getText(app.t(`account.status.${status}.title`)),
  ).toBeVisible();
}

/** Confirms an action of the account card, whose row and button share a label. */
export async function confirmAction(
  app: AppDriver,
  action: 'signOut' | 'delete',
) {
  const label = app.t(`account.${action}.action`);
  await app.press(label);
  await app.page.getByRole('dialog').getByRole('button', {name: label}).click();
}

/** Answers the page's API requests from a new fake. Replace members of its `api` to inject failures. */
export async function routeToFakeServer({page}: AppDriver) {
  const server = new FakeSyncServer();
  const {api} = server;
  await page.routeWebSocket('**/api/sync/events', () => {});
  await page.route('**/api/**', async route => {
    const request = route.request();
    const url = new URL(request.url());
    const auth = {token: request.headers().authorization?.split(' ')[1]};
    const handlers = {
      '/api/auth/request-code': () => api.requestCode(request.postDataJSON()),
      '/api/auth/verify': () => api.verifyCode(request.postDataJSON()),
      '/api/auth/sign-out': () => api.signOut(auth),
      '/api/sync/push': () => api.push(auth, request.postDataJSON().records),
      '/api/sync/pull': () => api.pull(auth, url.searchParams.get('since')),
      '/api/account': () => api.deleteAccount(auth),
    };
    try {
      await route.fulfill({json: (await handlers[url.pathname]()) ?? {}});
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      await (error.status === null
        ? route.abort()
        : route.fulfill({status: error.status, json: error.details}));
    }
  });
  return server;
}
