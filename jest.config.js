const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  'dseg',
];

/** Suites that load React Native. They run once per platform; all other suites run once on Node. */
const PLATFORM_SUITE_PATTERN = '/test/(acceptance|screens|services)/';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Both must use the package's src/ modules, which are the ones that its root export loads.
    '^react-native-gesture-handler/jest-utils$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The preset's own Babel caller, plus the flag with which Metro enables React Compiler.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: [`<rootDir>${PLATFORM_SUITE_PATTERN}**/*.test.ts?(x)`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: [PLATFORM_SUITE_PATTERN],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
