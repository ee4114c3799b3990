import { findForbiddenSources } from './find-forbidden-sources';

test.each([
  '/dev/index.tsx',
  '/test/build-sheet.ts',
  'scripts/sqlite/sql-js-connection.ts',
  '/src/app/index.test.tsx',
  '/node_modules/expo-updates/build/index.js',
  '/node_modules/a/node_modules/@sentry/core/index.js',
  '/node_modules/webfontloader/webfontloader.js',
])('%s is forbidden', (source) => {
  expect(findForbiddenSources([source])).toEqual([source]);
});

test.each([
  '/index.tsx',
  '/src/device/files.ts',
  '/node_modules/react-native/scripts/index.js',
  '/node_modules/expo-font/build/index.js',
  '/node_modules/@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf',
])('%s is allowed', (source) => {
  expect(findForbiddenSources([source])).toEqual([]);
});
