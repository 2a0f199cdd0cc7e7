import type {Locator, Page} from '@playwright/test';
import {tap} from './taps';

/** An EXIF segment whose one tag says: turn the picture a quarter clockwise. */
const QUARTER_TURN = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** A JPEG with this many pixels as stored. */
export async function jpegOf(
  page: Page,
  width: number,
  height: number,
  {turned = false} = {},
): Promise<Buffer> {
  const uri = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const brush = canvas.getContext('2d')!;
      brush.fillStyle = 'wheat';
      brush.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    {width, height},
  );
  const jpeg = Buffer.from(uri.split(',')[1]!, 'base64');
  return turned
    ? Buffer.concat([jpeg.subarray(0, 2), QUARTER_TURN, jpeg.subarray(2)])
    : jpeg;
}

export async function choosePhotos(opener: Locator, ...files: Buffer[]) {
  const chooser = opener.page().waitForEvent('filechooser');
  await tap(opener);
  await (
    await chooser
  ).setFiles(
    files.map(buffer => ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer})),
  );
}
