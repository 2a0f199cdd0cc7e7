import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';
import {button} from './booth';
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
  await page.getByRole('radio', {name: view}).tap();
}

/** From the history, and back to it. */
export async function voidSale(page: Page, row: Locator) {
  await row.tap();
  await page.getByRole('heading', {name: 'Sale', exact: true}).tap();
  await button(page, 'Void this sale').tap();
  await button(page, 'Void').tap();
  await expect(page.getByText('This sale was voided.')).toBeVisible();
  await button(page, 'Back').tap();
}

/** From the Sales tab. */
export async function startExport(page: Page, format: Format) {
  await page.getByTestId('sales-total').tap();
  await button(page, /^(Export|書き出す)$/).tap();
  // A tap elsewhere, or the next could count as the second half of a double tap.
  await page.getByRole('dialog').getByRole('heading').tap();
  await button(page, new RegExp(`^${format}`)).tap();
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
