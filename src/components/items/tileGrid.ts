import {
  GAP,
  lineHeightOf,
  MAX_FONT_SCALE,
  TEXT_SIZE,
} from '../../theme/metrics';
import {widthInEms} from '../../utils/textWidth';

const MIN_TILE = {phone: 92, tablet: 140};
const PHONE_COLUMNS = 3;
const TABLET_GRID = {width: 560, height: 800};
const CAPTION_PADDING = {vertical: 10, horizontal: 16};
const MIN_PICTURE_HEIGHT = 48;

export interface TileSize {
  width: number;
  height: number;
  pictureHeight: number;
  textScale: number;
}

export interface TileGrid extends TileSize {
  columns: number;
}

export function tileSize(
  width: number,
  fontScale: number,
  maxHeight: number = Infinity,
): TileSize {
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const caption =
    Math.ceil(
      (2 * lineHeightOf(TEXT_SIZE.small) + lineHeightOf(TEXT_SIZE.body)) *
        textScale,
    ) + CAPTION_PADDING.vertical;
  const pictureHeight = Math.max(
    MIN_PICTURE_HEIGHT,
    Math.floor(Math.min(width, maxHeight - caption)),
  );
  return {
    width,
    pictureHeight,
    height: pictureHeight + caption,
    textScale,
  };
}

/** Fills a width with equal tiles. Their size is fixed, so none moves when its contents change. */
export function tileGrid(
  width: number,
  fontScale: number,
  maxHeight?: number,
): TileGrid {
  const fitting = (tile: number): number =>
    Math.max(
      1,
      Math.floor((width + GAP) / (tile * Math.min(fontScale, 1.2) + GAP)),
    );
  const columns =
    width >= TABLET_GRID.width || (maxHeight ?? 0) >= TABLET_GRID.height
      ? fitting(MIN_TILE.tablet)
      : Math.max(
          Math.min(PHONE_COLUMNS, fitting(MIN_TILE.phone)),
          fitting(MIN_TILE.phone + 16),
        );
  return {
    ...tileSize(
      Math.floor((width + GAP) / columns - GAP),
      fontScale,
      maxHeight,
    ),
    columns,
  };
}

export function nameEms({width, textScale}: TileSize): number {
  return (width - CAPTION_PADDING.horizontal) / (TEXT_SIZE.small * textScale);
}

export function fitsCaptionLine(
  price: string,
  stock: string,
  {width, textScale}: TileSize,
): boolean {
  const needed =
    widthInEms(price) * TEXT_SIZE.body + widthInEms(stock) * TEXT_SIZE.tiny;
  return needed * textScale <= width - CAPTION_PADDING.horizontal;
}
