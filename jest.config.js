const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
};
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@legendapp',
  'nativewind',
  'standard-navigation',
];
const roots = ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'];

/** Returns a project that runs the `*.test.tsx` files against the React Native of `platform`. */
function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper,
    roots,
  };
}

module.exports = {
  // With a cold cache, the first route test of a worker also transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.tsx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            plugins: ['@babel/plugin-transform-dynamic-import'],
          },
        ],
      },
      moduleNameMapper,
      roots,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
