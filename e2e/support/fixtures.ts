import AxeBuilder from '@axe-core/playwright';
import {test as base, expect, type Page} from '@playwright/test';
import type {Language} from 'i18n/languages';
import {AppDriver} from './AppDriver';
import {findClippedText} from './findClippedText';

export interface AppOptions {
  language: Language;
  textScale: number;
  /** When set, `inspectScreen` saves a screenshot instead of scanning. */
  screenshotDirectory: string | null;
}

interface Fixtures {
  /** Fails the test if the page logs an error. */
  app: AppDriver;
  /** Console errors that the test provokes on purpose. */
  expectedErrorPattern: RegExp | null;
  inspectScreen(name: string, options?: {isDragging: boolean}): Promise<void>;
}

async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 300)}`),
    );
}

export const test = base.extend<AppOptions & Fixtures>({
  language: ['en', {option: true}],
  textScale: [1, {option: true}],
  screenshotDirectory: [null, {option: true}],
  expectedErrorPattern: [null, {option: true}],
  locale: ({language}, use) => use(language),

  app: async ({page, language, textScale, expectedErrorPattern}, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await use(new AppDriver(page, language, textScale));
    expect(errors.filter(error => !expectedErrorPattern?.test(error))).toEqual(
      [],
    );
  },

  inspectScreen: ({page, screenshotDirectory}, use) =>
    use(async (name, options) => {
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        // Deferred content and measured layouts render after the first frame.
        await new Promise(resolve =>
          requestIdleCallback(resolve, {timeout: 2000}),
        );
        await new Promise(requestAnimationFrame);
        await document.fonts.ready;
        const finiteAnimations = document
          .getAnimations()
          .filter(({effect}) => effect?.getTiming().iterations !== Infinity);
        await Promise.allSettled(
          finiteAnimations.map(({finished}) => finished),
        );
      });
      expect.soft(await findClippedText(page), name).toEqual([]);
      if (screenshotDirectory === null) {
        expect.soft(await findSeriousViolations(page), name).toEqual([]);
      } else {
        if (!options?.isDragging) {
          // A phone has no hover state.
          await page.mouse.move(0, 0);
        }
        await page.screenshot({path: `${screenshotDirectory}/${name}.png`});
      }
    }),
});

export {expect};
