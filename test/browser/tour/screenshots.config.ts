// npm run screenshots -- --project '320x568-*-ja' --grep register
// TEXT_SCALE=1.3 enlarges the text, and PIXEL_RATIO=2 sharpens the pictures.
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import base from '../../../playwright.config';
import {VIEWS} from './views';

const root = path.join(__dirname, '../../..');

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: path.join(root, 'test-results/screenshots'),
  timeout: 240_000,
  use: {...base.use, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1)},
  projects: Object.entries(VIEWS).map(([name, use]) => ({name, use})),
  webServer: {...base.webServer, cwd: root},
});
