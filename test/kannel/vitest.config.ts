import {join} from 'node:path';
import {defineConfig} from 'vitest/config';

// Separate from the root configuration, because it needs Debian's kannel and kannel-extras.
export default defineConfig({
  root: join(import.meta.dirname, '../..'),
  test: {
    include: ['test/kannel/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
