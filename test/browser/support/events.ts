import type {Locator, Page} from '@playwright/test';
import {button, labelledFirst} from './booth';

/** An event's card in the list. */
export function eventRow(page: Page, name: string): Locator {
  return page.getByRole('button').and(labelledFirst(page, name));
}

export async function chooseForEvent(
  page: Page,
  name: string,
  action: 'Edit' | 'Duplicate' | 'Back up…' | 'Delete',
): Promise<void> {
  await button(page, `Actions for ${name}`).tap();
  await button(page.getByRole('dialog'), action).tap();
}

export async function deleteEvent(page: Page, name: string): Promise<void> {
  await chooseForEvent(page, name, 'Delete');
  await button(
    page.getByRole('dialog', {name: `Delete ${name}?`}),
    'Delete',
  ).tap();
  await eventRow(page, name).waitFor({state: 'detached'});
}

/** How many files the browser's image store holds. */
export function countStoredImages(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const opening = indexedDB.open('kanbai-images');
        opening.onsuccess = () => {
          const counting = opening.result
            .transaction('files')
            .objectStore('files')
            .count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}
