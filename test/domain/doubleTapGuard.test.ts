import {createDoubleTapGuard} from '../../src/utils/doubleTapGuard';

const at = (timestamp: number, pageX = 100) => ({pageX, pageY: 700, timestamp});

function armedGuard() {
  const guard = createDoubleTapGuard();
  guard.noteTouch(at(1_000));
  guard.arm();
  return guard;
}

test('a quick second touch on the spot is dropped, and so is its press', () => {
  const guard = armedGuard();
  expect(guard.noteTouch(at(1_200, 110))).toBe(true);
  expect(guard.drops(1_260)).toBe(true);
});

test('a later touch on the spot counts', () => {
  const guard = armedGuard();
  expect(guard.noteTouch(at(1_600))).toBe(false);
  expect(guard.drops(1_660)).toBe(false);
});

test('a touch elsewhere counts, and frees the spot at once', () => {
  const guard = armedGuard();
  expect(guard.noteTouch(at(1_100, 250))).toBe(false);
  expect(guard.noteTouch(at(1_200))).toBe(false);
});

test('repeated touches all count unless a button guards its spot', () => {
  const guard = createDoubleTapGuard();
  expect([0, 60, 120].map(time => guard.noteTouch(at(time)))).toEqual([
    false,
    false,
    false,
  ]);
});

test('a press with no touch, as from a screen reader, is not dropped', () => {
  const guard = armedGuard();
  expect(guard.drops(1_100)).toBe(false);
  guard.noteTouch(at(1_200));
  expect(guard.drops(3_000)).toBe(false);
});
