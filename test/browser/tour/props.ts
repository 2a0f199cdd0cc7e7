import path from 'node:path';
import {BOOKS, EXTRAS, GOODS} from '../../../dev/demo/products';
import {CUSTOMERS} from '../../../dev/demo/words';
import type {Locale} from '../../../src/types/settings';

export const PHOTO = path.join(__dirname, '../../../src/assets/icon.png');

export function zipFile(buffer: Buffer) {
  return {name: 'backup.zip', mimeType: 'application/zip', buffer};
}

/** The names of the demo's items, by their artwork. */
export function demoItems(locale: Locale) {
  return Object.fromEntries(
    [...BOOKS, ...GOODS, ...EXTRAS].map(({art, name}) => [art, name[locale]]),
  );
}

/** The demo's customers, by the state of their reservations. */
export function demoCustomers(locale: Locale) {
  const [unpaid, prepaid, , , , collected, , cancelled] = CUSTOMERS.map(
    label => label[locale],
  );
  return {unpaid, prepaid, collected, cancelled};
}
