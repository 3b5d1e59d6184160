import { defaultExclude, defineConfig } from 'vitest/config';

/** These change a module, or need one that nothing has used yet. */
const NEED_FRESH_MODULES = [
  'mobile/services/outbox/simulation.test.ts',
  'server/features/video/routes.test.ts',
];

// Files ending in .test.ts need no React Native and run here; .test.tsx files are screens and run under jest-expo.
export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // The default of one second is too short for a machine that is busy with the other suites.
    expect: { poll: { timeout: 45_000 } },
    projects: [
      { extends: true, test: { name: 'alone', include: NEED_FRESH_MODULES } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{core,server,mobile,scripts}/**/*.test.ts'],
          exclude: [...defaultExclude, ...NEED_FRESH_MODULES],
          // A worker loads the server once for all its files, in place of once for each.
          isolate: false,
        },
      },
    ],
  },
});
