// Away from UTC, so that a mix-up of zones shows.
process.env.TZ = 'Europe/Istanbul';
// Leaves Node's fetch in place, for the tests' own calls to the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const phone = (platform, ...otherTests) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/phone/*.test.js', ...otherTests],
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

module.exports = {
  // build.test.js checks both platforms in one run.
  projects: [phone('ios'), phone('android', '<rootDir>/test/build.test.js')],
  maxWorkers: 2,
  // The first run transforms all of React Native.
  testTimeout: 600_000,
};
