// Redraws every icon and launch image from src/assets/icon.svg.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
require('tsx/cjs');
const {launchOptions} = require('../test/browser/support/chromium');

const ROOT = path.resolve(__dirname, '..');
const SVG = fs.readFileSync(path.join(ROOT, 'src/assets/icon.svg'), 'utf8');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Kanbai/Images.xcassets';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SLOTS = [
  {idiom: 'iphone', points: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', points: [20, 29, 40, 76], scales: [1, 2]},
  {idiom: 'ipad', points: [83.5], scales: [2]},
  {idiom: 'ios-marketing', points: [1024], scales: [1]},
];
const LAUNCH_POINTS = 120;
const SQUARE = '0';
const ROUNDED = '22.5%';

function write(file, content) {
  const target = path.join(ROOT, file);
  fs.mkdirSync(path.dirname(target), {recursive: true});
  fs.writeFileSync(target, content);
}

async function writePng(page, file, corner, pixels) {
  await page.setViewportSize({width: pixels, height: pixels});
  await page.setContent(
    `<style>svg {position: fixed; inset: 0; width: 100%; height: 100%; border-radius: ${corner}}</style>${SVG}`,
  );
  // The App Store refuses an icon that has an alpha channel.
  write(file, await page.screenshot({omitBackground: corner === ROUNDED}));
}

function writeCatalog(folder, images) {
  const contents = {images, info: {author: 'xcode', version: 1}};
  write(`${folder}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeIosIcons(page) {
  const folder = `${IOS}/AppIcon.appiconset`;
  const images = [];
  for (const {idiom, points, scales} of IOS_SLOTS) {
    for (const edge of points) {
      for (const scale of scales) {
        const filename = `icon-${edge * scale}.png`;
        const size = `${edge}x${edge}`;
        await writePng(page, `${folder}/${filename}`, SQUARE, edge * scale);
        images.push({filename, idiom, scale: `${scale}x`, size});
      }
    }
  }
  writeCatalog(folder, images);
}

async function writeIosLaunchImage(page) {
  const folder = `${IOS}/LaunchIcon.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `launch@${scale}x.png`;
    await writePng(
      page,
      `${folder}/${filename}`,
      ROUNDED,
      LAUNCH_POINTS * scale,
    );
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeCatalog(folder, images);
}

/** The stamp alone. A launcher shows the middle two thirds of this layer. */
function writeAndroidForeground() {
  const [, rotation] = SVG.match(/rotate\((\S+)/);
  const paths = [...SVG.matchAll(/ d="([^"]+)"/g)].map(
    ([, data]) =>
      `        <path android:fillColor="#FFFFFF" android:pathData="${data}" />`,
  );
  write(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    `<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="1536" android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256"
        android:pivotX="512" android:pivotY="512" android:rotation="${rotation}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

async function writeAndroidLegacyIcons(page) {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const file = `${ANDROID}/mipmap-${density}/ic_launcher.png`;
    await writePng(page, file, ROUNDED, 48 * scale);
  }
}

async function main() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  await writePng(page, 'src/assets/icon.png', ROUNDED, 192);
  await writeIosIcons(page);
  await writeIosLaunchImage(page);
  await writeAndroidLegacyIcons(page);
  writeAndroidForeground();
  await browser.close();
}

main();
