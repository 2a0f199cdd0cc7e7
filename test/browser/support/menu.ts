import type {Locator, Page} from '@playwright/test';
import {button} from './booth';
import {choosePhotos, jpegOf} from './photos';
import {expect} from './test';
import {drag, pointIn} from './touch';

/** Fractions of the menu image. */
export type Edges = [left: number, top: number, right: number, bottom: number];

export function menuImage(page: Page): Locator {
  return page.getByRole('img', {name: 'Menu image'});
}

/** From a register with no menu to Menu setup, with an image chosen. */
export async function startMenu(page: Page, image?: Buffer): Promise<void> {
  await page.getByRole('radio', {name: 'Menu image'}).tap();
  await button(page, 'Set up the menu').tap();
  await choosePhotos(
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
