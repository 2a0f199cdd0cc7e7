import path from 'node:path';
import type {Page} from '@playwright/test';
import {test} from '../support/test';
import {createGuide} from './guide';
import {LEGS} from './legs';

const FOLDER = path.join(__dirname, '../../../build/screenshots');
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/** Harsher than a phone's setting: the app isn't told of it, so what is sized by the font scale doesn't grow. */
function enlargeText(page: Page) {
  return page.evaluate(scale => {
    const larger = new CSSStyleSheet();
    for (const {cssText} of [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ])) {
      if (/^\.r-\S+ \{ (font-size|line-height):/.test(cssText)) {
        larger.insertRule(
          cssText.replace(/[\d.]+(?=px;)/, size =>
            String(Number(size) * scale),
          ),
        );
      }
    }
    document.adoptedStyleSheets = [larger];
  }, TEXT_SCALE);
}

for (const [leg, walk] of Object.entries(LEGS)) {
  test(leg, async ({page}, {project}) => {
    const view =
      TEXT_SCALE === 1 ? project.name : `${project.name}-x${TEXT_SCALE}`;
    let stops = 0;
    const guide = await createGuide(page, async stop => {
      const number = String(++stops).padStart(2, '0');
      await enlargeText(page);
      await page.screenshot({
        path: path.join(FOLDER, view, `${leg}-${number}-${stop}.png`),
      });
    });
    await walk(guide);
  });
}
