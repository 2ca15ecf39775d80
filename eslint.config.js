import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** A layer may import only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'utils'];
const PHONE_FILES = ['index.js', 'AppRoot.jsx', `{${APP_LAYERS}}/**`, 'functions/src/domain/**'];
const PRODUCT_PATHS = ['index.js', 'AppRoot.jsx', 'app.config.js', ...APP_LAYERS, 'functions', 'scripts'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({ target: layer, from: APP_LAYERS.slice(0, index + 1) })),
  { target: APP_LAYERS, from: 'functions', except: ['./src/domain'] },
  { target: 'functions', from: [...APP_LAYERS, 'scripts', 'locales'] },
  { target: 'functions/src/domain', from: 'functions/src', except: ['./domain'] },
  { target: PRODUCT_PATHS, from: ['dev', 'tests', 'benchmarks'] },
];

const propertiesMissingInHermes = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'It is undefined on the phone.' }));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '{,dev/}{android,ios}']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/extensions': ['error', 'ignorePackages'],
      // These rules parse every imported package, and misreport the CommonJS ones.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  { ignores: PHONE_FILES, languageOptions: { globals: globals.node } },
  { files: PHONE_FILES, rules: { 'no-restricted-properties': ['error', ...propertiesMissingInHermes] } },
  {
    files: ['tests/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    languageOptions: { globals: { testHost: 'readonly' } },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] }] },
  },
]);
