import {button, field, openTab, sell, setUpBooth, tile} from './support/booth';
import {
  CAFE,
  choose,
  expectFigures,
  expectRow,
  fillItem,
  itemRow,
  openDemoItems,
  SUNSET,
  WHALE,
} from './support/items';
import {BOOK, CARD, pick} from './support/reservations';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';
import {longPress} from './support/touch';

test('a set draws on its parts, which are fixed once it has sold', async ({
  page,
}) => {
  await setUpBooth(page, [BOOK, CARD]);
  await openTab(page, 'Items');
  await press(page, 'More', /^New set/);
  await fillItem(page, 'Bundle', '600');
  await press(page, 'Save');
  await expect(page.getByText('Choose at least one item.')).toBeVisible();
  await pick(page, 'Choose items', ['Book', 'Card']);
  await press(page, 'One more Book', 'Save');
  await expectRow(page, 'Bundle', '¥600, 2 left, Set');

  await openTab(page, 'Register');
  await sell(page, 'Bundle', 'Book');
  await longPress(page, tile(page, 'Bundle'));
  await press(page, 'Book, 2 left');
  await expectFigures(page, 'Sold 3');
  await expect(page.getByText('Sold alone 1 · Sold in sets 2')).toBeVisible();
  await press(page, 'Close');

  await openTab(page, 'Items');
  await tap(itemRow(page, 'Bundle'));
  await expect(page.getByText('its parts are fixed')).toBeVisible();
  await expect(button(page, 'One more Book')).toHaveCount(0);
  await press(page, 'Duplicate', 'One fewer Card', 'One fewer Book', 'Save');
  await expectRow(page, 'Bundle (copy)', '¥600, 2 left, Set');
});

test('the 18+ mark and the owner wait behind More options', async ({page}) => {
  const openOptions = async (name: string) => {
    await tap(itemRow(page, name));
    await press(page, /^More options/);
  };
  await openDemoItems(page);
  await openOptions(CAFE);
  await tap(page.getByRole('switch', {name: '18+ only'}));
  await field(page, 'Sold for').fill('Rin');
  await press(page, 'Save');
  await expect(itemRow(page, CAFE)).toHaveAccessibleName(/18\+/);

  await openOptions(WHALE);
  await field(page, 'Sold for').fill('ｒｉｎ');
  await press(page, 'Save');
  await openOptions(SUNSET);
  await choose(page, 'Rin');
  await press(page, 'Save');
  for (const name of [WHALE, SUNSET]) {
    await tap(itemRow(page, name));
    await expect(field(page, 'Sold for')).toHaveValue('Rin');
    await press(page, 'Back');
  }
});
