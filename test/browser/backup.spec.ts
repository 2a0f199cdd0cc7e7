import {readFile, truncate, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {FileChooser, Page} from '@playwright/test';
import {button, sell, setUpBooth, tile} from './support/booth';
import {PHONE} from './support/chromium';
import {
  chooseForEvent,
  countStoredImages,
  deleteEvent,
  eventRow,
} from './support/events';
import {expect, goOffline, test} from './support/test';

const FIXTURE = path.join(__dirname, '../fixtures/backup1.zip');

async function openBackupScreen(page: Page) {
  await button(page, 'Settings').tap();
  await button(page, /^Backup and restore/).tap();
}

async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup file…').tap();
  await (await chooser).setFiles(file);
}

function rowLabels(page: Page) {
  return button(page, / sold, ¥/).evaluateAll(rows =>
    rows.map(row => row.ariaLabel),
  );
}

test('all events move to an empty device with their photos, offline', async ({
  page,
  browser,
}) => {
  await page.goto('/?demo');
  await goOffline(page);
  await expect.poll(() => rowLabels(page)).toHaveLength(3);
  const labels = await rowLabels(page);
  await openBackupScreen(page);
  const saving = page.waitForEvent('download');
  await button(page, 'Back up all events…').tap();
  const file = await (await saving).path();

  const other = await browser.newPage(PHONE);
  await other.goto('/');
  await goOffline(other);
  await openBackupScreen(other);
  await expect(button(other, 'Back up all events…')).toBeDisabled();
  await chooseFile(other, file);
  await expect(other.getByRole('dialog')).toContainText(
    /12 items · \d+ photos · \d+ sales · 8 reservations/,
  );
  await button(other, 'Restore 3 events').tap();
  await expect.poll(() => rowLabels(other)).toEqual(labels);
  expect(await countStoredImages(other)).toBe(await countStoredImages(page));
  await other.close();
});

test('an event deleted and restored is as it was when backed up', async ({
  page,
}) => {
  await setUpBooth(page, [{name: 'Book', price: 500, stock: 10}]);
  await sell(page, 'Book');
  await button(page, 'Back').tap();
  const saving = page.waitForEvent('download');
  await chooseForEvent(page, 'Winter Fair', 'Back up…');
  const download = await saving;
  expect(download.suggestedFilename()).toMatch(
    /^Kanbai backup Winter Fair_\d{4}-\d\d-\d\d\.zip$/,
  );

  await eventRow(page, 'Winter Fair').tap();
  await page.getByRole('tab', {name: 'Register'}).tap();
  await sell(page, 'Book', 'Book');
  await expect(page.getByTestId('today-total')).toHaveText('¥1,500');
  await button(page, 'Back').tap();
  await deleteEvent(page, 'Winter Fair');
  await openBackupScreen(page);
  await chooseFile(page, await download.path());
  await button(page, 'Restore 1 event').tap();
  await eventRow(page, 'Winter Fair').tap();
  await expect(page.getByTestId('today-total')).toHaveText('¥500');
  await expect(tile(page, 'Book')).toHaveAccessibleName(/9 left/);
});

test('backing out restores nothing, and a second restore makes a copy', async ({
  page,
}) => {
  await page.goto('/');
  await openBackupScreen(page);
  await chooseFile(page, FIXTURE);
  await button(
    page.getByRole('dialog', {name: 'In this backup'}),
    'Close',
  ).tap();
  expect(await countStoredImages(page)).toBe(0);

  const buffer = await readFile(FIXTURE);
  await chooseFile(page, {
    name: '添付 (2).dat',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await button(page, 'Restore 1 event').tap();
  await openBackupScreen(page);
  await chooseFile(page, FIXTURE);
  await expect(
    page.getByText('Already here, so it comes in as a copy.'),
  ).toBeVisible();
  await button(page, 'Restore 1 event').tap();
  await expect
    .poll(() => rowLabels(page))
    .toEqual([
      expect.stringMatching(/^Winter market \(copy\), .*7 sold, ¥3,500$/),
      expect.stringMatching(/^Winter market, .*7 sold, ¥3,500$/),
    ]);
});

test('a file that can’t be restored is told by its cause', async ({
  page,
}, testInfo) => {
  const whole = await readFile(FIXTURE);
  const asFile = (buffer: Buffer) => ({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
  const huge = testInfo.outputPath('huge.zip');
  await writeFile(huge, whole);
  await truncate(huge, 150 * 1024 * 1024 + 1);

  await page.goto('/');
  await openBackupScreen(page);
  for (const [file, cause] of [
    [asFile(whole.subarray(0, 3_000)), 'That backup is incomplete.'],
    [asFile(Buffer.from('item,qty')), 'That file is not a Kanbai backup.'],
    [huge, 'That file is over the limit of 150 MB.'],
  ] as const) {
    await chooseFile(page, file);
    await expect(page.getByRole('alert')).toContainText(cause);
    await button(page, 'Close').tap();
  }
});
