const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Directories of `src/`, from the top layer down. A directory never imports a higher layer. */
const LAYERS = [
  ['app'],
  ['shell'],
  ['features'],
  ['components', 'stores', 'queries', 'export'],
  ['ui', 'i18n'],
  ['device'],
  ['render'],
  ['storage', 'content'],
  ['services'],
  ['sheet', 'strokes', 'pinyin', 'calendar'],
];
const PURE_DIRECTORIES = LAYERS.at(-1);
const FEATURES = readdirSync(join(__dirname, 'src/features'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const importZones = [
  ...LAYERS.slice(1).map((directories, index) => ({
    target: directories.map((directory) => `src/${directory}`),
    from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `src/${name}`)),
    message: 'Imports point down the layers of docs/architecture.md.',
  })),
  ...FEATURES.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'A feature does not import another; move the shared code to a lower layer.',
  })),
  {
    target: LAYERS.flat()
      .filter((directory) => directory !== 'device')
      .map((directory) => `src/${directory}`),
    from: 'src/device',
    message: 'Use the device through Services.',
  },
  { target: 'src', from: ['dev', 'test', 'e2e', 'scripts'], message: 'src/ ships without it.' },
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: Metro bundles every module of a barrel.',
}));
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(print|sharing|file-system|image-picker|image-manipulator|sqlite|haptics|crypto)|react-native-view-shot|@react-native-ml-kit)',
  message: 'Only src/device imports this package.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|@expo|drizzle-orm|node:)',
  message: 'The pure layer has no React and no I/O.',
};

const RESTRICTED_SYNTAX = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes has no toSorted; use sortBy from es-toolkit.',
  },
  {
    selector: 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes has no groupBy; use groupBy from es-toolkit.',
  },
  {
    selector: 'MemberExpression[object.name="Intl"][property.name="Segmenter"]',
    message: 'Hermes has no Intl.Segmenter.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
    message: 'Hermes has no iterator helpers; spread the iterator into an array.',
  },
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a style function on native; use active: classes.',
  },
  {
    selector:
      'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    message: 'className has no effect on an animated view; use style.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Pass a stand-in from dev/ through Services.',
  },
];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', 'generated', '.expo'] },
  expoConfig,
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'max-lines': ['error', 250],
      // tsc checks these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEVICE_IMPORTS] }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [IMPURE_IMPORTS] }],
    },
  },
]);
