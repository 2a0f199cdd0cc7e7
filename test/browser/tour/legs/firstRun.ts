import type {Guide} from '../guide';
import {PHOTO} from '../props';

/** A fresh install, through every empty state to the first items. */
export async function firstRun(guide: Guide) {
  const {page, t, press, choose, tab, back, fill, stop} = guide;
  await page.goto('/');
  await stop('events', 'events.none');
  await press('events.new');
  await press('common.save');
  await stop('event-error', 'problems.required');
  await fill('events.name', 'Spring Fair');
  await press('common.save');
  await tab('Register');
  await stop('register', 'register.noItemsHint');
  await tab('Reservations');
  await stop('reservations', 'reservations.list.empty');
  await press('reservations.list.addFirst');
  await press('reservations.editor.choose');
  await stop('picker', 'common.nothingToPick');
  await back();
  await back();
  await tab('Sales');
  await stop('sales', 'sales.noChart');
  await choose('sales.history.title');
  await guide.scrollToEnd();
  await stop('history', 'sales.history.empty');
  await press('sales.cashBox');
  await stop('cash-box', 'cashBox.noFloat');
  await choose('cashBox.parts.waiting', {count: 0});
  await stop('nobody-waiting', 'cashBox.noneWaiting');
  await back();
  await tab('Items');
  await stop('items', 'items.list.emptyHint');
  await guide.pickFiles('items.batch.title', [PHOTO, PHOTO]);
  await fill('items.editor.name', 'Kanbai');
  await fill('items.editor.price', '500');
  await fill('items.editor.initialStock', '30');
  await stop('add-from-photos', 'items.batch.category');
  await press('items.batch.remove', {number: 2});
  await press('common.save');
  await tab('Register');
  await choose('register.modes.menu');
  await stop('no-menu', 'menu.unset.title');
  await press('menu.setUp');
  await stop('menu-start', 'menu.start.title');
  await guide.pickFiles('menu.chooseImage', PHOTO);
  await stop(
    'menu-unplaced',
    page.getByText(t('menu.unplaced.title', {count: 1})),
  );
}
