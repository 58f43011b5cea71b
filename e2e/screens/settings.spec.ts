import {openSettings} from '../support/account';
import {expect, test} from '../support/fixtures';
import {scrollToText} from '../support/tracking';

test('Settings', async ({app, inspectScreen}) => {
  await app.launch({environment: {reminderPermission: 'denied'}});
  await openSettings(app);
  await inspectScreen('settings');
  for (const key of ['language', 'notation', 'textSize'] as const) {
    await app.pressRow(`${app.t(`settings.${key}`)}, `);
    await inspectScreen(`settings-${key}`);
    await app.press(app.t('common.close'));
  }

  await app.page
    .getByRole('switch', {name: app.t('settings.reminders.enable')})
    .click();
  await expect(
    app.getText(app.t('settings.reminders.deniedTitle')),
  ).toBeVisible();
  await scrollToText(app, app.t('settings.reminders.title'));
  await inspectScreen('settings-reminders');

  await app.page
    .getByRole('switch', {name: app.t('settings.highContrast')})
    .click();
  await scrollToText(app, app.t('settings.highContrast'));
  await inspectScreen('settings-high-contrast');
});

test('About', async ({app, inspectScreen}) => {
  await app.launch();
  await openSettings(app);
  await app.press(app.t('settings.about.title'));
  await inspectScreen('about');
  await app.press(app.t('settings.about.sources'));
  await scrollToText(app, app.t('settings.about.sources'));
  await inspectScreen('about-sources');
  await app.press(app.t('settings.about.libraries'));
  await app.pressRow('axios');
  await inspectScreen('about-license');
});
