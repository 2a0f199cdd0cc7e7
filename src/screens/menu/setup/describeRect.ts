import type {TFunction} from 'i18next';
import type {Rect} from '../../../types/records';
import {mapValues} from '../../../utils/collections';

/** Where a rectangle lies, for a screen reader. */
export function describeRect(t: TFunction, {x, y, w, h}: Rect): string {
  return t(
    'menu.place',
    mapValues({x, y, w, h}, fraction => Math.round(fraction * 100)),
  );
}
