const {readdirSync} = require('node:fs');

const SHARED_BY_UI = ['theme', 'i18n', 'assets'];

/** Top to bottom. A folder may import from its own row and from those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['context'],
  SHARED_BY_UI,
  ['services'],
  ['domain'],
  ['utils'],
  ['types'],
].map(row => row.map(folder => `src/${folder}`));

const SCREEN_AREAS = readdirSync(`${__dirname}/src/screens`);

/** The register shows the menu image as one of its modes. */
const EMBEDDED = {register: ['menu/MenuRegister.tsx']};

const IMPORT_ZONES = [
  ...SCREEN_AREAS.map(area => ({
    target: `src/screens/${area}`,
    from: 'src/screens',
    except: [area, ...(EMBEDDED[area] ?? [])],
    message: 'What two areas share belongs in components.',
  })),
  ...LAYERS.map((row, depth) => ({
    target: row,
    from: ['App.tsx', 'index.js', ...LAYERS.slice(0, depth).flat()],
    message:
      'Imports run one way: navigation → screens → components → context → services → domain → types.',
  })),
  {
    target: [
      'App.tsx',
      'dev/**',
      'src/!(services)/**',
      'src/services/*',
      'src/services/!(device)/**',
    ],
    from: 'src/services/device',
    message:
      'Only index.js builds the device services. The rest are handed them.',
  },
  {
    target: ['App.tsx', 'index.js', 'src'],
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'The app ships without its tooling.',
  },
];

const OFFLINE = 'The app makes no network calls.';
const NOT_IN_HERMES = 'Hermes lacks it.';
const NOT_ON_PHONES = 'It belongs to a browser or to Node, not to a phone.';

const BANNED_GLOBALS = {
  [OFFLINE]: ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
  [NOT_IN_HERMES]: ['structuredClone', 'TextDecoder', 'crypto', 'Worker'],
  [NOT_ON_PHONES]: [
    'window',
    'document',
    'navigator',
    'location',
    'localStorage',
    'sessionStorage',
    'indexedDB',
    'process',
    'Buffer',
    '__dirname',
    '__filename',
  ],
  'Name the global itself, so that it can be checked.': [
    'global',
    'globalThis',
    'self',
  ],
};

/** `name` is a property of any object, and `Object.name` of that one. */
const BANNED_PROPERTIES = {
  [OFFLINE]: ['downloadFile', 'uploadFiles'],
  [NOT_IN_HERMES]: [
    'toSorted',
    'formatToParts',
    'Object.groupBy',
    'Map.groupBy',
    'Intl.PluralRules',
  ],
  'It can stall on Android. Use compareText.': ['localeCompare'],
  'It exists only in a browser. Use absoluteFill.': ['absoluteFillObject'],
};

const BANNED_IMPORTS = {
  paths: [
    {
      name: 'react-native',
      importNames: ['Alert'],
      message: 'Use the app’s own dialogs.',
    },
    {
      name: 'react-native-fs',
      importNames: BANNED_PROPERTIES[OFFLINE],
      message: OFFLINE,
    },
    ...['@rneui/base', '@rneui/themed'].map(name => ({
      name,
      importNames: ['Image', 'Avatar', 'Tile', 'TabView', 'SpeedDial', 'Icon'],
      message: 'It breaks on this version of React Native.',
    })),
  ],
  patterns: [
    {group: ['react-dom', 'react-native-web'], message: NOT_ON_PHONES},
    {group: ['@rneui/*/*'], message: 'Import from the package itself.'},
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/ios',
    '/build',
    '/coverage',
    '/test-results',
    '/vendor',
    '!.*.js',
  ],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    // The SCC shortcut reads from disk, so it misses a circle that unsaved text closes.
    'import/no-cycle': ['error', {ignoreExternal: true, disableScc: true}],
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: IMPORT_ZONES},
    ],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
    },
    {files: ['*.mts', 'scripts/**'], env: {node: true}},
    {
      files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx,mts}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['./App.tsx', './index.js', 'src/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': ['error', BANNED_IMPORTS],
        'no-restricted-globals': [
          'error',
          ...Object.entries(BANNED_GLOBALS).flatMap(([message, names]) =>
            names.map(name => ({name, message})),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...Object.entries(BANNED_PROPERTIES).flatMap(([message, names]) =>
            names.map(name => {
              const [property, object] = name.split('.').reverse();
              return {object, property, message};
            }),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: [
              'BinaryExpression[left.property.name="OS"][right.value="web"]',
              'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
            ].join(),
            message: 'The app never asks whether it runs in a browser.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react', 'react-*', '@*/*'],
                message: 'Rules are pure: no React and no I/O.',
              },
            ],
          },
        ],
      },
    },
  ],
};
