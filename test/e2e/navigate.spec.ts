import { accountAfter, expect, test } from './support/test';

const WITH_ADDRESS = [{ do: 'edit', id: 's1', address: '14 Station Road' }];

async function navigate(app, { opens = true } = {}) {
  await app.page.evaluate((isOpened) => {
    window.open = (link) => {
      window.lastLink = link;
      return isOpened ? window : null;
    };
  }, opens);
  await app.tap('Navigate');
  return app.page.evaluate(() => window.lastLink);
}

test('Acceptance 10: Navigate opens directions to a shop’s pin', async ({ phone }) => {
  const app = await phone(await accountAfter(WITH_ADDRESS));
  await app.go('Shops', 's1', 'Edit shop');
  await app.fill({ 'Location pin': 'https://www.google.com/maps/@23.8103,90.4125,15z' });
  await app.save();
  expect(await navigate(app)).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=23.8103,90.4125',
  );

  await app.tap('Edit shop');
  await app.tap('Clear pin');
  await app.save();
  expect(await navigate(app)).toBe(
    'https://www.google.com/maps/search/?api=1&query=14%20Station%20Road',
  );
});

test('if no maps app opens, the address is copied', async ({ phone }) => {
  const app = await phone(await accountAfter(WITH_ADDRESS));
  await app.go('Shops', 's1');
  await navigate(app, { opens: false });
  await app.expectText('No maps app opened. The address is copied.');
  expect(await app.clipboard()).toBe('14 Station Road');
});

test('a refused location is explained, and an allowed one becomes the pin', async ({ phone }) => {
  const app = await phone(await accountAfter(), {
    geolocation: { latitude: 23.75, longitude: 90.39 },
  });
  await app.go('Shops', 's1', 'Navigate');
  await app.answer('Edit shop');
  await app.tap('Use my position');
  await app.expectText('Rokor is not allowed to use this phone’s location');
  await app.page.context().grantPermissions(['geolocation']);
  await app.tap('Use my position');
  await expect(app.field('Location pin')).toHaveValue('23.75, 90.39');
});
