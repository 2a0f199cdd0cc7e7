import type {Locator, Page} from '@playwright/test';
import {field, labelledFirst, openTab} from './booth';
import {tap} from './taps';
import {expect} from './test';

export const CAFE = 'Starfall Café 1';
export const WHALE = 'Whale Lighthouse 1';
export const SUNSET = 'Sunset Sketches 1';

/** The Items tab of a booth with photos and no history. */
export async function openDemoItems(page: Page, count = 3) {
  await page.goto(`/?demo&items=${count}&sales=0&reservations=0`);
  await openTab(page, 'Items');
}

export function itemRow(page: Page, name: string): Locator {
  return page.getByTestId('item-row').and(labelledFirst(page, name));
}

export async function expectRow(page: Page, name: string, rest: string) {
  await expect(itemRow(page, name)).toHaveAccessibleName(`${name}, ${rest}`);
}

export async function expectNames(rows: Locator, names: string[]) {
  await expect
    .poll(() =>
      rows.evaluateAll(all => all.map(row => row.ariaLabel!.split(',')[0])),
    )
    .toEqual(names);
}

export async function fillItem(scope: Page | Locator, ...typed: string[]) {
  for (const [index, text] of typed.entries()) {
    await field(scope, ['Name', 'Price', 'Starting stock'][index]!).fill(text);
  }
}

export function choose(page: Page, name: string) {
  return tap(page.getByRole('radio', {name}));
}

export async function expectFigures(page: Page, ...figures: string[]) {
  for (const name of figures) {
    await expect(page.getByRole('group', {name, exact: true})).toBeVisible();
  }
}
