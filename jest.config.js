const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  // The first render of a suite includes Babel's cold transform of React Native.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/__tests__/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/__tests__/App.test.tsx']),
  ],
};
