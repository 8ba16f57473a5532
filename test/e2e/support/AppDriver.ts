import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { createI18n } from '../../../src/i18n/createI18n';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
/** A control's label starts with its title, and may go on to say what it holds. */
const titled = (title) =>
  typeof title === 'string' ? new RegExp(`^${escaped(title)}($|[,:] )`) : title;

/** Uses the app as a person would: by the roles and labels of what is on the screen. */
export class AppDriver {
  tapCount = 0;
  readonly t;

  constructor(
    readonly page: Page,
    language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  find(title, role = 'button') {
    return this.page.getByRole(role, { name: titled(title) }).first();
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  field(label) {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  async tap(title, role = 'button') {
    this.tapCount += 1;
    await this.find(title, role).click();
  }

  async answer(title, role = 'button') {
    this.tapCount += 1;
    await this.dialog
      .getByRole(role, { name: titled(title) })
      .first()
      .click();
  }

  async choose(picker, option) {
    await this.tap(new RegExp(`^${escaped(picker)}: `));
    await this.answer(option, 'radio');
  }

  async fill(fields) {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  async search(text) {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async pickDate(day, label = 'Date') {
    await this.tap(label);
    await this.dialog.locator('input').fill(day);
    await this.answer('OK');
  }

  /** Presses Save, answers a confirmation if one is expected, and waits for the form to close. */
  async save(confirmation?) {
    const button = await this.find(/^Save(?! and next)/).elementHandle();
    this.tapCount += 1;
    await button.click();
    if (confirmation) {
      await expect(this.dialog).toContainText(confirmation);
      await this.answer('Save anyway');
    }
    await button.waitForElementState('hidden');
  }

  back() {
    return this.tap(new RegExp(`^(${this.t('common.back')}|${this.t('common.close')})$`));
  }

  /** Goes back as far as the tabs, opens one, and taps on from there. */
  async go(tab, ...path) {
    while (!(await this.page.getByRole('tablist').isVisible())) await this.back();
    await this.tap(tab, 'tab');
    for (const title of path) await this.tap(title);
  }

  async signIn({ email, password }, button = this.t('auth.signIn')) {
    await this.fill({ [this.t('auth.email')]: email, [this.t('auth.password')]: password });
    await this.tap(button);
  }

  async register(login, market) {
    await this.tap('Create account');
    await this.signIn(login, 'Create account');
    await this.field('Market name').waitFor();
    await this.setOffline(true);
    await this.fill({ 'Market name': market });
    await this.tap('Open my book');
    await this.page.getByRole('tablist').waitFor();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  async synced(timeout = 60_000) {
    await expect(this.find(this.t('sync.synced'))).toBeVisible({ timeout });
  }

  /** Tiles and rows are buttons; the figures on a dark card, and plain facts, are groups. */
  async expectFigures(figures, role = 'button') {
    for (const [title, amount] of Object.entries(figures)) {
      await expect(this.find(new RegExp(`^${escaped(title)}, `), role)).toHaveAccessibleName(
        titled(`${title}, ${amount}`),
      );
    }
  }

  async expectText(...texts) {
    for (const text of texts) await expect(this.text(text)).toBeVisible();
  }

  async download(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  clipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
