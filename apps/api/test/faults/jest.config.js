// These tests start, stop and kill the built server, so they are too slow for `npm test`.
module.exports = {
  testMatch: ['<rootDir>/*.faults.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 600_000,
  // One of them restarts the PostgreSQL that the others use.
  maxWorkers: 1,
};
