import type {Page} from '@playwright/test';
import {openSettings} from './support/account';
import {expect, test} from './support/fixtures';
import {getAimValue, openExample, solvePosition} from './support/solveEditor';
import {chooseOption, pickDate} from './support/tracking';

/** Collects the first argument of each call that the stand-in `name` logs. */
function recordCalls(page: Page, name: string): unknown[] {
  const calls: unknown[] = [];
  page.on('console', async message => {
    if (message.text().startsWith(`[stand-in] ${name}`)) {
      const index = calls.push(undefined) - 1;
      calls[index] = await message.args()[1]?.jsonValue();
    }
  });
  return calls;
}

function getReminderSwitch(page: Page) {
  return page.getByRole('switch', {name: 'Practice reminder'});
}

test.describe('reminders', () => {
  let schedules: unknown[];

  test.beforeEach(async ({app, page}) => {
    schedules = recordCalls(page, 'replaceSchedule');
    await app.launch();
    await openSettings(app);
    await getReminderSwitch(page).click();
  });

  test('follow the chosen days and time', async ({app}) => {
    await app.getControl('checkbox', 'Sun').click();
    await app.getControl('checkbox', 'Wed').click();
    await pickDate(app, 'Time', '07:30');
    await expect
      .poll(() => schedules.at(-1))
      .toMatchObject({weekdays: [1, 2, 4, 5, 6], hour: 7, minute: 30});
  });

  test('follow the language', async ({app}) => {
    await chooseOption(app, 'Language', 'Türkçe');
    await expect
      .poll(() => schedules.at(-1))
      .toMatchObject({title: 'Masaya geçme zamanı'});
  });

  test('are cancelled when turned off', async ({page}) => {
    await expect.poll(() => schedules.at(-1)).toMatchObject({hour: 19});
    await getReminderSwitch(page).click();
    await expect.poll(() => schedules.at(-1)).toBeNull();
  });
});

test('a denied notification permission offers the system settings until it is granted', async ({
  app,
  page,
}) => {
  const calls = recordCalls(page, 'openAppSettings');
  await app.launch({environment: {reminderPermission: 'denied'}});
  await openSettings(app);
  await getReminderSwitch(page).click();
  await app.press('Open settings');
  await expect.poll(() => calls).toHaveLength(1);

  await app.updateEnvironment({reminderPermission: 'granted'});
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(app.getText('Notifications are off')).toBeHidden();
});

test('the notation setting changes the aim of a solution', async ({app}) => {
  await app.launch();
  await openSettings(app);
  await chooseOption(app, 'Diamond numbers', 'In tens');
  await app.goBack();
  await app.openTab('Solve');
  await openExample(app, 'corner5');
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText(/^\d\d$/);
});

test('the text size applies at once and after a restart', async ({app}) => {
  await app.launch();
  await openSettings(app);
  await chooseOption(app, 'Text size', '200%');
  await expect(app.getText('Language')).toHaveCSS('font-size', '32px');
  await app.restart();
  await openSettings(app);
  await expect(app.getText('Language')).toHaveCSS('font-size', '32px');
});
