/** Packages published as ES modules or uncompiled React Native source, which Babel must transform. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'iconsax',
  'country-to-currency',
  'supercluster',
  'kdbush',
];

module.exports = {
  // With a cold cache, the first render of the app includes Babel's transform of its lazy imports.
  testTimeout: 180_000,
  maxWorkers: '100%',
  // RTK Query keeps a 60 s cache timer running after the last screen unmounts.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    // The app's own code runs through the React Compiler, as it does in a build.
    transform: {
      '^(?!.*/node_modules/).*/src/.+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
