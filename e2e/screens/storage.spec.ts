import {expect, test} from '../support/fixtures';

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
