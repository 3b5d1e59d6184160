import { defineConfig } from 'vitest/config';

// Files ending in .test.ts need no React Native and run here; .test.tsx files are screens and run under jest-expo.
export default defineConfig({
  test: {
    include: ['{core,server,mobile,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
