const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/{acceptance,browser,durability,helpers,screens,screenshots,setup,simulation}/**',
];

/** Each layer may import the layers after it, and none before it. */
const LAYERS = ['screens', 'components', 'state', 'services', 'database', 'domain'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: './src/ui', from: LAYERS.map((layer) => `./src/${layer}`) },
  { target: ['./src/services', './src/database', './src/domain'], from: './src/ui' },
  { target: './src/i18n', from: ['./src/screens', './src/components', './src/state'] },
  { target: './src/domain', from: './src/platform' },
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './bench'] },
];

const NATIVE_SERVICE_IMPORTS = {
  group: [
    '@op-engineering/*',
    '@expo/ui',
    'expo',
    'expo-*',
    '!expo-image',
    '!expo-status-bar',
    'react-native-webview',
    '**/platform/native/*',
  ],
  message: 'Device services arrive through Dependencies. Adapters belong in src/platform/native.',
};

const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
};

const TOOLKIT_BARREL_IMPORTS = {
  regex: '^es-toolkit(/\\w+)?$',
  message: 'Import es-toolkit/<category>/<name>; a category import bundles all its functions.',
};

function restrictReactNativeImports(importNames) {
  const reactNativeImports = {
    name: 'react-native',
    importNames: ['Alert', 'AppState', 'Linking', 'Share', ...importNames],
    message: 'Use the design system in src/ui, or a service from Dependencies.',
  };
  return [
    'error',
    {
      paths: [ICON_ROOT_IMPORT, reactNativeImports],
      patterns: [NATIVE_SERVICE_IMPORTS, TOOLKIT_BARREL_IMPORTS],
    },
  ];
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results', 'coverage'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'ignore',
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
      // tsc checks these, and they are slow because they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Adapters implement asynchronous interfaces over synchronous libraries.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'navigator', 'Buffer', '__DEV__'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request of its own.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
        ),
        ...['formatToParts', 'toRelative', 'toSorted'].map((property) => ({
          property,
          message: 'It is missing or wrong in Hermes.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: { '@typescript-eslint/no-restricted-imports': restrictReactNativeImports([]) },
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictReactNativeImports([
        'Button',
        'Pressable',
        'Switch',
        'Text',
        'TextInput',
        'TouchableOpacity',
      ]),
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'dev/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', process: 'readonly' } },
  },
]);
