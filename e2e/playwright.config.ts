import { defineConfig } from '@playwright/test';
import { createConfig } from './support/config';

export default defineConfig(createConfig('dev/dist'), {
  testIgnore: '**/release/**',
});
