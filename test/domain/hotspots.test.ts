import fc from 'fast-check';
import {checkMenu} from '../../src/domain/events';
import {
  cornerOf,
  CORNERS,
  draggedRect,
  drawnRect,
  fitWithin,
  gripAt,
  MIN_SIDE,
  rectBetween,
  stackHotspots,
  unplacedItems,
  vacantRect,
} from '../../src/domain/hotspots';
import type {Rect} from '../../src/types/records';
import {indexById, mapValues} from '../../src/utils/collections';
import {storedItem} from '../support/builders';

const rect = (x: number, y: number, w: number, h: number) => ({x, y, w, h});
const at = (x: number, y: number) => ({x, y});
const spot = (itemId: string, area: Rect) => ({id: itemId, itemId, ...area});
const about = (area: Rect) => mapValues(area, side => expect.closeTo(side, 9));

const items = [
  storedItem('book'),
  storedItem('badge'),
  {...storedItem('old'), hidden: true},
];
const catalog = indexById(items);
const middle = rect(0.2, 0.3, 0.4, 0.2);

describe('fitWithin', () => {
  const area = {width: 300, height: 400};

  test('keeps the proportions of portrait, landscape and tiny images', () => {
    expect(fitWithin({width: 1000, height: 2000}, area)).toEqual({
      width: 200,
      height: 400,
    });
    expect(fitWithin({width: 2400, height: 1200}, area)).toEqual({
      width: 300,
      height: 150,
    });
    expect(fitWithin({width: 1, height: 1}, area)).toEqual({
      width: 300,
      height: 300,
    });
  });

  test('is empty where there is no room', () => {
    expect(fitWithin(area, {width: 100, height: -20})).toEqual({
      width: 0,
      height: 0,
    });
  });
});

describe('what the register shows', () => {
  const large = spot('book', rect(0, 0, 1, 1));
  const small = spot('badge', middle);

  test('the smallest rectangle lies on top, whichever was drawn first', () => {
    expect(stackHotspots([small, large], catalog)).toEqual([large, small]);
    expect(stackHotspots([large, small], catalog)).toEqual([large, small]);
  });

  test('smallest means by area, not by width', () => {
    const ribbon = spot('book', rect(0, 0.3, 1, 0.05));
    expect(stackHotspots([ribbon, small], catalog)).toEqual([small, ribbon]);
  });

  test('a hidden item is neither on the image nor in the strip', () => {
    expect(stackHotspots([spot('old', middle), large], catalog)).toEqual([
      large,
    ]);
    expect(unplacedItems(items, [large]).map(item => item.id)).toEqual([
      'badge',
    ]);
  });
});

describe('drawing', () => {
  test('works from any corner', () => {
    expect(drawnRect(at(0.2, 0.3), at(0.6, 0.5))).toEqual(about(middle));
    expect(drawnRect(at(0.6, 0.3), at(0.2, 0.5))).toEqual(about(middle));
    expect(drawnRect(at(0.6, 0.5), at(0.2, 0.3))).toEqual(about(middle));
  });

  test('is cut to the image', () => {
    expect(drawnRect(at(-0.1, 0.5), at(0.5, 1.4))).toEqual(
      rect(0, 0.5, 0.5, 0.5),
    );
  });

  test('gives a line some thickness', () => {
    expect(drawnRect(at(0, 1), at(0.5, 1))).toEqual(
      about(rect(0, 1 - MIN_SIDE, 0.5, MIN_SIDE)),
    );
  });

  test('ignores a slip of the finger and a drag in the margin', () => {
    expect(drawnRect(at(0.5, 0.5), at(0.52, 0.51))).toBeNull();
    expect(drawnRect(at(0.1, 1.1), at(0.9, 1.3))).toBeNull();
    expect(drawnRect(at(-0.3, 0.1), at(-0.1, 0.9))).toBeNull();
  });
});

describe('adjusting', () => {
  test('a move stops at the edge and keeps the size', () => {
    expect(draggedRect(middle, 'body', at(2, -2))).toEqual(
      about(rect(0.6, 0, 0.4, 0.2)),
    );
  });

  test.each([
    ['topLeft', rect(0.3, 0.4, 0.3, 0.1)],
    ['topRight', rect(0.2, 0.4, 0.5, 0.1)],
    ['bottomLeft', rect(0.3, 0.3, 0.3, 0.3)],
    ['bottomRight', rect(0.2, 0.3, 0.5, 0.3)],
  ] as const)('dragging %s leaves the opposite corner', (corner, result) => {
    expect(draggedRect(middle, corner, at(0.1, 0.1))).toEqual(about(result));
  });

  test('a corner stops short of the opposite one', () => {
    expect(draggedRect(middle, 'bottomRight', at(-1, -1))).toEqual(
      about(rect(0.2, 0.3, MIN_SIDE, MIN_SIDE)),
    );
  });

  test('a rectangle smaller than a finger still has four corners and a body', () => {
    const tiny = rect(0.5, 0.5, MIN_SIDE, MIN_SIDE);
    const finger = at(0.2, 0.2);
    expect(
      CORNERS.map(corner => gripAt(cornerOf(tiny, corner), tiny, finger)),
    ).toEqual(CORNERS);
    expect(gripAt(at(0.52, 0.52), tiny, finger)).toBe('body');
    expect(gripAt(at(0.7, 0.7), tiny, finger)).toBe('bottomRight');
    expect(gripAt(at(0.8, 0.8), tiny, finger)).toBeNull();
  });

  test('no run of drags makes a rectangle that the store would refuse', () => {
    const fraction = fc.double({min: -2, max: 2, noNaN: true});
    const point = fc.record({x: fraction, y: fraction});
    const drags = fc.array(
      fc.tuple(fc.constantFrom('body', ...CORNERS), point),
    );
    fc.assert(
      fc.property(point, point, drags, (from, to, steps) => {
        const result = steps.reduce(
          (current, [grip, by]) => draggedRect(current, grip, by),
          rectBetween(from, to),
        );
        checkMenu(null, [spot('book', result)], catalog);
        expect(Math.min(result.w, result.h)).toBeGreaterThanOrEqual(MIN_SIDE);
      }),
    );
  });
});

test('an item placed without drawing avoids the rectangles already there', () => {
  expect(vacantRect([])).toEqual(rect(0, 0, 0.25, 0.25));
  expect(vacantRect([rect(0, 0, 1, 0.4), rect(0, 0.5, 0.2, 0.2)])).toEqual(
    rect(0.25, 0.5, 0.25, 0.25),
  );
});
