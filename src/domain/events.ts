import type {
  EventDraft,
  Hotspot,
  ItemDraft,
  StoredImage,
} from '../types/records';
import {indexById} from '../utils/collections';
import {found, refuse} from './errors';
import {optionalText, requiredText} from './input';
import {isDay} from './time';

/** Room for rounding when a rectangle touches the image's edge. */
const EDGE = 1.000001;

export function cleanEvent(draft: EventDraft): EventDraft {
  return {
    id: draft.id,
    name: requiredText(draft.name),
    date: isDay(draft.date) ? draft.date : refuse({code: 'notADate'}),
    venue: optionalText(draft.venue),
    boothLabel: optionalText(draft.boothLabel),
  };
}

export function checkMenu(
  image: StoredImage | null,
  hotspots: readonly Hotspot[],
  catalog: ReadonlyMap<string, ItemDraft>,
): void {
  if (
    image &&
    ![image.width, image.height].every(
      edge => Number.isInteger(edge) && edge > 0,
    )
  ) {
    refuse({code: 'notAnImage'});
  }
  if (indexById(hotspots).size < hotspots.length) {
    refuse({code: 'recordsDisagree'});
  }
  for (const {itemId, x, y, w, h} of hotspots) {
    found(catalog.get(itemId));
    if (!(
      x >= 0 &&
      y >= 0 &&
      w > 0 &&
      h > 0 &&
      x + w <= EDGE &&
      y + h <= EDGE
    )) {
      refuse({code: 'hotspotOutside'});
    }
  }
}
