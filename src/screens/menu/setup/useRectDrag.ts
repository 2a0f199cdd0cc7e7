import {useRef, useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  draggedRect,
  drawnRect,
  gripAt,
  type Point,
  type Size,
} from '../../../domain/hotspots';
import {TOUCH} from '../../../theme/metrics';
import type {Rect} from '../../../types/records';

/** A finger that moves less than this is tapping. */
const TAP_SLOP = 6;

export interface Drag {
  /** `adjust` is a move or a resize of the selected rectangle. */
  kind: 'draw' | 'adjust';
  rect: Rect;
}

interface Options {
  /** The view that takes the gesture. The picture lies in its middle. */
  area: Size;
  picture: Size;
  selected: Rect | null;
  onDrop(drag: Drag): void;
}

export function fingerOn({width, height}: Size): Point {
  return {x: TOUCH / width, y: TOUCH / height};
}

/** A drag on the selected rectangle adjusts it. Any other draws, so a rectangle can start inside or right beside another. */
export function useRectDrag({area, picture, selected, onDrop}: Options): {
  gesture: PanGesture;
  drag: Drag | null;
} {
  const [drag, setDrag] = useState<Drag | null>(null);
  const start = useRef<Point>({x: 0, y: 0});

  const onPicture = ({x, y}: Point): Point => ({
    x: 0.5 + (x - area.width / 2) / picture.width,
    y: 0.5 + (y - area.height / 2) / picture.height,
  });

  const dragTo = (to: Point): Drag | null => {
    const from = start.current;
    const grip = selected && gripAt(from, selected, fingerOn(picture));
    if (selected && grip) {
      const by = {x: to.x - from.x, y: to.y - from.y};
      return {kind: 'adjust', rect: draggedRect(selected, grip, by)};
    }
    const rect = drawnRect(from, to);
    return rect && {kind: 'draw', rect};
  };

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TAP_SLOP)
    .onBegin(touch => {
      start.current = onPicture(touch);
    })
    .onUpdate(touch => setDrag(dragTo(onPicture(touch))))
    .onEnd((touch, completed) => {
      const dropped = completed && dragTo(onPicture(touch));
      if (dropped) {
        onDrop(dropped);
      }
    })
    .onFinalize(() => setDrag(null));

  return {gesture, drag};
}
