import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/emulators/settings';
import { SAMPLE_LOGIN } from '../../dev/sample/generateBook';
import { PHONE_BUNDLES } from './bundles';

const read = (file) => readFileSync(path.join(PHONE_BUNDLES, file), 'utf8');

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const { bundle, assets } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(read(`${bundle}.map`));
  const found = (pattern) =>
    [...new Set(sources.flatMap((source) => pattern.exec(source)?.[1] ?? []))].sort();

  test('holds the app, and nothing from dev/ or test/', () => {
    expect(sources).toContainEqual(expect.stringMatching(/src\/App\.tsx$/));
    expect(found(/^\/?(src|dev|test)\//)).toEqual(['src']);
    expect(
      found(/node_modules\/(react-native-web|idb-keyval|@noble|firebase-admin|rokor-dev)\//),
    ).toEqual([]);
    expect(
      [PROJECT_ID, ...Object.values(SAMPLE_LOGIN)].filter((secret) =>
        read(bundle).includes(secret),
      ),
    ).toEqual([]);
  });

  test('holds only the fonts, icon set and date locales in use', () => {
    // Three weights each of Inter and Noto Sans Bengali, one of Playfair Display, and Ionicons.
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(8);
    expect(found(/glyphmaps\/(\w+)/)).toEqual(['Ionicons']);
    expect(found(/date-fns\/locale\/([a-z][\w-]*)/)).toEqual(['bn', 'en-US']);
  });
});
