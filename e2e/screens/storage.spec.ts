import {expect, test} from '../support/fixtures';
import {openExample} from '../support/solveEditor';

test('a failed read shows a retry screen that recovers', async ({
  app,
  inspectScreen,
}) => {
  await app.launch();
  await app.updateEnvironment({storageFailure: 'read'});
  await app.restart();
  await expect(app.getText(app.t('common.storage.readFailed'))).toBeVisible();
  await inspectScreen('storage-read-failed');

  await app.updateEnvironment({storageFailure: 'none'});
  await app.press(app.t('common.retry'));
  await expect(app.getControl('tab', app.t('common.tabs.Home'))).toBeVisible();
});

test('a failed write shows a banner until a retry succeeds', async ({
  app,
  inspectScreen,
}) => {
  const banner = app.getText(app.t('common.storage.writeFailed'));
  await app.launch();
  await app.openTab('Solve');
  await app.updateEnvironment({storageFailure: 'write'});
  await openExample(app, 'plus');
  await expect(banner).toBeVisible();
  await inspectScreen('storage-write-failed');

  await app.updateEnvironment({storageFailure: 'none'});
  await expect(banner).toBeHidden();
});
