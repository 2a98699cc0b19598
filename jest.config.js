const nodeProject = (displayName, folder) => ({
  displayName,
  rootDir: folder,
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
});

const phoneProject = (platform) => ({
  displayName: platform,
  rootDir: 'apps/mobile',
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  globalSetup: '<rootDir>/test/support/compileStyles.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/support/nativeModules.ts',
    '<rootDir>/test/support/realStyles.ts',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: `${__dirname}/apps/mobile/babel.config.js`,
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|nativewind|its-fine|react-error-boundary|standard-navigation))',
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
