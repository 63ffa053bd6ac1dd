/** Maps each directory of src/ to the other paths in src/ that it may import. */
const LAYERS = {};
LAYERS.assets = [];
LAYERS.utils = [];
LAYERS.model = ['assets', 'utils'];
LAYERS.platform = ['model', ...LAYERS.model];
LAYERS.i18n = ['model', ...LAYERS.model];
LAYERS.theme = ['model', ...LAYERS.model];
LAYERS.stores = ['services/db', 'platform', ...LAYERS.platform];
LAYERS.services = ['stores', 'i18n', 'theme', ...LAYERS.stores];
LAYERS.contexts = ['services', ...LAYERS.services];
LAYERS.hooks = ['contexts', 'navigation/routes.ts', ...LAYERS.contexts];
LAYERS.components = ['hooks', ...LAYERS.hooks].filter(
  path => !path.startsWith('services'),
);
LAYERS.screens = ['components', ...LAYERS.components];
LAYERS.navigation = ['screens', ...LAYERS.screens];

const LAYER_ZONES = Object.entries(LAYERS).map(([layer, allowedPaths]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedPaths],
  message: `src/${layer} may import only: ${
    allowedPaths.join(', ') || 'its own files'
  }.`,
}));

const ROOT_COMPONENT_ZONE = {
  target: './src',
  from: './App.tsx',
  message: 'src/ must not import App.tsx.',
};

const NATIVE_ADAPTER_ZONE = {
  target: ['./App.tsx', './dev', './src/platform/*.{ts,tsx}'].concat(
    Object.keys(LAYERS)
      .filter(layer => layer !== 'platform')
      .map(layer => `./src/${layer}`),
  ),
  from: './src/platform/native',
  message: 'Only index.js imports the native adapters; use AppDependencies.',
};

const createExclusionZone = directories => ({
  target: ['./src', './App.tsx', './index.js'],
  from: directories.map(directory => `./${directory}`),
  message: `App code must not import from: ${directories.join(', ')}.`,
});
const TOOLING_DIRECTORIES = ['benchmarks', 'dev', 'e2e', 'scripts', 'server'];

const NATIVE_LIBRARIES = {
  group: [
    '@invertase/react-native-apple-authentication',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-modules',
    'react-native-quick-base64',
    'react-native-quick-crypto',
    'react-native-sqlite-storage',
  ],
  message: 'Only src/platform/native imports a native-only library.',
};

const REACT_AND_IO_LIBRARIES = {
  group: [
    '@react-native*',
    '@react-navigation',
    'axios',
    'node:*',
    'react',
    'react-*',
    'zustand',
  ],
  message: 'src/model and src/utils import neither React nor any I/O.',
};

const COLOR_SYNTAX = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?[(])/i';
const COLOR_NAME =
  '/^(white|black|gr[ae]y|red|green|blue|yellow|orange|purple|pink)$/';
const COLOR_LITERALS = [
  `Literal[value=${COLOR_SYNTAX}]`,
  `TemplateElement[value.raw=${COLOR_SYNTAX}]`,
  `Property[key.name=/color$/i] > Literal[value=${COLOR_NAME}]`,
  `JSXAttribute[name.name=/(color|fill|stroke)$/i] > Literal[value=${COLOR_NAME}]`,
].map(selector => ({selector, message: 'Define colours in src/theme.'}));

const DIRECT_DATA_ACCESS = [
  'ImportDeclaration[importKind="value"][source.value=/services/]:not([source.value=/(Actions|Repository|appServices|appEvents|dataDeletion)$/])',
  'ImportDeclaration[source.value=/Repository$/] > ImportSpecifier[imported.name!=/^(load|[A-Z])/]',
  'Identifier[name=/^(saveEdit|recordChanges|enqueueChanges|executeBatch)$/]',
  'CallExpression[callee.property.name="query"]',
].map(selector => ({
  selector,
  message: 'Write through a named action, and read through a repository.',
}));

// The `lib` of tsconfig.json excludes the other APIs that Hermes lacks.
const INTL_MISSING_IN_HERMES = [
  'DisplayNames',
  'Locale',
  'RelativeTimeFormat',
].map(property => ({object: 'Intl', property, message: 'Hermes lacks it.'}));

const TEST_FILES = ['*.test.{ts,tsx}', '*.spec.ts', 'test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...LAYER_ZONES,
          ROOT_COMPONENT_ZONE,
          NATIVE_ADAPTER_ZONE,
          createExclusionZone([...TOOLING_DIRECTORIES, 'test']),
        ],
      },
    ],
    'no-restricted-imports': ['error', {patterns: [NATIVE_LIBRARIES]}],
  },
  overrides: [
    {
      files: ['*.{ts,tsx,mts}'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.{ts,tsx,mts}'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/theme/**', ...TEST_FILES],
      rules: {'no-restricted-syntax': ['error', ...COLOR_LITERALS]},
    },
    {
      files: ['src/{hooks,components,screens,navigation}/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          ...COLOR_LITERALS,
          ...DIRECT_DATA_ACCESS,
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {'no-restricted-properties': ['error', ...INTL_MISSING_IN_HERMES]},
    },
    {
      files: ['src/model/**', 'src/utils/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'],
        'no-restricted-imports': [
          'error',
          {patterns: [NATIVE_LIBRARIES, REACT_AND_IO_LIBRARIES]},
        ],
      },
    },
    {
      files: ['src/platform/native/**'],
      rules: {'no-restricted-imports': 'off'},
    },
    {
      files: TEST_FILES,
      env: {jest: true},
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              NATIVE_ADAPTER_ZONE,
              createExclusionZone(TOOLING_DIRECTORIES),
            ],
          },
        ],
      },
    },
  ],
};
