import type {Locator, Page} from '@playwright/test';
import {button} from './booth';
import {pointIn, type Point} from './touch';

/** A little more than the time and distance within which the app drops a second tap. */
const DOUBLE_TAP = {milliseconds: 520, radius: 40};

/** The page remembers it, so touches made in any other way count too. Null until it has seen one. */
function lastTouch(page: Page): Promise<Point | null> {
  return page.evaluate(() => {
    const memory = window as {lastTouch?: Point | null};
    if (memory.lastTouch === undefined) {
      memory.lastTouch = null;
      window.addEventListener(
        'pointerdown',
        ({x, y}) => {
          memory.lastTouch = {x, y};
        },
        {capture: true},
      );
    }
    return memory.lastTouch;
  });
}

/** Waits first where the tap could count as a double tap: a button often appears where the last one was. */
export async function tap(target: Locator) {
  const page = target.page();
  const point = await pointIn(target);
  const last = (await lastTouch(page)) ?? point;
  if (Math.hypot(point.x - last.x, point.y - last.y) < DOUBLE_TAP.radius) {
    await page.waitForTimeout(DOUBLE_TAP.milliseconds);
  }
  await target.tap();
}

export async function press(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
) {
  for (const name of names) {
    await tap(button(scope, name));
  }
}
