module.exports = {
  testTimeout: 180000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
      testEnvironment: '<rootDir>/test/support/environment.js',
      sandboxInjectedGlobals: ['Math'],
      transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
      transformIgnorePatterns: ['node_modules/(?!uuid/)'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.native.test.{ts,tsx}'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@sayem314|@notifee|@dr.pogodin|onnxruntime-react-native|uuid))',
      ],
    },
  ],
};
