// Without this, Expo swaps in a fetch that cannot reach the stand-in server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Our own code goes through the React Compiler, as it does in a build.
  transform: {
    'mobile/(components|lib)/.+\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  testMatch: ['<rootDir>/test/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/stylesheet.js',
    '^@/(.*)$': '<rootDir>/$1',
    '^uuid$': require.resolve('uuid'),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
