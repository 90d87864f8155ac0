const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
];

// Neither UTC nor Caracas, so that code that depends on the phone's time zone fails.
process.env.TZ = 'Asia/Tokyo';

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    globalSetup: '<rootDir>/test/setup/compileStyles.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mockNativeModules.ts',
      '<rootDir>/test/setup/loadStyles.ts',
    ],
    moduleNameMapper: {
      '^~/(.*)$': '<rootDir>/src/$1',
      // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
      '^axios$': require.resolve('axios'),
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))(?!.*\\.mjs$)`],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // The first test of a file transforms every route.
  testTimeout: 120_000,
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
};
