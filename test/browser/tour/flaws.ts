import type {Page} from '@playwright/test';
import axe from 'axe-core';
import {en} from '../../../src/i18n/en';
import {ja} from '../../../src/i18n/ja';
import {TOUCH} from '../../../src/theme/metrics';

export const CONTROLS =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
const MENU_IMAGE = [en, ja]
  .map(
    ({menu}) =>
      `img[alt="${menu.image}"], [aria-label="${menu.image}"]:not([role=radio], [role=dialog])`,
  )
  .join();

async function accessFlaws(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async () => {
    // axe wants all of a control's text in its name, word for word. A tile or row shortens names and shows
    // bare figures, which its name spells out. For voice control it is enough that the name holds its title.
    const holdsTitle = (control: Element) =>
      [...control.querySelectorAll('*')].some(({firstChild}) => {
        const title = firstChild?.nodeValue?.split('…')[0]!.trim() ?? '';
        return (
          /\p{L}.*\p{L}/u.test(title) && control.ariaLabel?.includes(title)
        );
      });
    const {violations} = await window.axe.run({
      resultTypes: ['violations'],
      elementRef: true,
      selectors: false,
    });
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes
          .filter(
            ({element}) =>
              id !== 'label-content-name-mismatch' || !holdsTitle(element),
          )
          .map(
            ({element, failureSummary}) =>
              `${id}: “${(element.ariaLabel ?? element.textContent).slice(0, 60)}” ${failureSummary}`,
          ),
      );
  });
}

function layoutFlaws(page: Page): Promise<string[]> {
  return page.evaluate(
    ({controls, menuImage, least}) => {
      const isShown = (element: Element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]');
      const scrollsSideways = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          scrollsSideways(element.parentElement));
      const menu = [...document.querySelectorAll(menuImage)]
        .find(isShown)
        ?.getBoundingClientRect();

      function isTooSmall(control: Element) {
        const {left, top, right, bottom, width, height} =
          control.getBoundingClientRect();
        // The operator draws these rectangles, at any size.
        const isOnMenu =
          menu &&
          left > menu.left - 1 &&
          top > menu.top - 1 &&
          right < menu.right + 1 &&
          bottom < menu.bottom + 1;
        // Seven days of 48 dp are wider than the smallest phone.
        const isDay =
          control.role === 'radio' && /^\d+$/.test(control.textContent);
        const leastWidth = isDay ? Math.min(least, innerWidth / 8) : least;
        return (
          !isOnMenu &&
          (Math.round(width) < leastWidth || Math.round(height) < least)
        );
      }

      return [...document.querySelectorAll('#root *')].flatMap(element => {
        const isControl = element.matches(controls);
        const isText = element.firstChild instanceof Text;
        if (!(isControl || isText) || !isShown(element)) {
          return [];
        }
        const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
        const {left, right, width, height} = element.getBoundingClientRect();
        const overflows =
          (left < -1 || right > innerWidth + 1) &&
          !scrollsSideways(element.parentElement);
        const isCutAmount =
          /^[+−]?¥[\d,]+$/.test(name) &&
          element.scrollWidth > element.clientWidth + 1;
        return [
          isControl &&
            isTooSmall(element) &&
            `“${name}” is only ${Math.round(width)} × ${Math.round(height)}`,
          overflows && `“${name}” overflows the window`,
          isCutAmount && `${name} is cut off`,
        ].filter(flaw => flaw !== false);
      });
    },
    {controls: CONTROLS, menuImage: MENU_IMAGE, least: TOUCH},
  );
}

/** What is wrong with the screen as it stands, in words. */
export async function flawsOf(page: Page): Promise<string[]> {
  return [...(await layoutFlaws(page)), ...(await accessFlaws(page))];
}
