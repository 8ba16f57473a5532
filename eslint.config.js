const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each may import only from those after it. Any part that draws may name a route. */
const LAYERS = [['screens'], ['components', 'hooks'], ['store'], ['services'], ['domain']];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((folder) => `./src/${folder}`),
  from: [
    ...LAYERS.slice(0, index + 1).flat(),
    ...(index > 0 ? ['navigation', 'theme', 'i18n'] : []),
  ].map((folder) => `./src/${folder}`),
}));

const MISSING_ON_HERMES = [
  'toSorted',
  'toSpliced',
  'toReversed',
  'groupBy',
  'union',
  'intersection',
  'difference',
];

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'functions/lib']),
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...upwardImports, { target: ['./src', './index.ts'], from: ['./dev', './test'] }],
        },
      ],
      // React Navigation learns the app's routes through an interface that only extends them.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
    files: ['**/*.{ts,tsx}'],
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'process',
        'window',
        'document',
        'structuredClone',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.map((property) => ({ property, message: 'Hermes may lack this.' })),
        { property: 'localeCompare', message: 'It can stall on Android. Use compareText.' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(?!\\.|zod/|date-fns/)' }] }],
    },
  },
  {
    files: ['**/*.js', 'dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
