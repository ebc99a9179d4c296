/** The browser preview as a fixture. A test that uses it fails on a console error or an outside request. */
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

export class Preview {
  constructor(readonly page: Page) {}

  /** `parameters` are the preview's URL parameters, such as `data=empty`. */
  async open(parameters = '') {
    await this.page.goto(`/?${parameters}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 120_000 });
  }

  /** A text matches the whole name. Screens further down a stack stay in the page, but hidden. */
  find(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  /** Returns the button whose name contains `text`. */
  findRow(text: string): Locator {
    return this.page.getByRole('button', { name: text }).filter({ visible: true }).first();
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.find(role, name).click();
  }

  openTab(name: string | RegExp) {
    return this.press(name, 'tab');
  }

  enterText(label: string | RegExp, text: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  answerDialog(label: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name: label }).click();
  }

  async chooseFiles(buttonName: string, files: Parameters<Locator['setInputFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await chooser).setFiles(files);
  }
}

export const test = baseTest.extend<{ preview: Preview; allowsConsoleErrors: boolean }>({
  allowsConsoleErrors: [false, { option: true }],
  preview: async ({ page, baseURL, allowsConsoleErrors }, runTest) => {
    const errors: string[] = [];
    const outsideUrls: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !allowsConsoleErrors) errors.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(`${baseURL}/`)) outsideUrls.push(url);
    });

    await runTest(new Preview(page));

    expect(errors).toEqual([]);
    expect(outsideUrls).toEqual([]);
  },
});
