import {button, openTab, ringUp, setUpBooth} from './support/booth';
import {
  BOOK,
  CARD,
  expectOnSale,
  expectTakings,
  openReservation,
  pick,
  reserve,
  row,
} from './support/reservations';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';
import {doubleTap, pointIn} from './support/touch';

test.beforeEach(({page}) => setUpBooth(page, [BOOK, CARD]));

test(
  'reserved copies are kept from the register, and sold by their hand-over',
  {tag: '@tablet'},
  async ({page}) => {
    await reserve(page, 'Aoi', ['Book', 'Book', 'Book']);
    await openTab(page, 'Register');
    await ringUp(page, 'Book', 'Book', 'Book');
    await expect(
      page.getByText('Only 2 left: Book. Reservations hold 3 more.'),
    ).toBeVisible();

    await openTab(page, 'Reservations');
    await press(page, 'Hand over to Aoi', 'Checkout', 'Back', 'Back');
    await expect(row(page, 'Aoi')).toContainText('Waiting');
    await press(page, 'Hand over to Aoi', 'Checkout', 'Exact', 'Confirm');
    await expect(row(page, 'Aoi')).toContainText('Handed over');
    await expect(button(page, 'Hand over to Aoi')).toHaveCount(0);
    await expectTakings(page, '¥1,500');

    await openReservation(page, 'Aoi');
    await expect(page.getByRole('alert')).toContainText(
      /Already handed over.*at \d+:\d\d/,
    );
    await expect(
      button(page, /^(Hand over|Paid exact|Checkout|Edit)$/),
    ).toHaveCount(0);
    await press(page, 'Back');
    await expectOnSale(page, 'Book', '2 left');
    await expect(page.getByTestId('cart-total')).toHaveText('¥1,000');
  },
);

test('a paid reservation takes two taps and no money, and Undo leaves it paid', async ({
  page,
}) => {
  await reserve(page, 'Rin', ['Card', 'Card'], {prepaid: true});
  await press(page, 'Hand over to Rin');
  await expect(
    page.getByText('2 items, paid in advance. Take no money.'),
  ).toBeVisible();
  await press(page, 'Hand over');
  await expect(row(page, 'Rin')).toContainText('Handed over');
  await expectTakings(page, '¥400');
  await press(page, 'Undo');
  await expect(row(page, 'Rin')).toContainText(/Waiting.*Paid in advance/);
  await expectTakings(page, '¥400');
});

test('extras join the payment, and the change outlasts the toast', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Card', 'Card']);
  await press(page, 'Hand over to Aoi');
  await pick(page, 'Add other items', ['Book', 'Card']);
  await expect(page.getByTestId('amount-due')).toHaveText('¥900');
  await press(page, 'Checkout');
  await tap(page.getByTestId('quick-5000'));
  await press(page, 'Confirm');
  await expect(page.getByRole('status')).toContainText('¥4,100');
  await expect(page.getByTestId('undo')).toBeHidden();
  await expect(page.getByTestId('receipt-change')).toHaveText('¥4,100');
  await expect(page.getByRole('listitem')).toHaveText([/Card.*×2/, /Book.*×1/]);
  await press(page, 'Done');
  await expectTakings(page, '¥900');
  await expectOnSale(page, 'Card', 'Sold out');
});

for (const [prepaid, due, before] of [
  [false, '¥700', '¥0'],
  [true, '¥200', '¥500'],
] as const) {
  test(`Undo puts back ${prepaid ? 'a paid' : 'an unpaid'} hand-over with its extras, and fills no cart`, async ({
    page,
  }) => {
    await reserve(page, 'Aoi', ['Book'], {prepaid});
    await press(page, 'Hand over to Aoi');
    await pick(page, 'Add other items', ['Card']);
    await expect(page.getByTestId('amount-due')).toHaveText(due);
    await press(page, 'Paid exact');
    await expectTakings(page, '¥700');
    await press(page, 'Undo');
    await expect(row(page, 'Aoi')).toContainText('Waiting');
    await expectTakings(page, before);
    await expectOnSale(page, 'Card', '2 left');
    await expect(page.getByTestId('cart-total')).toHaveText('¥0');
  });
}

test('a wrong amount can be undone and taken again on the spot', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Book']);
  await press(page, 'Hand over to Aoi', 'Checkout');
  await tap(page.getByTestId('quick-10000'));
  await press(page, 'Confirm', 'Undo', 'Checkout');
  await tap(page.getByTestId('quick-1000'));
  await press(page, 'Confirm');
  await expect(page.getByTestId('receipt-change')).toHaveText('¥500');
  await press(page, 'Done');
  await expectTakings(page, '¥500');
});

test('Edit returns to the hand-over, with the extras checked again', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Book', 'Book', 'Card']);
  await press(page, 'Hand over to Aoi');
  await pick(page, 'Add other items', ['Card']);
  await press(page, 'Edit', 'One fewer Book', 'Save');
  await expect(page.getByTestId('amount-due')).toHaveText('¥900');

  await press(page, 'Edit', 'One more Card', 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'these extras were cut: Card',
  );
  await press(page, 'Paid exact');
  await expect(row(page, 'Aoi')).toContainText('Book ×1, Card ×2');
  await expectTakings(page, '¥900');
});

test('a double tap on the row hands nothing over, even where Hand over appears under it', async ({
  page,
}) => {
  await reserve(page, 'Rin', ['Book'], {prepaid: true});
  const rowButton = button(page, 'Hand over to Rin');
  const spot = await pointIn(rowButton, 0.1, 0.05);
  // This height leaves the spot just above the tabs, and inside the next screen's main button.
  await page.setViewportSize({width: 390, height: Math.round(spot.y) + 58});
  await doubleTap(page, spot, 300);

  const confirm = button(page, 'Hand over');
  expect((await confirm.boundingBox())!.y).toBeLessThan(spot.y);
  await press(page, 'Back');
  await expect(row(page, 'Rin')).toContainText('Waiting');
});

test('a double tap on Paid exact charges once and opens nothing else', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Book']);
  await press(page, 'Hand over to Aoi');
  await doubleTap(page, button(page, 'Paid exact'), 250);
  await expect(row(page, 'Aoi')).toContainText('Handed over');
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Reservations',
  );
  await expectTakings(page, '¥500');
});
