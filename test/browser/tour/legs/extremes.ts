import {historyRows} from '../../support/sales';
import {extremeBackup, longName} from '../extremeBooth';
import type {Guide} from '../guide';
import {zipFile} from '../props';

/** The longest names and largest amounts, with an 18+ item, a set and a consignment. */
export async function extremes(guide: Guide) {
  const {
    page,
    locale,
    tap,
    row,
    press,
    open,
    choose,
    tab,
    tapId,
    back,
    dismiss,
    scrollToEnd,
    stop,
  } = guide;
  await page.goto('/');
  await press('settings.title');
  await open('backup.title');
  await guide.pickFiles('backup.choose', zipFile(await extremeBackup(locale)));
  await stop('restore', 'backup.contents');
  await press('backup.confirm', {count: 1});
  await stop('events', row('Fair'));
  await tap(row('Fair'));
  await guide.ringUp(
    ...['Dear', 'Dear', 'Cheap', 'Set'].map(start => longName(locale, start)),
  );
  await stop('grid', 'common.checkAge');
  await choose('register.modes.list');
  await guide.ringUp('W'.repeat(200));
  await stop('list', 'common.reservedOnly');
  await guide.toggleCart();
  await stop('cart', 'register.clear');
  await tapId('checkout');
  for (let digit = 0; digit < 7; digit++) {
    await tapId('key-9');
  }
  await stop('checkout', 'common.change');
  await tapId('confirm');
  await stop('sold', 'common.undo');

  await tab('Items');
  await stop('items', row('Dear'));
  await tap(row('Dear'));
  await scrollToEnd();
  await stop('item-editor', 'items.stock.title');
  await back();
  await tap(row('Set'));
  await stop('set-editor', 'items.parts.fixed');
  await back();
  await choose('items.list.hidden', {count: 1});
  await stop('hidden-items', 'items.list.hiddenHint');

  await tab('Reservations');
  await stop('reservations', row('Aoi'));
  await tap(row('Aoi'));
  await stop('hand-over', 'reservations.counter.addExtras');
  await press('common.edit');
  await stop('reservation-editor', 'reservations.editor.editTitle');
  await back();
  await back();
  await press('reservations.setAside.title');
  await stop('set-aside', page.getByText('Dear'));
  await back();

  await tab('Sales');
  await stop('sales', 'sales.byHour');
  await scrollToEnd();
  await stop('by-owner', 'sales.byOwner');
  await choose('sales.history.title');
  await stop('history', historyRows(page));
  await tap(historyRows(page).first());
  await stop('sale', 'sales.detail.void');
  await back();
  await press('sales.cashBox');
  await guide.fill('cashBox.notes', '999', {value: '10,000'});
  await row(guide.t('cashBox.prepayments')).scrollIntoViewIfNeeded();
  await stop('cash-box', 'cashBox.oldFloat');
  await open('cashBox.prepayments');
  await stop('prepayments', 'cashBox.prepaymentsHint');
  await dismiss();
  await choose('cashBox.parts.waiting', {count: 2});
  await stop('waiting', 'cashBox.paid');
}
