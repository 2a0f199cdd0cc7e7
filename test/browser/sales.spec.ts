import {readCsv} from '../support/spreadsheets';
import {
  addItem,
  button,
  createEvent,
  field,
  openTab,
  sell,
  setUpBooth,
  tile,
} from './support/booth';
import {pick} from './support/reservations';
import {
  exportAs,
  figures,
  historyRows,
  showOnSales,
  voidSale,
} from './support/sales';
import {press} from './support/taps';
import {expect, test} from './support/test';

const BOOK = {name: 'Book', price: 500, stock: 3};
const PAPER = {name: 'Paper', price: 0, stock: 10};

test(
  'check 8: voiding a sale drops the totals and restores the stock',
  {tag: '@tablet'},
  async ({page}) => {
    await setUpBooth(page, [BOOK, PAPER]);
    await sell(page, 'Book', 'Paper');
    await sell(page, 'Book', 'Book');
    await openTab(page, 'Sales');
    await expect(page.getByTestId('sales-total')).toHaveText('¥1,500');
    await expect(page.getByText('2 sales · 4 items')).toBeVisible();
    await expect(figures(page, 'Book, 3 sold, ¥1,500, 0 left')).toContainText(
      'Sold out',
    );

    await showOnSales(page, 'History');
    await voidSale(page, historyRows(page).first());

    await expect(historyRows(page)).toHaveText([
      /Voided¥1,000Book ×2/,
      /\d\d¥500Book ×1, Paper ×1/,
    ]);
    await expect(page.getByTestId('sales-total')).toHaveText('¥500');
    await expect(page.getByTestId('today-total')).toHaveText('¥500');
    await expect(page.getByText('1 sale · 2 items')).toBeVisible();
    await showOnSales(page, 'By item');
    await expect(figures(page, 'Book, 1 sold, ¥500, 2 left')).toBeVisible();
    await expect(figures(page, 'Paper, 1 sold, ¥0, 9 left')).toBeVisible();
    await openTab(page, 'Register');
    await expect(tile(page, 'Book')).toHaveAccessibleName(/2 left/);
  },
);

test('says what to do while it is empty, and fills as the booth sells', async ({
  page,
}) => {
  await page.goto('/');
  await createEvent(page, 'Winter Fair');
  await openTab(page, 'Sales');
  await expect(page.getByTestId('sales-total')).toHaveText('¥0');
  await expect(page.getByRole('heading', {name: 'No items yet'})).toBeVisible();
  await showOnSales(page, 'History');
  await expect(page.getByRole('heading', {name: 'No sales yet'})).toBeVisible();

  await addItem(page, BOOK);
  await openTab(page, 'Register');
  await sell(page, 'Book');
  await openTab(page, 'Sales');
  await expect(page.getByTestId('sales-total')).toHaveText('¥500');
  await expect(historyRows(page)).toHaveCount(1);
});

test('the chart leaves gaps, and shows one day at a time', async ({page}) => {
  const sellAt = async (time: string, ...names: string[]) => {
    await page.clock.setSystemTime(`${time}+09:00`);
    await openTab(page, 'Register');
    await sell(page, ...names);
    await openTab(page, 'Sales');
  };
  const chart = page.getByRole('img', {name: 'Revenue by hour'});
  const days = page.getByRole('radiogroup', {name: 'Day'});
  const sunday =
    'Revenue by hour on Sun, Jan 10: 10:00 ¥500, 11:00 ¥0, 12:00 ¥0';
  await setUpBooth(page, [BOOK, PAPER]);
  await sellAt('2027-01-10T10:05', 'Book');
  await sellAt('2027-01-10T12:30', 'Paper');
  await expect(chart).toHaveAccessibleName(sunday);
  await expect(chart.locator('rect')).toHaveCount(2);
  await expect(days).toBeHidden();

  await sellAt('2027-01-11T10:10', 'Book', 'Book');
  await expect(chart).toHaveAccessibleName(
    'Revenue by hour on Mon, Jan 11: 10:00 ¥1,000',
  );
  await days.getByRole('radio', {name: 'Sun, Jan 10'}).tap();
  await expect(chart).toHaveAccessibleName(sunday);
  await expect(page.getByText('¥500 · 2 sales · 2 items')).toBeVisible();
  await expect(page.getByTestId('sales-total')).toHaveText('¥1,500');
});

test('the history pages back to the first sale, and keeps its place after a void', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-10T15:00:00+09:00');
  await page.goto('/?demo&items=5&sales=130&reservations=0&seed=1');
  await openTab(page, 'Sales');
  const [first] = readCsv((await exportAs(page, 'CSV')).bytes);
  await showOnSales(page, 'History');
  const time = String(first!['date-time']).slice(11, 16).replace(/^0/, '');
  const oldest = historyRows(page).last();
  await expect(async () => {
    await oldest.scrollIntoViewIfNeeded();
    await expect(oldest).toContainText(
      new RegExp(`^${time}¥[\\d,]+${first!.item} ×${first!.qty}`),
      {
        timeout: 100,
      },
    );
  }).toPass({intervals: [0]});

  await voidSale(page, oldest);
  await expect(oldest).toContainText(`${time}Voided`);
  await expect(oldest).toBeInViewport();
});

test('totals by owner appear once an item is sold for someone', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK, {name: 'Stand', price: 1_200, stock: 5}]);
  await sell(page, 'Book', 'Stand', 'Stand');
  await openTab(page, 'Sales');
  await expect(page.getByTestId('sales-total')).toHaveText('¥2,900');
  await expect(page.getByRole('heading', {name: 'By owner'})).toBeHidden();

  await openTab(page, 'Items');
  await button(page, /^Stand,/).tap();
  await button(page, /^More options/).tap();
  await field(page, 'Sold for').fill('Rin');
  await button(page, 'Save').tap();
  await openTab(page, 'Sales');
  await expect(figures(page, 'Our booth, 1 item, ¥500')).toBeVisible();
  await expect(figures(page, 'Rin, 2 items, ¥2,400')).toBeVisible();
});

test('a part of a set shows how many sold alone and how many in sets', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK, PAPER]);
  await openTab(page, 'Items');
  await press(page, 'More', /^New set/);
  await field(page, 'Name').fill('Bundle');
  await field(page, 'Price').fill('400');
  await pick(page, 'Choose items', ['Book', 'Paper']);
  await press(page, 'Save');
  await openTab(page, 'Register');
  await sell(page, 'Book', 'Bundle', 'Bundle');
  await openTab(page, 'Sales');

  await expect(
    figures(page, 'Book, 3 sold, ¥500, 0 left, 1 sold alone · 2 in sets'),
  ).toBeVisible();
  await expect(
    figures(page, 'Bundle, 2 sold, ¥800, 0 left, Set'),
  ).toBeVisible();
});
