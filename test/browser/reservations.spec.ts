import {button, field, openTab, setUpBooth} from './support/booth';
import {
  BOOK,
  CARD,
  expectOnSale,
  expectTakings,
  openReservation,
  reserve,
  row,
} from './support/reservations';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';
import {doubleTap, pointIn} from './support/touch';

test(
  'the list shows each state, with waiting ones first',
  {tag: '@tablet'},
  async ({page}) => {
    await setUpBooth(page, [BOOK, CARD]);
    await openTab(page, 'Reservations');
    await expect(page.getByText('No reservations yet')).toBeVisible();
    await reserve(page, 'Aoi', ['Book', 'Book', 'Card'], {
      note: 'Around 13:00',
    });
    await reserve(page, 'Rin', ['Book'], {prepaid: true});
    await reserve(page, 'Sora', ['Card']);
    await press(page, 'Hand over to Sora', 'Paid exact');

    const rows = page.getByTestId('reservation');
    await expect(rows).toHaveText([
      /^Rin.*Waiting.*Book ×1.*Paid in advance/,
      /^Aoi.*Waiting.*Book ×2, Card ×1.*Around 13:00.*¥1,200/,
      /^Sora.*Handed over \d+:\d\d.*Card ×1$/,
    ]);
    await expect(
      page.getByRole('tab', {name: 'Reservations, 2 waiting'}),
    ).toBeVisible();
    await tap(page.getByRole('radio', {name: 'Waiting 2'}));
    await expect(rows).toHaveText([/^Rin/, /^Aoi/]);
    await tap(page.getByRole('radio', {name: 'Handed over 1'}));
    await expect(rows).toHaveText([/^Sora/]);
  },
);

test('search ignores kana, width and case, and points to a match that the filter hides', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK]);
  await reserve(page, 'あおい', ['Book']);
  await reserve(page, 'Ｒｉｎ', ['Book']);
  const rows = page.getByTestId('reservation');
  const search = field(page, 'Search by name');

  await search.fill('ｱｵ ｲ');
  await expect(rows).toHaveText([/^あおい/]);
  await search.fill('rin');
  await expect(rows).toHaveText([/^Ｒｉｎ/]);

  await tap(page.getByRole('radio', {name: 'Handed over 0'}));
  await expect(
    page.getByText('One reservation matches under All.'),
  ).toBeVisible();
  await press(page, 'Show all');
  await expect(rows).toHaveCount(1);

  await search.fill('nobody');
  await expect(page.getByText('No match for “nobody”')).toBeVisible();
  await press(page, 'Clear the search');
  await expect(search).toHaveValue('');
  await expect(rows).toHaveCount(2);
});

test('of 2,000 reservations only a screenful is drawn, and search reaches the rest', async ({
  page,
}) => {
  await page.goto('/?demo&items=30&sales=2000&reservations=2000&seed=1');
  await openTab(page, 'Reservations');
  await expect(page.getByRole('radio', {name: 'All 2,000'})).toBeVisible();
  expect(await page.getByTestId('reservation').count()).toBeLessThan(20);
  await field(page, 'Search by name').focus();
  // The field selects its text on a timer after focus, and would select a key typed before that.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 0)));
  await field(page, 'Search by name').pressSequentially('aoi');
  await expect(row(page, 'Aoi')).toBeVisible();
  await expect(field(page, 'Search by name')).toBeFocused();
});

test('cancelling asks first, frees the copies and leaves a read-only row', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK]);
  await reserve(page, 'Aoi', ['Book', 'Book']);
  await press(page, 'More for Aoi', 'Cancel reservation', 'Keep it');
  await expect(row(page, 'Aoi')).toContainText('Waiting');
  await press(page, 'More for Aoi', 'Cancel reservation', 'Cancel it');
  await expect(row(page, 'Aoi')).toContainText('Cancelled');

  await openReservation(page, 'Aoi');
  await expect(page.getByRole('alert')).toContainText(
    'This reservation was cancelled',
  );
  await expect(page.getByRole('button')).toHaveCount(1);
  await press(page, 'Back');
  await tap(page.getByRole('radio', {name: 'Waiting 0'}));
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await expectOnSale(page, 'Book', '5 left');
});

test('a double tap on Cancel reservation does not answer its own question', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK]);
  await reserve(page, 'Aoi', ['Book']);
  await press(page, 'More for Aoi');
  await doubleTap(
    page,
    await pointIn(button(page, 'Cancel reservation'), 0.75),
    300,
  );
  await press(page, 'Keep it');
  await expect(row(page, 'Aoi')).toContainText('Waiting');
});

test('a prepayment takes its copies once, and cancelling refunds it', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK]);
  await reserve(page, 'Rin', ['Book', 'Book', 'Book'], {prepaid: true});
  await expectTakings(page, '¥1,500');
  await expectOnSale(page, 'Book', '2 left');

  await openTab(page, 'Reservations');
  await press(page, 'More for Rin', 'Edit', 'Cancel reservation');
  await press(
    page.getByRole('dialog', {name: 'Refund ¥1,500?'}),
    'Refund and cancel',
  );
  await expectTakings(page, '¥0');
  await expectOnSale(page, 'Book', '5 left');
});

test('Set aside counts a set’s parts, and leads to the reservation', async ({
  page,
}) => {
  await page.goto('/?demo');
  await press(page, /^Winter Zine Fair 12/);
  await reserve(page, 'Nagi', ['New release set', 'Postcard']);
  await press(page, 'Set aside');
  await expect(page.getByRole('heading', {name: /^Postcard/})).toBeAttached();
  await expect(
    page.getByRole('heading', {name: /^New release set/}),
  ).toHaveCount(0);
  await press(page, 'Nagi In New release set ×1 ×2');
  await expect(page.getByRole('listitem').first()).toContainText(
    'Each set: Starfall Café ×1, Whale Lighthouse ×1, Postcard ×1',
  );
  await press(page, 'Paid exact');
  await expect(page.getByRole('heading', {name: 'Set aside'})).toBeVisible();
  await expect(button(page, /^Nagi/)).toHaveCount(0);
});

test('Set aside folds a long pile, and opens it by itself', async ({page}) => {
  await page.goto('/?demo&items=3&sales=50&reservations=50&seed=1');
  await openTab(page, 'Reservations');
  await press(page, 'Set aside');
  const piles = page.getByRole('heading', {name: /reservations/});
  await expect(piles).toHaveCount(3);
  await tap(button(page, /^Show \d+ more$/).first());
  await expect(piles).toHaveText([/Starfall Café/]);
  await expect(button(page, /^Show \d+ more$/)).toHaveCount(0);
});
