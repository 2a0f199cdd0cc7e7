import {IMAGE_EDGE} from '../../../src/services/ImageStore';
import type {Locale} from '../../../src/types/settings';
import type {CoverArt, Product} from '../plan';
import {Brush} from './brush';
import {COVERS} from './covers';
import {GOODS_PHOTOS} from './goods';

const COVER_WIDTH = Math.round(IMAGE_EDGE.item / Math.SQRT2);
const HUE_STEP = 67;

function isCover(art: Product['art']): art is CoverArt {
  return art in COVERS;
}

export function drawProduct(
  {art, name, volume = 1}: Product,
  locale: Locale,
): OffscreenCanvas {
  const brush = new Brush(
    isCover(art) ? COVER_WIDTH : IMAGE_EDGE.item,
    IMAGE_EDGE.item,
  );
  if (isCover(art)) {
    const {scene, titleInk} = COVERS[art];
    scene(brush);
    brush.text(name[locale], 50, 31, {size: 12, ink: titleInk});
  } else {
    GOODS_PHOTOS[art](brush);
  }
  if (volume > 1) {
    brush.shiftHue((volume - 1) * HUE_STEP);
  }
  return brush.canvas;
}
