import {refuse} from '../../src/domain/errors';
import type {ImageFormat} from '../../src/services/ImageStore';

export const MIME_TYPES = {jpg: 'image/jpeg', png: 'image/png'} as const;
const JPEG_QUALITY = 0.88;

export interface ScaledImage {
  content: Blob;
  format: ImageFormat;
  width: number;
  height: number;
}

export function encode(
  canvas: OffscreenCanvas,
  format: ImageFormat,
): Promise<Blob> {
  return canvas.convertToBlob({
    type: MIME_TYPES[format],
    quality: JPEG_QUALITY,
  });
}

function hasTransparency({data}: ImageData): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) {
    if (data[alpha] !== 255) {
      return true;
    }
  }
  return false;
}

/** Decoding turns the photo upright, and encoding it again drops its metadata. */
export async function scaleImage(
  source: Blob,
  maxEdge: number,
): Promise<ScaledImage> {
  const bitmap = await createImageBitmap(source).catch(() =>
    refuse({code: 'notAnImage'}),
  );
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const pixels = context.getImageData(0, 0, width, height);
  const format = hasTransparency(pixels) ? 'png' : 'jpg';
  return {content: await encode(canvas, format), format, width, height};
}
