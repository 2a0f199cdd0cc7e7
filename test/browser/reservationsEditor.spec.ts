import {field, openTab, setUpBooth} from './support/booth';
import {
  BOOK,
  CARD,
  expectOnSale,
  expectTakings,
  fillReservation,
  paidSwitch,
  pick,
  reserve,
  row,
} from './support/reservations';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';

test.beforeEach(({page}) => setUpBooth(page, [BOOK, CARD]));

test('an incomplete form says what is missing, and leaving a changed one asks', async ({
  page,
}) => {
  await openTab(page, 'Reservations');
  await press(page, 'Add a reservation', 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'This can’t be empty.',
    'Choose at least one item.',
  ]);
  await pick(page, 'Choose items', ['Book']);
  await expect(page.getByRole('alert')).toHaveCount(1);
  await press(page, 'Back', 'Keep editing');
  await expect(page.getByTestId('reservation-total')).toHaveText('¥500');
  await press(page, 'Back', 'Discard');
  await expect(page.getByText('No reservations yet')).toBeVisible();
});

test('a refusal names the item and how many can be had, and keeps the form', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Card']);
  await fillReservation(page, 'Rin', ['Card', 'Book']);
  await expect(page.getByText('4 more available')).toBeVisible();
  await expect(page.getByText('No more available')).toBeVisible();
  await press(page, 'One more Card');
  await expect(
    page.getByText('Only 1 left: Card. Reservations hold 1 more.'),
  ).toBeVisible();
  await press(page, 'Save');
  await expect(row(page, 'Rin')).toContainText('Card ×1, Book ×1');
  await expectOnSale(page, 'Card', 'Reserved only');
});

test('Save and add another starts afresh, and a matching label asks first', async ({
  page,
}) => {
  await fillReservation(page, 'あおい', ['Book']);
  await tap(paidSwitch(page));
  await press(page, 'Save and add another');
  await expect(field(page, 'Customer label')).toHaveValue('');
  await expect(paidSwitch(page)).not.toBeChecked();

  await field(page, 'Customer label').fill('アオイ');
  await pick(page, 'Choose items', ['Card']);
  await press(page, 'Save');
  const question = page.getByRole('dialog', {
    name: 'あおい already has a reservation',
  });
  await expect(question).toContainText('Book ×1');
  await press(page, 'Keep editing', 'Save', 'Save anyway');
  await expect(page.getByTestId('reservation')).toHaveText([
    /^アオイ.*Card ×1/,
    /^あおい.*Book ×1/,
  ]);
});

test('a changed prepayment settles the difference at the price paid', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Book']);
  await reserve(page, 'Rin', ['Book', 'Book'], {prepaid: true});
  await openTab(page, 'Items');
  await press(page, /^Book, /);
  await field(page, 'Price').fill('800');
  await press(page, 'Save');
  await openTab(page, 'Reservations');
  await expect(row(page, 'Aoi')).toContainText('¥800');

  await press(page, 'More for Rin', 'Edit');
  await pick(page, 'Choose items', ['Card']);
  await expect(page.getByTestId('difference')).toHaveText('¥200');
  await press(page, 'Save');
  await press(
    page.getByRole('dialog', {name: 'Collect ¥200 more?'}),
    'Collect',
  );
  await expectTakings(page, '¥1,200');

  await press(page, 'More for Rin', 'Edit', 'One fewer Book', 'Save');
  await press(page.getByRole('dialog', {name: 'Refund ¥500?'}), 'Refund');
  await expectTakings(page, '¥700');
});

test('a new note leaves the prepayment alone, and clearing the paid flag refunds it', async ({
  page,
}) => {
  await reserve(page, 'Rin', ['Card', 'Card'], {prepaid: true});
  await press(page, 'More for Rin', 'Edit');
  await field(page, 'Note').fill('After lunch');
  await press(page, 'Save');
  await expect(row(page, 'Rin')).toContainText('After lunch');
  await expectTakings(page, '¥400');

  await press(page, 'More for Rin', 'Edit');
  await tap(paidSwitch(page));
  await press(page, 'Save');
  await press(page.getByRole('dialog', {name: 'Refund ¥400?'}), 'Refund');
  await expect(row(page, 'Rin')).toContainText('¥400');
  await expectTakings(page, '¥0');
  await expectOnSale(page, 'Card', 'Reserved only');
});
