import type {Category, Rect} from '../../../src/types/records';
import type {Locale} from '../../../src/types/settings';
import {sumOf} from '../../../src/utils/collections';
import {formatYen} from '../../../src/utils/numbers';
import type {BoothPlan, MenuRow, Product, Words} from '../plan';
import {Brush} from './brush';
import {sparkle} from './figures';
import {drawProduct} from './product';

const WIDTH = 1_700;
const HEIGHT = 1_900;
const HEADER = 0.115;
const GAP = 0.018;
const PADDING = 1.1;

const INK = '#3a2c24';
const ACCENT = '#c9402e';
const NIGHT = '#232a63';
const CREAM = '#fff3d6';

const TITLE: Words = {en: 'Today’s menu', ja: 'お品書き'};
const TAGS: Record<Category, Words> = {
  new: {en: 'NEW', ja: '新刊'},
  existing: {en: 'BOOK', ja: '既刊'},
  goods: {en: 'GOODS', ja: 'グッズ'},
};

/** Where each product stands, as fractions of the image. */
export function menuCells(rows: readonly MenuRow[]): Rect[] {
  const heightOf = (some: readonly MenuRow[]): number =>
    sumOf(some, row => row.height);
  const unit = (1 - HEADER - GAP) / heightOf(rows);
  return rows.flatMap(({count, height}, index) => {
    const pitch = (1 - GAP) / count;
    return Array.from({length: count}, (_, column) => ({
      x: GAP + column * pitch,
      y: HEADER + GAP + heightOf(rows.slice(0, index)) * unit,
      w: pitch - GAP,
      h: height * unit - GAP,
    }));
  });
}

interface Card {
  product: Product;
  locale: Locale;
  photo: OffscreenCanvas;
  width: number;
  height: number;
}

function wordsBeside(
  brush: Brush,
  {product, locale, photo, width, height}: Card,
): void {
  const shape = photo.width / photo.height;
  const photoHeight = Math.min(height - 2 * PADDING, width / 2 / shape);
  brush.picture(photo, [
    PADDING,
    (height - photoHeight) / 2,
    photoHeight * shape,
    photoHeight,
  ]);
  const maxWidth = width - photoHeight * shape - 4 * PADDING;
  const x = width - 1.5 * PADDING - maxWidth / 2;
  const y = height / 2;
  const size = Math.min(maxWidth, height) / 6.5;
  if (product.category) {
    const ground = product.category === 'new' ? ACCENT : NIGHT;
    brush.box(
      ground,
      [x - 1.9 * size, y - 2.6 * size, 3.8 * size, 1.3 * size],
      size,
    );
    brush.text(TAGS[product.category][locale], x, y - 1.95 * size, {
      size: 0.8 * size,
      ink: CREAM,
    });
  }
  brush.text(product.name[locale], x, y - 0.1 * size, {
    size,
    ink: INK,
    maxWidth,
  });
  brush.text(formatYen(product.price), x, y + 1.7 * size, {
    size: 1.7 * size,
    ink: ACCENT,
    maxWidth,
  });
}

function wordsBelow(
  brush: Brush,
  {product, locale, photo, width, height}: Card,
): void {
  const shape = photo.width / photo.height;
  const maxWidth = width - 2 * PADDING;
  const size = width / 10.5;
  const photoHeight = Math.min(
    height - 2 * PADDING - 3 * size,
    maxWidth / shape,
  );
  const top = (height - photoHeight - 3 * size) / 2;
  const y = top + photoHeight;
  brush.picture(photo, [
    (width - photoHeight * shape) / 2,
    top,
    photoHeight * shape,
    photoHeight,
  ]);
  brush.text(product.name[locale], width / 2, y + size, {
    size,
    ink: INK,
    maxWidth,
  });
  brush.text(formatYen(product.price), width / 2, y + 2.4 * size, {
    size: 1.35 * size,
    ink: ACCENT,
  });
}

function drawHeader(brush: Brush, {boothLabel, locale}: BoothPlan): void {
  const height = HEADER * brush.height - 2;
  brush.box(NIGHT, [0, 0, 100, height]);
  for (let x = 2.5; x < 100; x += 5) {
    brush.dot(NIGHT, x, height, 2.5, 1.8);
  }
  brush.speckle('#fff8dc99', 70, 0.2, [0, 0, 100, height]);
  brush.place(sparkle, {x: 5.5, y: 5.8, scale: 0.5});
  brush.text(TITLE[locale], 10, 5.8, {size: 6, ink: CREAM, align: 'left'});
  brush.box(CREAM, [68, 2.8, 29, 6], 3);
  brush.text(boothLabel[locale], 82.5, 5.8, {
    size: 3.6,
    ink: NIGHT,
    maxWidth: 25,
  });
}

export function drawMenu(plan: BoothPlan): OffscreenCanvas {
  const {locale, products, menuRows} = plan;
  const brush = new Brush(WIDTH, HEIGHT);
  brush.wash('#f9edd8', '#f1ddbd');
  drawHeader(brush, plan);
  menuCells(menuRows).forEach((cell, index) => {
    const product = products[index]!;
    const width = cell.w * 100;
    const height = cell.h * brush.height;
    const drawCard = width > 1.2 * height ? wordsBeside : wordsBelow;
    const photo = drawProduct(product, locale);
    brush.place(
      () => {
        brush.box('#fffdf8', [0, 0, width, height], 1.2);
        drawCard(brush, {product, locale, photo, width, height});
      },
      {x: cell.x * 100, y: cell.y * brush.height},
    );
  });
  return brush.canvas;
}
