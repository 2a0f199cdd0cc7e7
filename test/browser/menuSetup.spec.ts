import type {Page} from '@playwright/test';
import {button, openTab, setUpBooth, tile} from './support/booth';
import {
  dragOnMenu,
  expectEdges,
  markItem,
  saveMenu,
  startMenu,
} from './support/menu';
import {choosePhotos, jpegOf} from './support/photos';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';

function rectangle(page: Page, name: string) {
  return page.getByRole('button', {name: `Rectangle for ${name},`});
}

async function reopenSetup(page: Page) {
  await openTab(page, 'Items');
  await button(page, 'More').tap();
  await button(page, /^Menu setup/).tap();
}

async function editItem(page: Page, name: string) {
  await openTab(page, 'Items');
  await page.getByTestId('item-row').filter({hasText: name}).tap();
}

async function replaceImage(page: Page, image: Buffer) {
  await button(page, 'Change image').tap();
  await choosePhotos(button(page, 'Choose another image'), image);
}

test.use({viewport: {width: 320, height: 568}});

test.beforeEach(async ({page}) => {
  await setUpBooth(page, [
    {name: 'Book', price: 500, stock: 10},
    {name: 'Badge', price: 300, stock: 10},
  ]);
  await startMenu(page);
  await markItem(page, 'Book', [0.1, 0.1, 0.5, 0.4]);
});

test('a finger moves and resizes a rectangle, and the result survives a restart', async ({
  page,
}) => {
  const book = rectangle(page, 'Book');
  await expectEdges(book, [0.1, 0.1, 0.5, 0.4]);
  await book.tap();
  const handle = await page.getByTestId('handle-topLeft').boundingBox();
  expect(Math.round(Math.min(handle!.width, handle!.height))).toBe(48);

  await dragOnMenu(page, [0.3, 0.25, 0.5, 0.55]);
  await expectEdges(book, [0.3, 0.4, 0.7, 0.7]);
  // The finger lands some way off the corner.
  await dragOnMenu(page, [0.77, 0.75, 0.87, 0.95]);
  await expectEdges(book, [0.3, 0.4, 0.8, 0.9]);
  await dragOnMenu(page, [0.3, 0.4, -0.1, 0.2]);
  await expectEdges(book, [0, 0.2, 0.8, 0.9]);

  await saveMenu(page);
  await page.reload();
  await page.getByRole('radio', {name: 'Menu image'}).tap();
  await expectEdges(tile(page, 'Book'), [0, 0.2, 0.8, 0.9]);
});

test('a rectangle can start inside another, and backing out of the choice of item drops it', async ({
  page,
}) => {
  await dragOnMenu(page, [0.6, 0.6, 0.9, 0.9]);
  await button(page, 'Back').tap();
  await expect(button(page, /^Rectangle for/)).toHaveCount(1);

  await markItem(page, 'Badge', [0.3, 0.2, 0.45, 0.35]);
  await expectEdges(rectangle(page, 'Book'), [0.1, 0.1, 0.5, 0.4]);
  await expectEdges(rectangle(page, 'Badge'), [0.3, 0.2, 0.45, 0.35]);
  await expect(page.getByText('Every item is placed')).toBeVisible();
});

test('an item is placed, moved and resized without dragging', async ({
  page,
}) => {
  await button(page, 'Place Badge').tap();
  await expectEdges(rectangle(page, 'Badge'), [0.5, 0, 0.75, 0.25]);
  await button(page, 'Move down').tap();
  await button(page, 'Move right').tap();
  await button(page, 'Move: switch to size').tap();
  await button(page, 'Wider').tap();
  await button(page, 'Shorter').tap();
  await expectEdges(rectangle(page, 'Badge'), [0.52, 0.02, 0.79, 0.25]);
});

test('a rectangle is given to another item, then deleted', async ({page}) => {
  await rectangle(page, 'Book').tap();
  await button(page, 'Change the item: Book').tap();
  await button(page, /^Badge,/).tap();
  await button(page, 'Done').tap();
  await expect(button(page, /^Place /)).toHaveAccessibleName('Place Book');

  await rectangle(page, 'Badge').tap();
  await button(page, 'Delete the rectangle').tap();
  await expect(page.getByText('Not placed: 2')).toBeVisible();
  await expect(button(page, /^Rectangle for/)).toHaveCount(0);
});

test('replacing the image asks about the rectangles, and a bad file loses nothing', async ({
  page,
}) => {
  await replaceImage(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('not an image');
  await expect(rectangle(page, 'Book')).toBeVisible();

  await replaceImage(page, await jpegOf(page, 1200, 900));
  await button(page, /^Keep them/).tap();
  await expectEdges(rectangle(page, 'Book'), [0.1, 0.1, 0.5, 0.4]);

  await replaceImage(page, await jpegOf(page, 900, 900));
  await button(page, /^Clear them/).tap();
  await expect(page.getByText('Not placed: 2')).toBeVisible();
});

test('leaving asks first, and a discarded menu never reaches the register', async ({
  page,
}) => {
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(button(page, 'Set up the menu')).toBeVisible();
});

test('a saved image can be removed', async ({page}) => {
  await saveMenu(page);
  await reopenSetup(page);
  await button(page, 'Change image').tap();
  await button(page, /^Remove the image/).tap();
  await saveMenu(page);
  await openTab(page, 'Register');
  await expect(button(page, 'Set up the menu')).toBeVisible();
});

test('a hidden item leaves the image, and its rectangle outlasts a save', async ({
  page,
}) => {
  await saveMenu(page);
  await editItem(page, 'Book');
  await press(page, 'Hide', 'Back');
  await reopenSetup(page);
  await markItem(page, 'Badge', [0.6, 0.6, 0.9, 0.9]);
  await saveMenu(page);
  await openTab(page, 'Register');
  await expect(page.getByTestId('tile')).toHaveAccessibleName(/^Badge/);

  await openTab(page, 'Items');
  await page.getByText('Hidden 1').tap();
  await editItem(page, 'Book');
  await press(page, 'Show again', 'Back');
  await openTab(page, 'Register');
  await expectEdges(tile(page, 'Book'), [0.1, 0.1, 0.5, 0.4]);
});

test('the rectangle of an 18+ item says so', async ({page}) => {
  await saveMenu(page);
  await editItem(page, 'Book');
  await button(page, /^More options/).tap();
  await tap(page.getByRole('switch', {name: '18+'}));
  await button(page, 'Save').tap();
  await openTab(page, 'Register');
  await expect(tile(page, 'Book').getByText('18+')).toBeVisible();
});
