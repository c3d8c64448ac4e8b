const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/nativeFakes.js',
  ],
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|@react-navigation|standard-navigation))',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000 };
