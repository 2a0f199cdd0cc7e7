import type {Page} from '@playwright/test';
import {button, field, openTab} from './booth';
import {press, tap} from './taps';
import {expect} from './test';

export const BOOK = {name: 'Book', price: 500, stock: 5};
export const CARD = {name: 'Card', price: 200, stock: 2};

export function row(page: Page, label: string) {
  return page
    .getByTestId('reservation')
    .filter({has: page.getByText(label, {exact: true})});
}

export function paidSwitch(page: Page) {
  return page.getByRole('switch', {name: 'Paid in advance'});
}

/** Name an item twice to pick two. */
export async function pick(
  page: Page,
  opener: 'Choose items' | 'Add other items',
  names: string[],
) {
  await press(page, opener);
  for (const name of names) {
    await press(page.getByRole('dialog'), new RegExp(`^${name},`));
  }
  await press(page, /^Done/);
}

/** Opens the editor for a new reservation and fills it in, without saving. */
export async function fillReservation(
  page: Page,
  label: string,
  names: string[],
) {
  await openTab(page, 'Reservations');
  await press(page, /^(Add|Add a reservation)$/);
  await field(page, 'Customer label').fill(label);
  await pick(page, 'Choose items', names);
}

/** Ends on the Reservations tab. */
export async function reserve(
  page: Page,
  label: string,
  names: string[],
  {prepaid = false, note = ''} = {},
) {
  await fillReservation(page, label, names);
  await field(page, 'Note').fill(note);
  if (prepaid) {
    await tap(paidSwitch(page));
  }
  await press(page, 'Save');
  await expect(row(page, label)).toBeVisible();
}

export async function openReservation(page: Page, label: string) {
  await tap(row(page, label).getByRole('button').first());
}

export async function expectTakings(page: Page, total: string) {
  await expect(page.getByTestId('today-total')).toHaveText(total);
}

/** What the register offers of an item. Ends on the Register tab. */
export async function expectOnSale(page: Page, name: string, stock: string) {
  await openTab(page, 'Register');
  await expect(
    button(page, new RegExp(`^${name}, .*, ${stock}`)),
  ).toBeVisible();
}
