import type {Page} from '@playwright/test';
import {HEADER_HEIGHT} from '../../src/theme/metrics';
import {
  button,
  openTab,
  ringUp,
  sell,
  setUpBooth,
  tile,
  typeAmount,
} from './support/booth';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';
import {doubleTap, drag, pointIn} from './support/touch';

const BOOK = {name: 'Book', price: 800, stock: 20};
const CARD = {name: 'Card', price: 500, stock: 20};

const shown = (page: Page, testId: string) => expect(page.getByTestId(testId));

async function tapAll(page: Page, ...testIds: string[]) {
  for (const testId of testIds) {
    await page.getByTestId(testId).tap();
  }
}

test.describe('the cart and Checkout', {tag: '@tablet'}, () => {
  test('two items paid with ¥5,000 take five taps and survive a reload', async ({
    page,
  }) => {
    await setUpBooth(page, [BOOK, CARD]);
    await ringUp(page, 'Book', 'Card');
    await tapAll(page, 'checkout', 'quick-5000');
    await shown(page, 'change').toHaveText('¥3,700');
    await tapAll(page, 'confirm');
    await shown(page, 'last-change').toHaveText('Change ¥3,700');

    await page.reload();
    await shown(page, 'today-total').toHaveText('¥1,300');
    await shown(page, 'cart-total').toHaveText('¥0');
    await expect(tile(page, 'Book')).toContainText('19 left');
  });

  test('quick buttons set the amount, and the next digit starts afresh', async ({
    page,
  }) => {
    await setUpBooth(page, [{...BOOK, price: 1_300}]);
    await ringUp(page, 'Book');
    await tapAll(page, 'checkout');
    await expect(page.getByTestId(/^quick-/)).toHaveText([
      '¥1,500',
      '¥2,000',
      'Exact',
      '¥1,000',
      '¥5,000',
      '¥10,000',
    ]);
    await shown(page, 'quick-1000').toBeDisabled();

    await tapAll(page, 'quick-2000', 'key-3', 'key-00');
    await shown(page, 'short').toHaveText('¥1,000');
    await tapAll(page, 'key-00', 'key-back');
    await shown(page, 'change').toHaveText('¥1,700');

    await typeAmount(page, 1234);
    await shown(page, 'received').toHaveText('¥3,000,123');
    await expect(
      page.getByText('The most allowed is 9,999,999.'),
    ).toBeVisible();
  });

  test('a cart survives tabs, rotation, leaving the event and a kill', async ({
    page,
  }) => {
    await setUpBooth(page, [BOOK]);
    await ringUp(page, 'Book', 'Book');
    await openTab(page, 'Sales');
    await openTab(page, 'Register');
    const {width, height} = page.viewportSize()!;
    await page.setViewportSize({width: height, height: width});
    await button(page, 'Back').tap();
    await button(page, /^Winter Fair/).tap();
    await shown(page, 'cart-total').toHaveText('¥1,600');

    await openTab(page, 'Sales');
    await page.reload();
    await shown(page, 'cart-total').toHaveText('¥1,600');
  });

  test('Undo refills an empty cart and leaves the next customer’s alone', async ({
    page,
  }) => {
    await setUpBooth(page, [BOOK, CARD]);
    await sell(page, 'Book');
    await tapAll(page, 'undo');
    await shown(page, 'cart-total').toHaveText('¥800');
    await shown(page, 'today-total').toHaveText('¥0');

    await tapAll(page, 'paid-exact');
    await shown(page, 'today-total').toHaveText('¥800');
    await ringUp(page, 'Card');
    await tapAll(page, 'undo');
    await shown(page, 'today-total').toHaveText('¥0');
    await shown(page, 'cart-total').toHaveText('¥500');
  });

  test('Undo works over the next customer’s Checkout', async ({page}) => {
    await setUpBooth(page, [BOOK, CARD]);
    await sell(page, 'Book');
    await ringUp(page, 'Card');
    await tapAll(page, 'checkout', 'undo', 'quick-1000', 'confirm');
    await shown(page, 'last-change').toHaveText('Change ¥500');
    await shown(page, 'today-total').toHaveText('¥500');
  });

  test('a double tap pays once, while quick taps on items and keys all count', async ({
    page,
  }) => {
    await setUpBooth(page, [CARD]);
    await doubleTap(page, tile(page, 'Card'));
    await shown(page, 'cart-total').toHaveText('¥1,000');
    await doubleTap(page, page.getByTestId('checkout'));
    await doubleTap(page, page.getByTestId('key-2'));
    await tapAll(page, 'key-00');
    await shown(page, 'received').toHaveText('¥2,200');
    await doubleTap(page, await pointIn(page.getByTestId('confirm'), 0.9, 0.8));
    await shown(page, 'today-total').toHaveText('¥1,000');

    await ringUp(page, 'Card');
    await doubleTap(page, page.getByTestId('paid-exact'));
    await shown(page, 'today-total').toHaveText('¥1,500');
    await expect(tile(page, 'Card')).toContainText('17 left');
  });

  test('a free item confirms with nothing received', async ({page}) => {
    await setUpBooth(page, [{name: 'Flyer', price: 0, stock: 20}]);
    await ringUp(page, 'Flyer');
    await doubleTap(page, page.getByTestId('checkout'));
    await tap(page.getByTestId('confirm'));
    await expect(tile(page, 'Flyer')).toContainText('19 left');
  });

  test('a tap that would pass ¥9,999,999 is refused', async ({page}) => {
    await setUpBooth(page, [{...BOOK, price: 999_999}]);
    await ringUp(page, ...Array(11).fill('Book'));
    await expect(page.getByText(/more than ¥9,999,999/)).toBeVisible();
    await shown(page, 'cart-total').toHaveText('¥9,999,990');
  });

  test('lines step up and down and clear, and no tile moves', async ({page}, {
    project,
  }) => {
    await setUpBooth(page, [BOOK, CARD]);
    await page.getByRole('radio', {name: 'List'}).tap();
    const place = await tile(page, 'Card').boundingBox();
    await ringUp(page, 'Book', 'Card');
    if (project.name === 'phone') {
      await drag(page, page.getByTestId('cart-toggle'), {x: 195, y: 300});
    }
    await button(page, 'One more Book').tap();
    await button(page, 'One fewer Card').tap();
    await shown(page, 'cart-total').toHaveText('¥1,600');
    expect(await tile(page, 'Card').boundingBox()).toEqual(place);
    await button(page, 'Clear').tap();
    await shown(page, 'paid-exact').toBeDisabled();
  });
});

test('the cart’s sheet closes when pulled down, and when the cart is paid', async ({
  page,
}) => {
  const sheet = page.getByRole('heading', {name: 'Cart'});
  await setUpBooth(page, [BOOK]);
  await ringUp(page, 'Book');
  await tapAll(page, 'cart-toggle');
  await button(page, 'One more Book').tap();
  await drag(page, sheet, {x: 100, y: 780});
  await expect(sheet).toHaveCount(0);

  await tapAll(page, 'cart-toggle');
  await expect(sheet).toBeVisible();
  await sell(page);
  await expect(sheet).toHaveCount(0);
  await shown(page, 'today-total').toHaveText('¥1,600');
});

for (const adultOnly of [false, true]) {
  test(`Checkout fits the smallest windows${adultOnly ? ', with the age banner clear of toasts' : ''}`, async ({
    page,
  }) => {
    await setUpBooth(page, [{...BOOK, price: 12_300}]);
    if (adultOnly) {
      await openTab(page, 'Items');
      await press(page, /^Book, /, /^More options/);
      await tap(page.getByRole('switch', {name: '18+ only'}));
      await press(page, 'Save');
      await openTab(page, 'Register');
    }
    await ringUp(page, 'Book');
    await tapAll(page, 'checkout', 'quick-20000');
    const topmost = adultOnly
      ? page.getByRole('dialog').getByText('Check age')
      : page.getByTestId('checkout-total');
    for (const [width, height] of [
      [320, 568],
      [568, 320],
      [375, 667],
      [360, 740],
      [390, 844],
    ]) {
      await page.setViewportSize({width, height});
      for (const testId of ['change', 'quick-exact', 'confirm']) {
        await shown(page, testId).toBeInViewport({ratio: 1});
      }
      await expect
        .poll(async () => (await topmost.boundingBox())?.y)
        .toBeGreaterThan(HEADER_HEIGHT);
    }
  });
}
