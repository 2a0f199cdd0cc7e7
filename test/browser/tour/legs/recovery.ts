import type {Page} from '@playwright/test';
import {expect} from '../../support/test';
import type {Guide} from '../guide';

/** Overwrites what SQLite has stored, from a page of the same origin that does not hold the files open. */
async function damageDatabase(page: Page) {
  await page.route('/blank', route =>
    route.fulfill({contentType: 'text/html'}),
  );
  await page.goto('/blank');
  await expect(() =>
    page.evaluate(async () => {
      const POOL_HEADER_BYTES = 4_096;
      const entries = [await navigator.storage.getDirectory()];
      for (const entry of entries) {
        if (entry.kind === 'directory') {
          entries.push(...(await Array.fromAsync(entry.values())));
        } else if ((await entry.getFile()).size > POOL_HEADER_BYTES) {
          const file = await entry.createWritable({keepExistingData: true});
          await file.seek(POOL_HEADER_BYTES);
          await file.write('not a database'.repeat(20));
          await file.close();
        }
      }
    }),
  ).toPass();
}

export async function recovery(guide: Guide) {
  const {page, stop} = guide;
  // React logs whatever reaches an error boundary, and here that is meant to happen.
  await page.addInitScript(() => (console.error = console.warn));
  await guide.openDemo();
  await page.getByTestId('today-total').waitFor();
  // The search for reservations needs this, so their tab crashes.
  await page.evaluate(() => delete String.prototype.normalize);
  await guide.tab('Reservations');
  await stop('crashed', 'common.recovery.crashed');
  await damageDatabase(page);
  await page.goto('/');
  await stop('damaged', 'common.recovery.unreadable');
}
