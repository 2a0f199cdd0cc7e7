import type {Locator, Page} from '@playwright/test';
import {expect} from './test';

export interface NewItem {
  name: string;
  price: number;
  stock: number;
}

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export function field(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', {name, exact: true});
}

/** Whatever has a label that starts with this name and goes on to its details. */
export function labelledFirst(page: Page, name: string): Locator {
  return page.locator(`[aria-label^=${JSON.stringify(`${name},`)}]`);
}

/** An item on the register, in any mode. */
export function tile(page: Page, name: string): Locator {
  return page.getByTestId('tile').and(labelledFirst(page, name));
}

export async function openTab(
  page: Page,
  name: 'Register' | 'Items' | 'Reservations' | 'Sales',
): Promise<void> {
  const tab = page.getByRole('tab', {name});
  // A tab can lie where Confirm or Save just was, and a script gets there within a double tap's time.
  await expect(async () => {
    await tab.tap();
    await expect(tab).toHaveAttribute('aria-selected', 'true', {timeout: 300});
  }).toPass();
}

/** From the event list into the new event's hub. */
export async function createEvent(page: Page, name: string): Promise<void> {
  await button(page, 'New event').tap();
  await field(page, 'Event name').tap();
  await field(page, 'Event name').fill(name);
  await button(page, 'Save').tap();
  await expect(page.getByRole('tab', {name: 'Register'})).toBeVisible();
}

/** Ends on the Items tab. */
export async function addItem(
  page: Page,
  {name, price, stock}: NewItem,
): Promise<void> {
  await openTab(page, 'Items');
  await button(page, /^(Add|Add an item)$/)
    .first()
    .tap();
  await field(page, 'Name').tap();
  await field(page, 'Name').fill(name);
  await field(page, 'Price').fill(String(price));
  await field(page, 'Starting stock').fill(String(stock));
  await button(page, 'Save').tap();
  await expect(page.getByRole('tab', {name: 'Items'})).toBeVisible();
}

/** From a fresh install to the register of a new event. */
export async function setUpBooth(
  page: Page,
  items: NewItem[],
  eventName = 'Winter Fair',
): Promise<void> {
  await page.goto('/');
  await createEvent(page, eventName);
  for (const item of items) {
    await addItem(page, item);
  }
  await openTab(page, 'Register');
}

export async function ringUp(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await tile(page, name).tap();
  }
}

export async function typeAmount(page: Page, amount: number): Promise<void> {
  for (const digit of String(amount)) {
    await page.getByTestId(`key-${digit}`).tap();
  }
}

/** One sale, paid exact. Name an item twice to sell two. */
export async function sell(page: Page, ...names: string[]): Promise<void> {
  await ringUp(page, ...names);
  await page.getByTestId('paid-exact').tap();
  await expect(page.getByTestId('last-change')).toBeVisible();
}
