import { defineConfig } from '@playwright/test';
import browserConfig from '../browser/playwright.config';

export default defineConfig(browserConfig, { timeout: 180_000 });
