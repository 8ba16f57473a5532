import { parse } from 'csv-parse/sync';
import { accountAfter, due, expect, test } from './support/test';

const DUES = [
  { do: 'edit', id: 'b', name: '=রফিক, "Jr"' },
  due('d1', '500'),
  due('d2', '70.50'),
  due('d3', '9', { sr: 'b' }),
];

test('Acceptance 9: SR-wise outstanding exports a CSV with one row per SR', async ({ phone }) => {
  const app = await phone(await accountAfter(DUES));
  await app.go('More', 'Reports', 'SR-wise outstanding');
  const { name, bytes } = await app.download('Export CSV');
  expect(name).toBe('rokor-sr-outstanding-2026-07-01-to-2026-07-31.csv');
  expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
    { SR: 'a', Outstanding: '570.50' },
    { SR: `'=রফিক, "Jr"`, Outstanding: '9.00' },
  ]);
});

test('a report exports as a picture, and with no rows it cannot be exported', async ({ phone }) => {
  const app = await phone(await accountAfter(DUES));
  await app.go('Home', 'Reports', 'Trend charts');
  const { bytes } = await app.download('Export PNG');
  expect({ format: bytes.toString('ascii', 1, 4), width: bytes.readUInt32BE(16) }).toEqual({
    format: 'PNG',
    width: 360,
  });

  await app.choose('Dates', 'Last month');
  await app.expectText('No records for these filters');
  for (const button of ['Export PNG', 'Export CSV']) await expect(app.find(button)).toBeDisabled();
});
