import {tileSize, type TileSize} from '../../components/items/tileGrid';
import {fitWithin, type Size} from '../../domain/hotspots';
import {GAP, GUTTER} from '../../theme/metrics';
import {mapValues} from '../../utils/collections';
import {clamp} from '../../utils/numbers';

const TILE = {min: 88, max: 140};
/** Part of the next tile stays in view, to show that the strip scrolls. */
const TILE_SHARE_OF_SIDE = 0.7;
const CARD = {width: 164, height: 64};

export interface StripLayout {
  edge: 'side' | 'bottom';
  /** With too little height for tiles, the strip holds low cards. */
  tile: TileSize | Size;
}

export interface MenuLayout {
  picture: Size;
  strip: StripLayout | null;
}

/** The strip takes the edge that leaves the image larger, and its tiles grow into what the image can't use. */
export function menuLayout(
  image: Size,
  area: Size,
  hasStrip: boolean,
  fontScale: number,
): MenuLayout {
  const width = area.width - 2 * GUTTER;
  const height = area.height - GAP;
  if (!hasStrip) {
    return {picture: fitWithin(image, {width, height}), strip: null};
  }
  const tileWithin = (room: number, maxHeight?: number): TileSize =>
    tileSize(Math.floor(clamp(room, TILE.min, TILE.max)), fontScale, maxHeight);
  const smallest = tileWithin(0);
  const card = mapValues(CARD, side => side * Math.max(1, smallest.textScale));
  const beside = fitWithin(image, {width: width - TILE.min - GUTTER, height});
  const above = fitWithin(image, {
    width,
    height: height - card.height - GAP,
  });
  if (beside.width >= above.width) {
    const room = width - beside.width - GUTTER;
    const tile =
      room >= card.width && height < 2 * smallest.height
        ? card
        : tileWithin(room, height * TILE_SHARE_OF_SIDE);
    return {picture: beside, strip: {edge: 'side', tile}};
  }
  const caption = smallest.height - smallest.pictureHeight;
  const room = height - above.height - GAP - caption;
  return {
    picture: above,
    strip: {edge: 'bottom', tile: room < TILE.min ? card : tileWithin(room)},
  };
}
