import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {expect, test} from '../support/fixtures';
import {openLesson} from '../support/lessons';

test('each system has a lesson', async ({app, inspectScreen}) => {
  await app.launch();
  await app.openTab('Solve');
  for (const systemId of SYSTEM_IDS) {
    await openLesson(app, systemId);
    await expect(
      app.getText(app.t(`lessons.${systemId}.summary`)),
    ).toBeVisible();
    await expect(app.page.getByText('{{')).toHaveCount(0);
    await inspectScreen(`lesson-${systemId}`);
    if (systemId === 'corner5') {
      for (const section of ['steps', 'mistakes'] as const) {
        await app
          .getControl('heading', app.t(`lessons.sections.${section}`))
          .evaluate(heading => heading.scrollIntoView());
        await inspectScreen(`lesson-${systemId}-${section}`);
      }
    }
    await app.press(app.t('lessons.tryIt'));
  }
});
