const nodeProject = (displayName, folder) => ({
  displayName,
  rootDir: folder,
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
});

const asMetro = (caller) => [
  'babel-jest',
  {
    configFile: `${__dirname}/apps/mobile/babel.config.js`,
    caller: { name: 'metro', bundler: 'metro', supportsReactCompiler: true, ...caller },
  },
];

const phoneProject = (platform) => ({
  displayName: platform,
  rootDir: 'apps/mobile',
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  globalSetup: '<rootDir>/test/support/compileStyles.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
  // As in Metro, React Compiler passes over libraries.
  transform: {
    'node_modules.*\\.[jt]sx?$': asMetro({ platform, isNodeModule: true }),
    '\\.[jt]sx?$': asMetro({ platform }),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|nativewind|its-fine|react-error-boundary|standard-navigation|yoga-layout))',
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    nodeProject('shared', 'packages/shared'),
    nodeProject('api-client', 'packages/api-client'),
    nodeProject('api', 'apps/api'),
    nodeProject('scripts', 'scripts'),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
