import type {Page} from '@playwright/test';
import {parse} from 'csv-parse/sync';
import {
  addItem,
  button,
  createEvent,
  field,
  openTab,
  ringUp,
  sell,
  setUpBooth,
  tile,
  typeAmount,
} from './support/booth';
import {eventRow} from './support/events';
import {
  markItem,
  saveMenu,
  startMenu,
  tapMenu,
  expectEdges,
} from './support/menu';
import {reserve, row} from './support/reservations';
import {
  exportAs,
  figures,
  historyRows,
  showOnSales,
  voidSale,
} from './support/sales';
import {press} from './support/taps';
import {expect, goOffline, test} from './support/test';

const A = {name: 'A', price: 500, stock: 10};
const B = {name: 'B', price: 700, stock: 5};

/** A flight is over too soon to poll for, so the page counts them as they start. */
async function countFlights(page: Page) {
  const seen = await page.evaluateHandle(() => {
    const flyers = new Set();
    new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=fly-to-cart]')
        .forEach(flyer => flyers.add(flyer)),
    ).observe(document.body, {childList: true, subtree: true});
    return flyers;
  });
  return () => seen.evaluate(flyers => flyers.size);
}

async function setUpMenuWithB(page: Page) {
  await setUpBooth(page, [A, B]);
  await startMenu(page);
  await markItem(page, 'B', [0.5, 0.1, 0.9, 0.4]);
  await saveMenu(page);
}

test.describe('acceptance check', {tag: '@tablet'}, () => {
  test('1: a fresh install opens offline on an empty list, with no sign-in', async ({
    page,
  }) => {
    await page.goto('/');
    await goOffline(page);
    await expect(page.getByText('No events yet')).toBeVisible();
    await expect(button(page, 'New event')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await expect(page.getByText(/sign|log in/i)).toHaveCount(0);
  });

  test('2: two of A paid with ¥1,000 leave no change and 8 in stock', async ({
    page,
  }) => {
    await setUpBooth(page, [A]);
    await ringUp(page, 'A', 'A');
    await press(page, 'Checkout');
    await typeAmount(page, 1000);
    await expect(page.getByTestId('change')).toHaveText('¥0');
    await press(page, 'Confirm');
    await expect(tile(page, 'A')).toContainText('8 left');
  });

  test('3: ¥500 against ¥700 keeps Confirm disabled', async ({page}) => {
    await setUpBooth(page, [B]);
    await ringUp(page, 'B');
    await press(page, 'Checkout');
    await typeAmount(page, 500);
    await expect(page.getByTestId('short')).toHaveText('¥200');
    await expect(page.getByTestId('confirm')).toBeDisabled();
  });

  test('4: the last copy goes into the cart once, and then is sold out', async ({
    page,
  }) => {
    await setUpBooth(page, [{...A, stock: 1}]);
    await ringUp(page, 'A', 'A');
    await expect(page.getByText('Only 1 left')).toBeVisible();
    await expect(page.getByTestId('cart-total')).toHaveText('¥500');
    await sell(page);
    await expect(tile(page, 'A')).toContainText('Sold out');
    await ringUp(page, 'A');
    await expect(page.getByText('None left')).toBeVisible();
    await expect(page.getByTestId('cart-total')).toHaveText('¥0');
  });

  test('5: a tap inside a rectangle flies its item to the cart, and one outside does nothing', async ({
    page,
  }) => {
    await setUpMenuWithB(page);
    const flights = await countFlights(page);
    await tapMenu(page, 0.2, 0.6);
    await tapMenu(page, 0.7, 0.25);
    await expect(page.getByTestId('cart-total')).toHaveText('¥700');
    await expect.poll(flights).toBe(1);
  });

  test('6: after rotation the rectangle still rings up B', async ({page}) => {
    await setUpMenuWithB(page);
    const {width, height} = page.viewportSize()!;
    const before = await tile(page, 'B').boundingBox();
    await page.setViewportSize({width: height, height: width});
    await expect.poll(() => tile(page, 'B').boundingBox()).not.toEqual(before);
    await expectEdges(tile(page, 'B'), [0.5, 0.1, 0.9, 0.4]);
    await tapMenu(page, 0.7, 0.25);
    await expect(page.getByTestId('cart-total')).toHaveText('¥700');
  });

  test('7: a reservation holds its copies, and is handed over once', async ({
    page,
  }) => {
    await setUpBooth(page, [B]);
    await reserve(page, 'Aoi', ['B', 'B', 'B']);
    await openTab(page, 'Register');
    await ringUp(page, 'B', 'B', 'B');
    await expect(page.getByText('Only 2 left')).toBeVisible();
    await expect(page.getByTestId('cart-total')).toHaveText('¥1,400');

    await openTab(page, 'Reservations');
    await press(page, 'Hand over to Aoi', 'Checkout', 'Exact', 'Confirm');
    await expect(row(page, 'Aoi')).toContainText('Handed over');
    await expect(button(page, 'Hand over to Aoi')).toHaveCount(0);
    await openTab(page, 'Sales');
    await expect(figures(page, 'B, 3 sold, ¥2,100, 2 left')).toBeVisible();
  });

  test('8: voiding a sale lowers the totals and restores the stock', async ({
    page,
  }) => {
    await setUpBooth(page, [A]);
    await sell(page, 'A');
    await sell(page, 'A', 'A');
    await openTab(page, 'Sales');
    await expect(page.getByTestId('sales-total')).toHaveText('¥1,500');
    await showOnSales(page, 'History');
    await voidSale(page, historyRows(page).first());
    await expect(page.getByTestId('sales-total')).toHaveText('¥500');
    await showOnSales(page, 'By item');
    await expect(figures(page, 'A, 1 sold, ¥500, 9 left')).toBeVisible();
  });

  test('9: one event’s sales stay out of another’s totals', async ({page}) => {
    await setUpBooth(page, [A], 'First');
    await sell(page, 'A');
    await press(page, 'Back');
    await createEvent(page, 'Second');
    await addItem(page, B);
    await openTab(page, 'Register');
    await sell(page, 'B');
    await openTab(page, 'Sales');
    await expect(page.getByTestId('sales-total')).toHaveText('¥700');
    await press(page, 'Back');
    await expect(eventRow(page, 'First')).toContainText('¥500');
  });

  test('10: the CSV keeps Japanese names and adds up to the Sales screen', async ({
    page,
  }) => {
    const [book, stand] = ['星降る街の喫茶店', 'アクリルスタンド'];
    await setUpBooth(page, [
      {...A, name: book},
      {...B, name: stand},
    ]);
    await sell(page, book, book, stand);
    await openTab(page, 'Sales');
    await expect(page.getByTestId('sales-total')).toHaveText('¥1,700');
    const {bytes} = await exportAs(page, 'CSV');
    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
    expect(parse(bytes, {bom: true, columns: true})).toMatchObject([
      {item: book, 'line total': '1000'},
      {item: stand, 'line total': '700'},
    ]);
  });

  test('11: with permission denied, the item saves without a photo and Settings is offered', async ({
    page,
  }) => {
    await setUpBooth(page, []);
    await press(page, 'Add an item', 'Take photo');
    await expect(
      page.getByText(/isn’t allowed to use the camera/),
    ).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
    await field(page, 'Name').fill('A');
    await field(page, 'Price').fill('500');
    await field(page, 'Starting stock').fill('10');
    await press(page, 'Save');
    await expect(tile(page, 'A').getByTestId('no-photo')).toBeVisible();
  });

  test('12: with animation off, nothing flies', async ({page}) => {
    await setUpBooth(page, [A]);
    await press(page, 'Back', 'Settings');
    await page.getByRole('switch', {name: 'Animation'}).tap();
    await press(page, 'Back');
    await eventRow(page, 'Winter Fair').tap();
    const flights = await countFlights(page);
    await sell(page, 'A');
    expect(await flights()).toBe(0);
  });
});

test('the system’s reduce-motion setting stops the animation too', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await setUpBooth(page, [A]);
  const flights = await countFlights(page);
  await sell(page, 'A');
  expect(await flights()).toBe(0);
});

test('a whole event makes no network request', async ({page, context}) => {
  await page.goto('/');
  await goOffline(page);
  const requests: string[] = [];
  context.on('request', request => requests.push(request.url()));

  await createEvent(page, 'Winter Fair');
  await addItem(page, B);
  await reserve(page, 'Aoi', ['B']);
  await press(page, 'Hand over to Aoi', 'Paid exact');
  await openTab(page, 'Register');
  await startMenu(page);
  await markItem(page, 'B', [0.1, 0.1, 0.6, 0.5]);
  await saveMenu(page);
  await sell(page, 'B');
  await openTab(page, 'Sales');
  await exportAs(page, 'CSV');
  await exportAs(page, 'Excel');

  await expect(page.getByTestId('sales-total')).toHaveText('¥1,400');
  expect(requests.filter(url => !url.startsWith('blob:'))).toEqual([]);
});
