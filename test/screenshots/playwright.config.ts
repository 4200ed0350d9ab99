import { defineConfig } from '@playwright/test';
import { sharedConfig } from '../support/browser/shared-config';

export default defineConfig({ ...sharedConfig, globalTeardown: './support/contact-sheets.ts' });
