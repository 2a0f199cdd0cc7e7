import {setTimeout as delay} from 'node:timers/promises';
import type {Locator, Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A locator stands for its centre. */
export type Target = Point | Locator;

interface Finger {
  down(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

const FRAME_MS = 16;

/** The point at these fractions of the element's width and height, once it has stopped moving. */
export async function pointIn(locator: Locator, across = 0.5, down = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not on screen`);
  }
  return {x: box.x + box.width * across, y: box.y + box.height * down};
}

async function pointOf(target: Target): Promise<Point> {
  return 'x' in target ? target : pointIn(target);
}

/** Real touch input, which scrolls and raises pointer events as a finger does. */
async function withFinger(
  page: Page,
  gesture: (finger: Finger) => Promise<unknown>,
) {
  const devtools = await page.context().newCDPSession(page);
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ) => devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await gesture({
    down: point => send('touchStart', [point]),
    move: point => send('touchMove', [point]),
    up: () => send('touchEnd', []),
  });
  await devtools.detach();
}

/** `holdMs` passes before the finger moves. `restMs` passes before it lifts: 0 makes a fling. */
export async function drag(
  page: Page,
  from: Target,
  to: Target,
  {holdMs = 0, restMs = 120, steps = 12} = {},
) {
  const start = await pointOf(from);
  const end = await pointOf(to);
  await withFinger(page, async finger => {
    await finger.down(start);
    await delay(holdMs);
    for (let step = 1; step <= steps; step++) {
      await finger.move({
        x: start.x + ((end.x - start.x) * step) / steps,
        y: start.y + ((end.y - start.y) * step) / steps,
      });
      await delay(FRAME_MS);
    }
    await delay(restMs);
    await finger.up();
  });
}

export async function longPress(page: Page, target: Target, holdMs = 900) {
  const point = await pointOf(target);
  await withFinger(page, async finger => {
    await finger.down(point);
    await delay(holdMs);
    await finger.up();
  });
}

/** Both taps land on one point. Like a finger, the second doesn't wait for the page to handle the first. */
export async function doubleTap(page: Page, target: Target, gapMs = 100) {
  const point = await pointOf(target);
  await withFinger(page, finger => {
    const tap = () => Promise.all([finger.down(point), finger.up()]);
    return Promise.all([tap(), delay(gapMs).then(tap)]);
  });
}
