import type {Page} from '@playwright/test';
import type {Random} from '../../../dev/demo/random';
import {doubleTap, drag, longPress} from '../support/touch';
import {VIEWS} from '../tour/views';
import type {Control} from './reach';

interface Turn {
  page: Page;
  random: Random;
  control: Control;
}

const NUMBERS = ['0', '1', '3', '12', '500', '５００', '¥1,500', '99999'];
const TEXTS = [
  'Aoi',
  'あおい',
  '𠮷田 🎉',
  '=1+1',
  "'; --",
  '{{name}} $t(x)',
  'W'.repeat(200),
];
const MISTAKES = [
  '',
  ' ',
  '-1',
  '500.5',
  '1,50',
  '1e3',
  '1000000',
  'あ'.repeat(201),
];
const LONG_PRESS_MS = 650;

async function type({page, random, control}: Turn) {
  const fitting = control.takesNumber ? NUMBERS : TEXTS;
  await page.touchscreen.tap(control.x, control.y);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await page.keyboard.insertText(
    random.pick(random.next() < 0.85 ? fitting : MISTAKES),
  );
  if (random.next() < 0.2) {
    await page.keyboard.press('Enter');
  }
}

export const MOVES = {
  taps: ({page, control}: Turn) => page.touchscreen.tap(control.x, control.y),
  'texts typed': type,
  'double taps': ({page, control}: Turn) => doubleTap(page, control, 40),
  'long presses': ({page, control}: Turn) =>
    longPress(page, control, LONG_PRESS_MS),
  drags({page, random, control}: Turn) {
    const {width, height} = page.viewportSize()!;
    const to = {x: random.between(0, width), y: random.between(0, height)};
    return drag(page, control, to, {steps: 4, restMs: 0});
  },
  backs: ({page}: Turn) => page.keyboard.press('Escape'),
  rotations: ({page, random}: Turn) =>
    page.setViewportSize(random.pick(Object.values(VIEWS)).viewport),
  reloads: ({page}: Turn) => page.reload({waitUntil: 'domcontentloaded'}),
};

export type Move = keyof typeof MOVES;

/** Out of 200 steps. A tap on a field types into it. */
const SHARES = {
  taps: 167,
  'double taps': 8,
  'long presses': 4,
  drags: 10,
  backs: 6,
  rotations: 4,
  reloads: 1,
};
const DECK = Object.entries(SHARES).flatMap(([move, share]) =>
  Array<Move>(share).fill(move as Move),
);

export function pickMove(random: Random, control: Control): Move {
  const move = random.pick(DECK);
  return move === 'taps' && control.isField ? 'texts typed' : move;
}
