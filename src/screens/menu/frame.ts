import type {Size} from '../../domain/hotspots';
import type {Rect} from '../../types/records';

export interface Frame extends Size {
  position: 'absolute';
  left: number;
  top: number;
}

/** The style that lays a view over this part of an image drawn at this size. */
export function frameOf({x, y, w, h}: Rect, {width, height}: Size): Frame {
  return {
    position: 'absolute',
    left: x * width,
    top: y * height,
    width: w * width,
    height: h * height,
  };
}
