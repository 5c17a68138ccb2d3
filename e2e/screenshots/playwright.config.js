import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testMatch: ['captureScenes.js', 'captureConsole.js'],
  outputDir: '../../artifacts/screenshot-failures',
  globalSetup: ['./contactSheets.js', BASE_CONFIG.globalSetup],
});
