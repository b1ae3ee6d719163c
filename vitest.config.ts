import { defineConfig } from 'vitest/config';

const withServers = {
  globalSetup: ['test/support/template-database.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    // More servers at once would pass PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,backend}/**/*.test.ts'],
          testTimeout: 60_000,
          isolate: false,
        },
      },
      // These replace native modules, so each file loads its own.
      { test: { name: 'app', include: ['frontend/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          ...withServers,
          name: 'integration',
          include: ['test/**/*.test.ts'],
          exclude: ['test/{screens,drills,operations}/**', '**/node_modules/**'],
          // Each file has its own database and server, so files can share loaded modules.
          isolate: false,
        },
      },
      // These run the built server, most of them beside programs that .ci/run installs.
      {
        test: {
          ...withServers,
          name: 'operations',
          include: ['test/{drills,operations}/*.test.ts'],
          globalSetup: [...withServers.globalSetup, 'test/support/release-build.ts'],
        },
      },
    ],
  },
});
