import {button, setUpBooth, tile} from './support/booth';
import {
  expectEdges,
  markItem,
  menuImage,
  saveMenu,
  startMenu,
  tapMenu,
} from './support/menu';
import {choosePhotos, jpegOf} from './support/photos';
import {expect, test} from './support/test';
import {longPress} from './support/touch';

const BOOK = {name: 'Book', price: 500, stock: 10};
const BADGE = {name: 'Badge', price: 300, stock: 1};

test(
  'a tap inside a rectangle or in the strip rings up, and any other does nothing',
  {tag: '@tablet'},
  async ({page}) => {
    await setUpBooth(page, [BOOK, BADGE]);
    await startMenu(page);
    await markItem(page, 'Book', [-0.03, 0.1, 0.5, 0.5]);
    await saveMenu(page);

    await tapMenu(page, 0.25, 0.3);
    await expect(tile(page, 'Book').getByTestId('count-badge')).toHaveText('1');
    await tapMenu(page, 0.55, 0.3);
    await tapMenu(page, -0.03, 0.3);
    await page
      .getByRole('group', {name: 'Not on the menu image'})
      .getByTestId('tile')
      .tap();
    await expect(page.getByTestId('cart-total')).toHaveText('¥800');

    await longPress(page, tile(page, 'Book'));
    await expect(page.getByRole('dialog')).toContainText('Book');
    await expect(page.getByTestId('cart-total')).toHaveText('¥800');
  },
);

test('the smallest rectangle wins an overlap, even when it is sold out', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK, BADGE]);
  await startMenu(page);
  await markItem(page, 'Badge', [0.4, 0.4, 0.6, 0.6]);
  await markItem(page, 'Book', [0.1, 0.1, 0.9, 0.9]);
  await saveMenu(page);

  await tapMenu(page, 0.5, 0.5);
  await expect(page.getByTestId('cart-total')).toHaveText('¥300');
  await page.getByTestId('paid-exact').tap();
  await expect(tile(page, 'Badge')).toContainText('Sold out');

  await tapMenu(page, 0.2, 0.2);
  await tapMenu(page, 0.5, 0.5);
  await expect(page.getByText('None left: Badge')).toBeVisible();
  await expect(page.getByTestId('cart-total')).toHaveText('¥500');
});

for (const {kind, width, height, turned, ratio} of [
  {kind: 'a portrait', width: 900, height: 1200, turned: false, ratio: 0.75},
  {kind: 'a landscape', width: 1600, height: 800, turned: false, ratio: 2},
  {kind: 'an EXIF-rotated', width: 1600, height: 800, turned: true, ratio: 0.5},
]) {
  test(`a rectangle keeps its place on ${kind} image in every window`, async ({
    page,
  }) => {
    await setUpBooth(page, [BOOK, BADGE]);
    await startMenu(page, await jpegOf(page, width, height, {turned}));
    await markItem(page, 'Book', [0.55, 0.6, 0.95, 0.95]);
    await saveMenu(page);

    const windows = [
      {width: 320, height: 568},
      {width: 844, height: 390},
      {width: 820, height: 1180},
      {width: 1180, height: 820},
    ];
    for (const [index, size] of windows.entries()) {
      const before = await menuImage(page).boundingBox();
      await page.setViewportSize(size);
      await expect
        .poll(async () => (await menuImage(page).boundingBox())!.width)
        .not.toBe(before!.width);
      await expect(menuImage(page)).toBeInViewport({ratio: 0.99});
      await expect(tile(page, 'Badge')).toBeInViewport({ratio: 0.99});
      const shown = (await menuImage(page).boundingBox())!;
      expect(shown.width / shown.height).toBeCloseTo(ratio, 2);
      await expectEdges(tile(page, 'Book'), [0.55, 0.6, 0.95, 0.95]);
      await tapMenu(page, 0.9, 0.9);
      await expect(tile(page, 'Book').getByTestId('count-badge')).toHaveText(
        String(index + 1),
      );
    }
  });
}

test('a lost image file is reported, and choosing it again keeps the rectangles', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK]);
  await startMenu(page);
  await markItem(page, 'Book', [0.1, 0.1, 0.5, 0.5]);
  await saveMenu(page);
  await page.evaluate(() => {
    indexedDB.deleteDatabase('kanbai-images');
  });
  await page.reload();

  await page.getByRole('radio', {name: 'Menu image'}).tap();
  await expect(page.getByText('The menu image is missing')).toBeVisible();
  await button(page, 'Set up the menu').tap();
  await expect(page.getByRole('alert')).toContainText('file is missing');
  await button(page, 'Change image').tap();
  await choosePhotos(
    button(page, 'Choose another image'),
    await jpegOf(page, 900, 1200),
  );
  await button(page, /^Keep them/).tap();
  await saveMenu(page);
  await expectEdges(tile(page, 'Book'), [0.1, 0.1, 0.5, 0.5]);
});
