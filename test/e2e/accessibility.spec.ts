import { AxeBuilder } from '@axe-core/playwright';
import { generateBook } from '../../dev/sample/generateBook';
import { TODAY } from '../support/TestBook';
import { accountWith } from './support/phones';
import { expect, test } from './support/test';
import { tourBook, tourNewAccount, tourTroubles } from './support/tour';

const checkWithAxe =
  ({ page }) =>
  async (screen) => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        screen,
      )
      .toEqual([]);
  };

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['bn', 'dark'],
]) {
  test(`axe finds nothing serious on any screen of a full book, in ${language} and ${colorScheme}`, async ({
    phone,
  }) => {
    const app = await phone(
      await accountWith(generateBook({ seed: 1, size: 300, lastDay: TODAY })),
      { language, colorScheme },
    );
    await tourBook(app, checkWithAxe(app));
  });
}

for (const tour of [tourNewAccount, tourTroubles]) {
  test(`axe finds nothing serious on ${tour.name}`, async ({ phone }) => {
    const app = await phone();
    await tour(app, checkWithAxe(app));
  });
}
