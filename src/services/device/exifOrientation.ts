/** What makes a photo upright: mirror it first, then turn it clockwise. */
export interface Correction {
  mirror: boolean;
  degrees: number;
}

export const NO_CORRECTION: Correction = {mirror: false, degrees: 0};

/** By the value of the orientation tag. */
const CORRECTIONS: Record<number, Correction> = {
  2: {mirror: true, degrees: 0},
  3: {mirror: false, degrees: 180},
  4: {mirror: true, degrees: 180},
  5: {mirror: true, degrees: 270},
  6: {mirror: false, degrees: 90},
  7: {mirror: true, degrees: 90},
  8: {mirror: false, degrees: 270},
};

const UPRIGHT = 1;
const MARKER = {start: 0xffd8, metadata: 0xffe1, pixels: 0xffda};
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

function orientationInTiff(view: DataView, tiff: number): number {
  const little = view.getUint16(tiff) === LITTLE_ENDIAN;
  const directory = tiff + view.getUint32(tiff + 4, little);
  for (let index = 0; index < view.getUint16(directory, little); index++) {
    const entry = directory + 2 + index * ENTRY_BYTES;
    if (view.getUint16(entry, little) === ORIENTATION_TAG) {
      return view.getUint16(entry + 8, little);
    }
  }
  return UPRIGHT;
}

function orientationInJpeg(view: DataView): number {
  if (view.getUint16(0) !== MARKER.start) {
    return UPRIGHT;
  }
  let segment = 2;
  while (view.getUint16(segment) !== MARKER.pixels) {
    if (
      view.getUint16(segment) === MARKER.metadata &&
      view.getUint32(segment + 4) === EXIF_SIGNATURE
    ) {
      return orientationInTiff(view, segment + 10);
    }
    segment += 2 + view.getUint16(segment + 2);
  }
  return UPRIGHT;
}

/** Reads the orientation tag from the first bytes of a JPEG. Other files need no correction. */
export function correctionFor(head: Uint8Array): Correction {
  const view = new DataView(head.buffer, head.byteOffset, head.byteLength);
  try {
    return CORRECTIONS[orientationInJpeg(view)] ?? NO_CORRECTION;
  } catch {
    // Tags that point past the end are no reason to refuse the picture.
    return NO_CORRECTION;
  }
}
