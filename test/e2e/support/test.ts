import { test as base, expect } from '@playwright/test';
import { adminOf } from '../../../dev/emulators/admin';
import { TEST_PORTS } from '../../support/ports';
import { TestBook, TODAY } from '../../support/TestBook';
import { accountWith, openPhone } from './phones';

export { expect };

export const admin = () => adminOf(TEST_PORTS);

/** An account with a scenario's markets, SRs and shops, and whatever these steps add. */
export const accountAfter = (steps = []) => accountWith(new TestBook(steps).allStored());

export const due = (id, amount, more = {}) => ({
  do: 'due',
  id,
  shop: 's1',
  sr: 'a',
  amount,
  ...more,
});

/** Leaves the page itself in reach, so that it can be reloaded. */
export const blockFirebase = (app, handle = (route) => route.abort()) =>
  app.page.context().route(({ port }) => Number(port) !== TEST_PORTS.app, handle);

export const test = base.extend({
  /** Opens a phone in Dhaka on the day that test books end, signed in if given an account. */
  phone: async ({ browser }, provide) => {
    const apps = [];
    const crashes = [];
    await provide(async (account, options) => {
      const app = await openPhone(browser, {
        timezoneId: 'Asia/Dhaka',
        now: `${TODAY}T18:00:00+06:00`,
        ...options,
      });
      app.page.on('pageerror', (error) => crashes.push(error));
      apps.push(app);
      if (account) {
        await app.signIn(account);
        await app.synced();
      }
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});
