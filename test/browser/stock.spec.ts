import {field, openTab, setUpBooth, tile} from './support/booth';
import {choose, expectFigures, expectRow, itemRow} from './support/items';
import {BOOK, expectOnSale, reserve} from './support/reservations';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';
import {longPress} from './support/touch';

test('a long press on a tile gives copies away, and restocks a sold-out one', async ({
  page,
}) => {
  await setUpBooth(page, [{...BOOK, stock: 2}]);
  await longPress(page, tile(page, 'Book'));
  await choose(page, 'Gift');
  await press(page, 'One more', 'Save');
  await expectOnSale(page, 'Book', 'Sold out');

  await longPress(page, tile(page, 'Book'));
  await choose(page, 'Put in');
  await field(page, 'Copies put in').fill('１０');
  await choose(page, 'Other');
  await field(page, 'Your reason').fill('Second box');
  await press(page, 'Close', 'Keep editing', 'Save');
  await expectOnSale(page, 'Book', '10 left');

  await longPress(page, tile(page, 'Book'));
  await expectFigures(page, 'Starting 2', 'Adjusted +8', 'Left 10');
  await expect(page.getByRole('listitem')).toHaveText([
    /Second box\+10/,
    /Gift−2/,
  ]);
});

test('a count includes prepaid copies', async ({page}) => {
  await setUpBooth(page, [BOOK]);
  await reserve(page, 'Aoi', ['Book', 'Book'], {prepaid: true});
  await openTab(page, 'Items');
  await expectRow(page, 'Book', '¥500, 3 left, Reserved 2 (2 paid)');
  await tap(itemRow(page, 'Book'));
  for (const counted of ['5', '4']) {
    await press(page, 'Adjust stock');
    await choose(page, 'I counted');
    await field(page, 'Copies counted').fill(counted);
    await press(page, 'Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expectFigures(page, 'Sold 2', 'Left 2', 'Available 2', 'In hand 4');
  await expect(page.getByRole('listitem')).toHaveText([/Recount−1/]);
});

test('stock that reservations hold leads to them, and the form is kept', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK]);
  await reserve(page, 'Aoi', ['Book', 'Book']);
  await openTab(page, 'Items');
  await tap(itemRow(page, 'Book'));
  await field(page, 'Starting stock').fill('1');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Reservations hold 2');
  await press(page, 'See the reservations');
  await expect(page.getByRole('button', {name: 'Aoi'})).toBeVisible();
  await press(page, 'Back');
  await expect(field(page, 'Starting stock')).toHaveValue('1');

  await press(page, 'Adjust stock');
  await field(page, 'Copies taken out').fill('4');
  await press(page, 'Save', 'See the reservations');
  await expect(page.getByRole('button', {name: 'Aoi'})).toBeVisible();
});
