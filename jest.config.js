const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

function createScreenProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@gluestack-ui|standard-navigation|nanoid|react-error-boundary))',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
