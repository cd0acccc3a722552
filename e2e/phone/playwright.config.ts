// These tests run the phones' bundles, which `npm run test:phones` makes first.
import { defineConfig } from '@playwright/test';
import browser from '../../playwright.config.ts';

export default defineConfig({ ...browser, testDir: '.' });
