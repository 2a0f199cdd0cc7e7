import {button, createEvent, field, openTab, sell, tile} from './support/booth';
import {
  CAFE,
  choose,
  expectNames,
  expectRow,
  fillItem,
  itemRow,
  openDemoItems,
  SUNSET,
  WHALE,
} from './support/items';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';
import {drag, longPress, pointIn} from './support/touch';

test('bad numbers are named and kept, and items are added one after another', async ({
  page,
}) => {
  await page.goto('/');
  await createEvent(page, 'Fair');
  await openTab(page, 'Items');
  await press(page, 'Add an item');
  await fillItem(page, 'Book', '500.5', '1,50');
  await choose(page, 'Goods');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/no decimals/, /comma/]);
  await expect(field(page, 'Price')).toHaveValue('500.5');

  await fillItem(page, ' Book ', '￥１，５００', '１０');
  await press(page, 'Save and add another');
  await expect(field(page, 'Name')).toHaveValue('');
  await fillItem(page, 'Paper', '0', '30');
  await press(page, 'Save');
  await expectRow(page, 'Book', '¥1,500, 10 left, Goods');
  await expectRow(page, 'Paper', 'Free, 30 left, Goods');
});

test(
  'a drag or a tap on the handle reorders, and the register follows',
  {tag: '@tablet'},
  async ({page}) => {
    await openDemoItems(page);
    const rows = page.getByTestId('item-row');
    const handle = (name: string) => button(page, `Reorder ${name}`);
    await drag(page, handle(CAFE), handle(SUNSET));
    await expectNames(rows, [WHALE, SUNSET, CAFE]);
    await longPress(page, handle(SUNSET), 150);
    await press(page, 'Move to the top');
    await expectNames(rows, [SUNSET, WHALE, CAFE]);
    await drag(page, handle(CAFE), handle(WHALE));
    await expectNames(rows, [SUNSET, CAFE, WHALE]);
    await openTab(page, 'Register');
    await expectNames(page.getByTestId('tile'), [SUNSET, CAFE, WHALE]);
  },
);

test('an item that has sold is hidden instead of deleted, and can be shown again', async ({
  page,
}) => {
  await openDemoItems(page);
  await openTab(page, 'Register');
  await sell(page, CAFE);
  await openTab(page, 'Items');
  await longPress(page, itemRow(page, CAFE));
  await press(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('can only be hidden');
  await press(page, 'Hide');
  await expect(tile(page, CAFE)).toHaveCount(0);
  await choose(page, 'Hidden 1');
  await press(page, `Show again: ${CAFE}`);
  await expectNames(page.getByTestId('item-row'), [CAFE, WHALE, SUNSET]);
});

test('500 items scroll by touch, show a new one and sell', async ({page}) => {
  await openDemoItems(page, 500);
  await drag(page, {x: 150, y: 650}, {x: 150, y: 200});
  await expect(itemRow(page, CAFE)).not.toBeInViewport();
  await tap(button(page, 'Add'));
  await fillItem(page, 'Latecomer', '100', '1');
  await press(page, 'Save');
  await expect(itemRow(page, 'Latecomer')).toBeInViewport();
  expect(await page.getByTestId('item-row').count()).toBeLessThan(80);
  await openTab(page, 'Register');
  await sell(page, CAFE);
  await expect(page.getByTestId('today-total')).toHaveText('¥800');
});

test('a scrolled list reorders by finger, by mouse and by a quick tap', async ({
  page,
}) => {
  await openDemoItems(page, 16);
  const rows = page.getByTestId('item-row');
  const handles = button(page, /^Reorder/);
  await expect(rows).toHaveCount(16);
  await rows.nth(12).scrollIntoViewIfNeeded();
  const moved = (await rows.nth(12).getAttribute('aria-label'))!;
  await drag(page, handles.nth(12), handles.nth(10));
  await expect(rows.nth(10)).toHaveAccessibleName(moved);

  await handles.nth(10).hover();
  await page.mouse.down();
  const {x, y} = await pointIn(handles.nth(11));
  await page.mouse.move(x, y, {steps: 20});
  await page.mouse.up();
  await expect(rows.nth(11)).toHaveAccessibleName(moved);

  await handles.nth(11).tap();
  await press(page, 'Move down');
  await expect(rows.nth(12)).toHaveAccessibleName(moved);
});
