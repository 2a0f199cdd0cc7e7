import {button, sell, tile} from './support/booth';
import {countStoredImages} from './support/events';
import {
  CAFE,
  expectRow,
  fillItem,
  itemRow,
  openDemoItems,
} from './support/items';
import {choosePhotos, jpegOf} from './support/photos';
import {press, tap} from './support/taps';
import {expect, test} from './support/test';

const NO_IMAGE = Buffer.from('plain text');
let filesAtStart: number;

test.beforeEach(async ({page}) => {
  await openDemoItems(page);
  filesAtStart = await countStoredImages(page);
});

function expectMoreFiles(page, count: number) {
  return expect.poll(() => countStoredImages(page)).toBe(filesAtStart + count);
}

test('a discarded, replaced or removed photo leaves no file', async ({
  page,
}) => {
  const photo = await jpegOf(page, 4000, 3000, {turned: true});
  await tap(itemRow(page, CAFE));
  await choosePhotos(button(page, 'Choose photo'), NO_IMAGE);
  await expect(page.getByRole('alert')).toContainText('not an image');
  await choosePhotos(button(page, 'Choose photo'), photo);
  await expectMoreFiles(page, 1);
  await press(page, 'Back', 'Discard');
  await expectMoreFiles(page, 0);

  await tap(itemRow(page, CAFE));
  await choosePhotos(button(page, 'Choose photo'), photo);
  await expectMoreFiles(page, 1);
  await press(page, 'Save');
  const picture = itemRow(page, CAFE).locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 480);
  await expect(picture).toHaveJSProperty('naturalHeight', 640);
  await expectMoreFiles(page, 0);

  await tap(itemRow(page, CAFE));
  await press(page, 'Remove the photo', 'Save');
  await expect(itemRow(page, CAFE).getByTestId('no-photo')).toBeVisible();
  await expectMoreFiles(page, -1);
});

test('a duplicate keeps its photo when the original is deleted', async ({
  page,
}) => {
  await tap(itemRow(page, CAFE));
  await press(page, 'Duplicate', 'Save');
  await expectMoreFiles(page, 1);
  await tap(itemRow(page, CAFE));
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expectMoreFiles(page, 0);
  await expect(itemRow(page, `${CAFE} (copy)`)).toBeVisible();
  await page.reload();
  await expect(tile(page, `${CAFE} (copy)`).locator('img')).toHaveAttribute(
    'src',
    /^blob:/,
  );
  await expect(tile(page, CAFE)).toHaveCount(0);
});

test('a turned 48-megapixel photo is kept upright and small', async ({
  page,
}) => {
  await tap(itemRow(page, CAFE));
  await press(page, 'Remove the photo');
  await choosePhotos(
    button(page, 'Choose photo'),
    await jpegOf(page, 8064, 6048, {turned: true}),
  );
  const photo = page.locator('img[alt]:not([alt=""])');
  await expect(photo).toHaveJSProperty('naturalWidth', 480);
  await expect(photo).toHaveJSProperty('naturalHeight', 640);
});

test('an item whose photo file is gone gets the plain tile, and sells', async ({
  page,
}) => {
  // It waits for the page to let go of the files, which the reload does.
  await page.evaluate(() => {
    indexedDB.deleteDatabase('kanbai-images');
  });
  await page.reload();
  await expect(tile(page, CAFE).getByTestId('no-photo')).toBeVisible();
  await sell(page, CAFE);
  await expect(page.getByTestId('today-total')).toHaveText('¥800');
});

test('many photos become items on one screen', async ({page}) => {
  const photo = await jpegOf(page, 600, 800);
  const entry = (number: number) =>
    page.getByRole('group', {name: `Photo ${number}`});
  await choosePhotos(
    button(page, 'Add from photos'),
    photo,
    photo,
    NO_IMAGE,
    photo,
  );
  await expect(entry(3)).toContainText('not an image');
  await fillItem(entry(1), 'Zine', '300', '20');
  await press(page, 'Save');
  await expect(entry(4)).toContainText('can’t be empty');
  await press(page, 'Leave out photo 2', 'Leave out photo 3');
  await fillItem(entry(4), 'Pin', '200円', '8');
  await press(page, 'Save');
  await expectRow(page, 'Zine', '¥300, 20 left');
  await expectRow(page, 'Pin', '¥200, 8 left');
  await expectMoreFiles(page, 2);
});

test('with the camera denied, the item saves without a photo', async ({
  page,
}) => {
  await press(page, 'Add', 'Take photo');
  await expect(page.getByRole('alert')).toContainText('allow it in Settings');
  await expect(button(page, 'Open Settings')).toBeVisible();
  await fillItem(page, 'Zine', '300', '20');
  await press(page, 'Save');
  await expect(itemRow(page, 'Zine').getByTestId('no-photo')).toBeVisible();
});

test.describe('with a camera', () => {
  test.use({permissions: ['camera']});

  test('only the photo that is used is kept', async ({page}) => {
    await press(
      page,
      'Add',
      'Take photo',
      'Shutter',
      'Retake',
      'Shutter',
      'Use this photo',
    );
    await fillItem(page, 'Zine', '300', '20');
    await press(page, 'Save');
    await expect(itemRow(page, 'Zine').locator('img')).toHaveJSProperty(
      'naturalWidth',
      640,
    );
    await expectMoreFiles(page, 1);
  });
});
