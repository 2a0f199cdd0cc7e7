import type {Page} from '@playwright/test';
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

test.beforeEach(({page}) => setUpBooth(page, [BOOK, CARD]));

async function askToVoidSaleOf(page: Page, label: string) {
  await openReservation(page, label);
  await press(page, /^View the sale/, 'Void this sale');
  return page.getByRole('dialog');
}

async function returnToList(page: Page) {
  await expect(page.getByRole('alert')).toContainText('This sale was voided');
  await press(page, 'Back', 'Back');
}

test(
  'a sale shows its lines and money, and voiding it restores totals and stock',
  {tag: '@tablet'},
  async ({page}) => {
    await ringUp(page, 'Book', 'Book', 'Card');
    await press(page, 'Checkout');
    await tap(page.getByTestId('quick-5000'));
    await press(page, 'Confirm');
    await openTab(page, 'Sales');
    await tap(page.getByRole('radio', {name: 'History'}));
    await press(page, /Book ×2/);
    await expect(page.getByRole('listitem')).toHaveText([
      /Book.*¥500 ×2.*¥1,000/,
      /Card.*¥200 ×1.*¥200/,
    ]);
    await expect(page.getByTestId(/^receipt-/)).toHaveText([
      '¥1,200',
      '¥5,000',
      '¥3,800',
    ]);

    await press(page, 'Void this sale', 'Keep it', 'Void this sale');
    await press(
      page.getByRole('dialog', {name: 'Void this sale and give back ¥1,200?'}),
      'Void',
    );
    await expect(page.getByRole('alert')).toContainText('This sale was voided');
    await expect(button(page, 'Void this sale')).toHaveCount(0);
    await press(page, 'Back');
    await expectTakings(page, '¥0');
    await expectOnSale(page, 'Book', '5 left');
  },
);

test('voiding a hand-over returns the reservation to waiting and the extras to stock', async ({
  page,
}) => {
  await reserve(page, 'Aoi', ['Book']);
  await press(page, 'Hand over to Aoi');
  await pick(page, 'Add other items', ['Card']);
  await press(page, 'Paid exact');
  const question = await askToVoidSaleOf(page, 'Aoi');
  await expect(question).toContainText(
    /give back ¥700.*Aoi goes back to waiting, unpaid.*extra items return/s,
  );
  await press(page, 'Void', /^Reservation for Aoi Waiting/);
  await expect(page.getByTestId('amount-due')).toHaveText('¥500');
  await press(page, 'Back');
  await expectTakings(page, '¥0');
  await expectOnSale(page, 'Book', '4 left');
  await expectOnSale(page, 'Card', '2 left');
});

test('voiding a prepayment leaves the reservation waiting and unpaid', async ({
  page,
}) => {
  await reserve(page, 'Rin', ['Book'], {prepaid: true});
  const question = await askToVoidSaleOf(page, 'Rin');
  await expect(question).toContainText('Rin stays waiting, now unpaid');
  await press(question, 'Void');
  await returnToList(page);
  await expect(row(page, 'Rin')).toContainText(/Waiting.*¥500/);
  await expectTakings(page, '¥0');
});

for (const [cause, state, takings] of [
  ['Refunded', /Waiting.*¥500/, '¥0'],
  ['Handed over by mistake', /Waiting.*Paid in advance/, '¥500'],
] as const) {
  test(`voiding a handed-over prepayment asks what happened: ${cause}`, async ({
    page,
  }) => {
    await reserve(page, 'Rin', ['Book'], {prepaid: true});
    await press(page, 'Hand over to Rin', 'Hand over');
    const question = await askToVoidSaleOf(page, 'Rin');
    await expect(question).toContainText('Give back ¥500.');
    await press(question, new RegExp(`^${cause}`));
    await returnToList(page);
    await expect(row(page, 'Rin')).toContainText(state);
    await expectTakings(page, takings);
    await expectOnSale(page, 'Book', '4 left');
  });
}
