import type {Catalog, Hotspot, Item, Rect} from '../types/records';
import {sumOf} from '../utils/collections';
import {clamp} from '../utils/numbers';

export interface Size {
  width: number;
  height: number;
}

/** A place or a distance, in fractions of the menu image like a `Rect`. */
export interface Point {
  x: number;
  y: number;
}

export const CORNERS = [
  'topLeft',
  'topRight',
  'bottomLeft',
  'bottomRight',
] as const;
export type Corner = (typeof CORNERS)[number];

/** The part of a rectangle that is dragged: its body moves it, and a corner resizes it. */
export type Grip = Corner | 'body';

export const MIN_SIDE = 0.04;
const SLOTS_PER_SIDE = 4;

/** The largest size at which the whole image shows, unstretched. */
export function fitWithin(image: Size, area: Size): Size {
  const scale = Math.max(
    0,
    Math.min(area.width / image.width, area.height / image.height),
  );
  return {width: image.width * scale, height: image.height * scale};
}

/** Lowest first, without hidden items. The smallest lies on top, so it takes a tap on an overlap. */
export function stackHotspots(
  hotspots: readonly Hotspot[],
  catalog: Catalog,
): Hotspot[] {
  return hotspots
    .filter(({itemId}) => catalog.get(itemId)?.hidden === false)
    .sort((a, b) => b.w * b.h - a.w * a.h);
}

export function unplacedItems(
  items: readonly Item[],
  hotspots: readonly Hotspot[],
): Item[] {
  const placed = new Set(hotspots.map(hotspot => hotspot.itemId));
  return items.filter(item => !item.hidden && !placed.has(item.id));
}

function isRight(corner: Corner): boolean {
  return corner === 'topRight' || corner === 'bottomRight';
}

function isBottom(corner: Corner): boolean {
  return corner === 'bottomLeft' || corner === 'bottomRight';
}

export function cornerOf({x, y, w, h}: Rect, corner: Corner): Point {
  return {x: isRight(corner) ? x + w : x, y: isBottom(corner) ? y + h : y};
}

/** Where a finger takes hold of a corner. On a small rectangle it gives way outwards, to leave a body to drag. */
export function handleOf(rect: Rect, corner: Corner, finger: Point): Rect {
  const {x, y} = cornerOf(rect, corner);
  const insideX = Math.min(finger.x / 2, rect.w / 4);
  const insideY = Math.min(finger.y / 2, rect.h / 4);
  return {
    x: isRight(corner) ? x - insideX : x + insideX - finger.x,
    y: isBottom(corner) ? y - insideY : y + insideY - finger.y,
    w: finger.x,
    h: finger.y,
  };
}

function contains({x, y, w, h}: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

export function gripAt(point: Point, rect: Rect, finger: Point): Grip | null {
  return (
    CORNERS.find(corner => contains(handleOf(rect, corner, finger), point)) ??
    (contains(rect, point) ? 'body' : null)
  );
}

function spanBetween(a: number, b: number): [start: number, length: number] {
  const start = clamp(Math.min(a, b), 0, 1 - MIN_SIDE);
  return [start, clamp(Math.max(a, b) - start, MIN_SIDE, 1 - start)];
}

/** The rectangle with these opposite corners, cut to the image and never thinner than `MIN_SIDE`. */
export function rectBetween(a: Point, b: Point): Rect {
  const [x, w] = spanBetween(a.x, b.x);
  const [y, h] = spanBetween(a.y, b.y);
  return {x, y, w, h};
}

/** Null for a slip of the finger, and for a drag that stayed in the margin. */
export function drawnRect(from: Point, to: Point): Rect | null {
  const axes = ['x', 'y'] as const;
  const slipped = axes.every(
    axis => Math.abs(to[axis] - from[axis]) < MIN_SIDE,
  );
  const missed = axes.some(
    axis =>
      Math.max(from[axis], to[axis]) < 0 || Math.min(from[axis], to[axis]) > 1,
  );
  return slipped || missed ? null : rectBetween(from, to);
}

/** The result stays on the image, and a corner stops short of the opposite one. */
export function draggedRect(rect: Rect, grip: Grip, by: Point): Rect {
  const {x, y, w, h} = rect;
  if (grip === 'body') {
    return {x: clamp(x + by.x, 0, 1 - w), y: clamp(y + by.y, 0, 1 - h), w, h};
  }
  return rectBetween(
    {
      x: isRight(grip) ? x : x + Math.min(by.x, w - MIN_SIDE),
      y: isBottom(grip) ? y : y + Math.min(by.y, h - MIN_SIDE),
    },
    {
      x: x + (isRight(grip) ? Math.max(w + by.x, MIN_SIDE) : w),
      y: y + (isBottom(grip) ? Math.max(h + by.y, MIN_SIDE) : h),
    },
  );
}

function overlapOf(a: Rect, b: Rect): number {
  const w = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const h = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return Math.max(0, w) * Math.max(0, h);
}

/** A rectangle for an item placed without drawing: the least covered cell of a grid, in reading order. */
export function vacantRect(taken: readonly Rect[]): Rect {
  const side = 1 / SLOTS_PER_SIDE;
  const covered = (cell: Rect): number =>
    sumOf(taken, rect => overlapOf(cell, rect));
  return Array.from({length: SLOTS_PER_SIDE ** 2}, (_, index) => ({
    x: (index % SLOTS_PER_SIDE) * side,
    y: Math.floor(index / SLOTS_PER_SIDE) * side,
    w: side,
    h: side,
  })).reduce((best, cell) => (covered(cell) < covered(best) ? cell : best));
}
