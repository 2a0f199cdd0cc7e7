const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

export interface Touch {
  pageX: number;
  pageY: number;
  /** When the finger landed, by the system's clock, so that a busy JS thread changes nothing. */
  timestamp: number;
}

/** Drops the second half of a double tap by where and when it lands, whatever is under it by then. */
export interface DoubleTapGuard {
  /** Call for every touch. True if it is to be dropped. */
  noteTouch(touch: Touch): boolean;
  /** Guards the spot of the touch in progress. */
  arm(): void;
  /** True if a press at this time comes from a dropped touch. */
  drops(pressTime: number): boolean;
}

export function createDoubleTapGuard(): DoubleTapGuard {
  let latest: Touch | null = null;
  let guarded: Touch | null = null;
  return {
    noteTouch({pageX, pageY, timestamp}) {
      latest = {pageX, pageY, timestamp};
      const repeats =
        guarded !== null &&
        timestamp - guarded.timestamp < DOUBLE_TAP_MS &&
        Math.hypot(pageX - guarded.pageX, pageY - guarded.pageY) <
          DOUBLE_TAP_RADIUS;
      guarded = repeats ? guarded : null;
      return repeats;
    },
    arm() {
      guarded = latest;
    },
    drops: pressTime =>
      guarded !== null &&
      latest !== null &&
      latest !== guarded &&
      pressTime - latest.timestamp < DOUBLE_TAP_MS,
  };
}
