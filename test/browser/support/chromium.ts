import {existsSync} from 'node:fs';
import path from 'node:path';
import type {LaunchOptions} from '@playwright/test';

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true};
export const TABLET = {viewport: {width: 1180, height: 820}, hasTouch: true};

const PROGRAM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const program =
    process.env.CHROMIUM_PATH ||
    PROGRAM_NAMES.flatMap(name =>
      folders.map(folder => path.join(folder, name)),
    ).find(existsSync);
  if (!program) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return program;
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
    ],
  };
}
