import { createAccountWith } from '../../../dev/emulators/admin';
import { newLogin } from '../../cloud/emulated';
import { APP_URL, TEST_PORTS } from '../../support/ports';
import { AppDriver } from './AppDriver';

export async function accountWith(records) {
  const login = newLogin();
  return { ...login, uid: await createAccountWith(TEST_PORTS, login, [...records]) };
}

/** A browser context of its own, as each phone has its own disk. */
export async function openPhone(
  browser,
  { language = 'en', width = 360, height = 740, now, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    locale: `${language}-BD`,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  if (now) await context.clock.install({ time: now });
  const page = await context.newPage();
  await page.goto(APP_URL);
  return new AppDriver(page, language);
}
