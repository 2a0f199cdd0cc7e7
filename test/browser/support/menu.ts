import type {Locator, Page} from '@playwright/test';
import {button} from './booth';
import {expect} from './test';
import {drag, pointIn} from './touch';

/** Fractions of the menu image. */
export type Edges = [left: number, top: number, right: number, bottom: number];

/** An EXIF segment whose one tag says: turn the picture a quarter clockwise. */
const QUARTER_TURN = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

export function menuImage(page: Page): Locator {
  return page.getByRole('img', {name: 'Menu image'});
}

/** A JPEG with this many pixels as stored. */
export async function jpegOf(
  page: Page,
  width: number,
  height: number,
  {turned = false} = {},
): Promise<Buffer> {
  const uri = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const brush = canvas.getContext('2d')!;
      brush.fillStyle = 'wheat';
      brush.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    {width, height},
  );
  const jpeg = Buffer.from(uri.split(',')[1]!, 'base64');
  return turned
    ? Buffer.concat([jpeg.subarray(0, 2), QUARTER_TURN, jpeg.subarray(2)])
    : jpeg;
}

export async function chooseImage(
  opener: Locator,
  buffer: Buffer,
): Promise<void> {
  const chooser = opener.page().waitForEvent('filechooser');
  await opener.tap();
  await (
    await chooser
  ).setFiles({name: 'menu.jpg', mimeType: 'image/jpeg', buffer});
}

/** From a register with no menu to Menu setup, with an image chosen. */
export async function startMenu(page: Page, image?: Buffer): Promise<void> {
  await page.getByRole('radio', {name: 'Menu image'}).tap();
  await button(page, 'Set up the menu').tap();
  await chooseImage(
    button(page, 'Choose an image'),
    image ?? (await jpegOf(page, 900, 1200)),
  );
}

export async function dragOnMenu(
  page: Page,
  [fromX, fromY, toX, toY]: Edges,
): Promise<void> {
  const image = menuImage(page);
  await drag(
    page,
    await pointIn(image, fromX, fromY),
    await pointIn(image, toX, toY),
  );
}

export async function markItem(
  page: Page,
  name: string,
  edges: Edges,
): Promise<void> {
  await dragOnMenu(page, edges);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: `${name},`})
    .tap();
}

export async function saveMenu(page: Page): Promise<void> {
  await button(page, 'Save').tap();
  await expect(page.getByRole('tab', {name: 'Register'})).toBeVisible();
}

export async function tapMenu(
  page: Page,
  across: number,
  down: number,
): Promise<void> {
  const {x, y} = await pointIn(menuImage(page), across, down);
  await page.touchscreen.tap(x, y);
}

export async function expectEdges(
  rectangle: Locator,
  edges: Edges,
): Promise<void> {
  await expect
    .poll(async () => {
      const image = (await menuImage(rectangle.page()).boundingBox())!;
      const {x, y, width, height} = (await rectangle.boundingBox())!;
      return [
        (x - image.x) / image.width,
        (y - image.y) / image.height,
        (x + width - image.x) / image.width,
        (y + height - image.y) / image.height,
      ];
    })
    .toEqual(edges.map(edge => expect.closeTo(edge, 2)));
}
