import type {Page} from '@playwright/test';
import {en} from '../../../src/i18n/en';
import {ja} from '../../../src/i18n/ja';
import type {Point} from '../support/touch';
import {CONTROLS} from '../tour/flaws';

export interface Control extends Point {
  name: string;
  isField: boolean;
  takesNumber: boolean;
}

const PATIENCE_MS = 30_000;

/** The monkey may have changed the language. */
export function isNamed(control: Control, words: (all: typeof en) => string) {
  return [en, ja].some(language => control.name === words(language));
}

/** The controls that a finger could hit now. Throws at a crash or a dead end. */
export async function controlsInReach(page: Page): Promise<Control[]> {
  const found = await page
    .waitForFunction(
      selector => {
        const controls = [...document.querySelectorAll(selector)].flatMap(
          element => {
            const {left, top, width, height} = element.getBoundingClientRect();
            const [x, y] = [left + width / 2, top + height / 2];
            if (
              element.ariaDisabled === 'true' ||
              !element.contains(document.elementFromPoint(x, y))
            ) {
              return [];
            }
            return {
              x,
              y,
              // Icons are private-use characters.
              name: (element.ariaLabel ?? element.textContent).replace(
                /\p{Co}/gu,
                '',
              ),
              isField: element.matches('input, textarea'),
              takesNumber: element.matches('[inputmode=numeric]'),
            };
          },
        );
        return controls.length > 0 && JSON.stringify(controls);
      },
      CONTROLS,
      {timeout: PATIENCE_MS},
    )
    .catch(cause => {
      throw new Error(`Dead end: nothing to tap at ${page.url()}`, {cause});
    });
  const controls: Control[] = JSON.parse(await found.jsonValue());
  if (
    controls.some(control =>
      isNamed(control, words => words.common.recovery.shareFile),
    )
  ) {
    throw new Error(`Crash: ${await page.locator('#root').innerText()}`);
  }
  return controls;
}
