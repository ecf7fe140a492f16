const shorthand = { '^@/(.*)$': '<rootDir>/apps/wristwand/$1' };
const transform = { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] };
const inNode = { testEnvironment: 'node', moduleNameMapper: shorthand, transform };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/{packages,dev}/**/*.test.ts',
        '<rootDir>/apps/wristwand/__tests__/{session,utils}/**/*.test.ts',
      ],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      transform,
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/apps/wristwand/__tests__/{platform,screens}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReanimated.ts'],
      moduleNameMapper: {
        ...shorthand,
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
    { ...inNode, displayName: 'android', testMatch: ['<rootDir>/test/android/**/*.test.ts'] },
  ],
};
