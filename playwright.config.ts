import {defineConfig} from '@playwright/test';
import {createPlaywrightConfig} from './e2e/support/stack';

export default defineConfig(createPlaywrightConfig('--no-seed'), {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
});
