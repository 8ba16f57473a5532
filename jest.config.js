const {
  transformIgnorePatterns: [expoPackages],
} = require('jest-expo/jest-preset');

// East of UTC, the hours after midnight show up any day that is read from an instant's ISO form.
process.env.TZ = 'Asia/Dhaka';

const inNode = (displayName, folders) => ({
  displayName,
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/@(${folders})/**/*.test.ts`],
  transform: { '\\.tsx?$': '<rootDir>/test/support/transform.js' },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    expoPackages.replace(
      '(?!(',
      '(?!(immer|react-redux|@reduxjs|uuid|@shopify|@gorhom|@?firebase|',
    ),
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    inNode('node', 'domain|formats|i18n|scenarios|simulator|storage|sync'),
    inNode('cloud', 'cloud'),
    inNode('build', 'build'),
    onPhone('android'),
    onPhone('ios'),
  ],
};
