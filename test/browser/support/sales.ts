import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';
import {button} from './booth';
import {press, tap} from './taps';
import {expect} from './test';

type Format = 'CSV' | 'Excel';

/** A row of the table by item or by owner, by its whole label: `Book, 2 sold, ¥1,000, 8 left`. */
export function figures(page: Page, label: string): Locator {
  return page.getByRole('group', {name: label, exact: true});
}

export function historyRows(page: Page): Locator {
  return page.getByRole('button', {name: /\d:\d\d.* ¥.* ×\d/});
}

export async function showOnSales(page: Page, view: 'By item' | 'History') {
  await tap(page.getByRole('radio', {name: view}));
}

/** From the history, and back to it. */
export async function voidSale(page: Page, row: Locator) {
  await tap(row);
  await press(page, 'Void this sale', 'Void');
  await expect(page.getByText('This sale was voided.')).toBeVisible();
  await button(page, 'Back').tap();
}

/** From the Sales tab. */
export async function startExport(page: Page, format: Format) {
  await press(page, /^(Export|書き出す)$/, new RegExp(`^${format}`));
}

export async function exportAs(page: Page, format: Format) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    startExport(page, format),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}
