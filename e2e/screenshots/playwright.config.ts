import {defineConfig} from '@playwright/test';
import {createPlaywrightConfig} from '../support/stack';

export default defineConfig(createPlaywrightConfig(''), {
  testMatch: '*.screens.ts',
  timeout: 600_000,
});
