import {chromium, type Browser} from '@playwright/test';
import {startPreview} from '../../bench/browser/preview';
import {runMonkey} from '../browser/monkey/runMonkey';
import {launchOptions, PHONE} from '../browser/support/chromium';
import {watchForFaults} from '../browser/support/test';

/** Then the demo starts afresh, since the monkey sells it out and deletes its events. */
const STEPS_PER_BOOTH = 1_000;
const BOOTHS_AT_ONCE = 2;
const LAST_SCREEN = 'test-results/monkey.png';

/** As in the browser tests, KANBAI_PORT names a server that is already running. */
async function serveApp() {
  const port = process.env.KANBAI_PORT;
  return port
    ? {url: `http://127.0.0.1:${port}/`, stop() {}}
    : startPreview(4175);
}

async function workBooth(
  browser: Browser,
  baseURL: string,
  seed: string,
  steps: number,
) {
  const context = await browser.newContext({
    ...PHONE,
    baseURL,
    locale: 'en-US',
  });
  const faults = watchForFaults(context, baseURL);
  const page = await context.newPage();
  try {
    return await runMonkey(page, {seed, steps, faults});
  } catch (error) {
    await page.screenshot({path: LAST_SCREEN});
    throw error;
  } finally {
    await context.close();
  }
}

export async function soakWithMonkey(seed: number, steps: number) {
  const server = await serveApp();
  const browser = await chromium.launch(launchOptions());
  const totals: Record<string, number> = {};
  let taken = 0;

  async function workBooths() {
    while (taken < steps) {
      const share = Math.min(STEPS_PER_BOOTH, steps - taken);
      taken += share;
      const figures = await workBooth(
        browser,
        server.url,
        `${seed}/${taken}`,
        share,
      );
      for (const [label, figure] of Object.entries(figures)) {
        totals[label] = (totals[label] ?? 0) + figure;
      }
    }
  }

  try {
    await Promise.all(Array.from({length: BOOTHS_AT_ONCE}, workBooths));
    return totals;
  } finally {
    await browser.close();
    server.stop();
  }
}
