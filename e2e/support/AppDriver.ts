import {expect} from '@playwright/test';
import {createI18n} from 'i18n/createI18n';
import {
  ENVIRONMENT_KEY,
  SEED_KEY,
  type Environment,
} from '../../dev/preview/environment';
import type {Seed} from '../../dev/preview/seed';
import type {Locator, Page} from '@playwright/test';
import type {Language} from 'i18n/languages';
import type {TabParams} from 'navigation/routes';

export interface LaunchOptions extends Seed {
  environment?: Partial<Environment>;
}

/** Operates one installation of the preview through its visible controls. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language = 'en',
    private readonly textScale = 1,
  ) {
    this.t = createI18n(language).t;
  }

  async launch({environment = {}, ...seed}: LaunchOptions = {}) {
    const settings = {textScale: this.textScale, ...seed.settings};
    await this.page.addInitScript(
      entries => {
        if (localStorage.length === 0) {
          Object.assign(localStorage, entries);
        }
      },
      {
        [ENVIRONMENT_KEY]: JSON.stringify(environment),
        [SEED_KEY]: JSON.stringify({...seed, settings}),
      },
    );
    await this.page.goto('/');
    await this.waitUntilStarted();
  }

  /** Ends the app without notice and starts it again with its stored data. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  async updateEnvironment(changes: Partial<Environment>) {
    await this.page.evaluate(
      ({key, changes}) => {
        localStorage[key] = JSON.stringify({
          ...JSON.parse(localStorage[key]),
          ...changes,
        });
        window.dispatchEvent(new StorageEvent('storage'));
      },
      {key: ENVIRONMENT_KEY, changes},
    );
  }

  async openTab(name: keyof TabParams) {
    await this.getControl('tab', this.t(`common.tabs.${name}`)).click();
  }

  /** A string matches the whole accessible name. An open sheet takes precedence. */
  getControl(
    role: Parameters<Page['getByRole']>[0],
    name: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true})
      .last();
  }

  async press(buttonName: string | RegExp) {
    await this.getControl('button', buttonName).click();
  }

  /** Presses a row or card whose accessible name also contains its details. */
  async pressRow(title: string) {
    await this.page.getByRole('button', {name: title}).first().click();
  }

  async fill(label: string, text: string) {
    await this.getControl('textbox', label).fill(text);
  }

  async goBack() {
    await this.press(this.t('common.back'));
  }

  private async waitUntilStarted() {
    await expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: 60_000,
    });
  }
}
