import {Platform} from 'react-native';
import {Images, type Image} from 'react-native-nitro-image';
import {refuse} from '../../domain/errors';
import type {ImageFormat} from '../ImageStore';
import {correctionFor, NO_CORRECTION, type Correction} from './exifOrientation';
import {openFile} from './openFile';

const JPEG_QUALITY = 88;
/** The tags lie in one of a JPEG's first segments, which hold 64 KB each. */
const HEAD_BYTES = 128 * 1024;

interface ScaledPhoto {
  bytes: Uint8Array;
  width: number;
  height: number;
}

type Step = (image: Image) => Promise<Image>;

/** iOS applies the orientation tag as it decodes. Android ignores it. */
async function correctionOf(path: string): Promise<Correction> {
  if (Platform.OS === 'ios') {
    return NO_CORRECTION;
  }
  const file = await openFile(path);
  return correctionFor(await file.read(0, HEAD_BYTES));
}

/** Each step halves at most: in a longer one, Android skips pixels and fine lines break up. */
function scalingSteps({width, height}: Image, maxEdge: number): Step[] {
  const steps: Step[] = [];
  let scale = Math.min(1, maxEdge / Math.max(width, height));
  // Even a small photo is drawn once, which is when iOS turns its pixels upright.
  do {
    const toWidth = Math.max(1, Math.round(width * scale));
    const toHeight = Math.max(1, Math.round(height * scale));
    steps.unshift(image => image.resizeAsync(toWidth, toHeight));
    scale *= 2;
  } while (scale < 1);
  return steps;
}

function turningSteps({mirror, degrees}: Correction): Step[] {
  const steps: Step[] = [];
  if (mirror) {
    steps.push(image => image.mirrorHorizontallyAsync());
  }
  if (degrees !== 0) {
    steps.push(image => image.rotateAsync(degrees));
  }
  return steps;
}

/** The result is encoded afresh from pixels, so it has none of the original's tags. */
export async function scalePhoto(
  path: string,
  maxEdge: number,
  format: ImageFormat,
): Promise<ScaledPhoto> {
  let image = await Images.loadFromFileAsync(path).catch(() =>
    refuse({code: 'notAnImage'}),
  );
  const held = [image];
  try {
    const steps = [
      ...scalingSteps(image, maxEdge),
      ...turningSteps(await correctionOf(path)),
    ];
    for (const step of steps) {
      image = await step(image);
      held.push(image);
    }
    const {buffer, width, height} = await image.toEncodedImageDataAsync(
      format,
      JPEG_QUALITY,
    );
    return {bytes: new Uint8Array(buffer), width, height};
  } finally {
    // Not sooner: on Android, a resize to the same size shares its source's bitmap.
    held.forEach(bitmap => bitmap.dispose());
  }
}
