const nodeProject = (displayName, folder) => ({
  displayName,
  rootDir: folder,
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('shared', 'packages/shared'),
    nodeProject('api-client', 'packages/api-client'),
    nodeProject('api', 'apps/api'),
    nodeProject('scripts', 'scripts'),
  ],
};
