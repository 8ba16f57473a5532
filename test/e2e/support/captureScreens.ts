import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { generateBook, SAMPLE_BOOK } from '../../../dev/sample/generateBook';
import { chromiumOptions } from '../../../dev/tools/loopback';
import { ROOT } from '../../../dev/tools/paths';
import { MAX_AMOUNT } from '../../../src/domain/money/currencies';
import { TEXT_LIMITS } from '../../../src/domain/records/fields';
import { accountWith, openPhone } from './phones';
import { tourBook, tourNewAccount, tourTroubles } from './tour';

/** Long enough for a sheet to slide in. */
const SETTLE_MS = 250;

/** Every name at its longest, and every due, receipt and deposit at the largest amount. */
function atTheLimits(record) {
  const longest = (name) => `${name} `.repeat(TEXT_LIMITS.name).slice(0, TEXT_LIMITS.name).trim();
  if ('name' in record) return { ...record, name: longest(record.name) };
  if (record.type === 'collection') return { ...record, appliedToDue: record.amount, toFund: 0 };
  return { ...record, ['value' in record ? 'value' : 'amount']: MAX_AMOUNT };
}

const SETS = {
  'en-320': { width: 320, height: 640 },
  'bn-320': { width: 320, height: 640, language: 'bn' },
  'en-412': { width: 412, height: 892 },
  'bn-412': { width: 412, height: 892, language: 'bn' },
  dark: { colorScheme: 'dark' },
  limits: { width: 320, height: 640, isAtTheLimits: true },
};

async function captureSet(browser, name) {
  const { isAtTheLimits, ...phone } = SETS[name];
  const folder = path.join(ROOT, 'screenshots', name);
  rmSync(folder, { recursive: true, force: true });
  let count = 0;
  const fileFor = (screen) =>
    path.join(folder, `${String(++count).padStart(2, '0')}-${screen}.png`);

  async function tourSample(app, visit) {
    await app.signIn(
      await accountWith(
        isAtTheLimits
          ? generateBook({ seed: 1, size: 150, days: 8 }).map(atTheLimits)
          : generateBook(SAMPLE_BOOK),
      ),
    );
    await app.synced();
    await tourBook(app, visit);
    for (const report of ['shopDue', 'trends']) {
      await app.tap(app.t(`report.${report}.title`));
      await app.page.waitForTimeout(SETTLE_MS);
      writeFileSync(
        fileFor(`exported-${report}`),
        (await app.download(app.t('reports.export.png'))).bytes,
      );
      await app.back();
    }
  }

  for (const tour of isAtTheLimits ? [tourSample] : [tourSample, tourNewAccount, tourTroubles]) {
    const app = await openPhone(browser, phone);
    await tour(app, async (screen) => {
      await app.page.waitForTimeout(SETTLE_MS);
      await app.page.screenshot({ path: fileFor(screen) });
    });
    await app.page.context().close();
  }
  console.log(`${count} screens in screenshots/${name}`);
}

/** Captures the named sets, or all of them. */
export async function captureScreens(names) {
  const waiting = names.length > 0 ? [...names] : Object.keys(SETS);
  if (!waiting.every((name) => name in SETS))
    throw new Error(`The sets are: ${Object.keys(SETS).join(', ')}.`);
  const browser = await chromium.launch(chromiumOptions());
  const work = async () => {
    while (waiting.length > 0) await captureSet(browser, waiting.shift());
  };
  await Promise.all([work(), work()]);
  await browser.close();
}
