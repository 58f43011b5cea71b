import {defineConfig} from '@playwright/test';
import {LANGUAGES} from 'i18n/languages';
import {VIEWPORTS} from './e2e/support/browser';
import type {AppOptions} from './e2e/support/fixtures';
import baseConfig from './playwright.config';

/** Runs the screen tests at each size, language and text scale, and saves PNG files. */
export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: 'e2e/screens',
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    LANGUAGES.flatMap(language =>
      [1, 2].map(textScale => {
        const name = `${sizeName}-${language}${textScale === 2 ? '-200' : ''}`;
        return {
          name,
          use: {
            viewport,
            language,
            textScale,
            screenshotDirectory: `screenshots/${name}`,
          },
        };
      }),
    ),
  ),
});
