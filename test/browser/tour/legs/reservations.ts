import type {Guide} from '../guide';
import {demoCustomers, demoItems} from '../props';

export async function reservations(guide: Guide) {
  const {page, t, tap, row, press, open, back, dismiss, fill, stop} = guide;
  const {unpaid, prepaid} = demoCustomers(guide.locale);
  await guide.openDemo();
  await guide.tab('Reservations');
  await stop('list', page.getByTestId('reservation'));
  await fill('reservations.list.search', prepaid);
  await press('reservations.moreFor', {label: prepaid});
  await stop('actions', 'reservations.cancel.action');
  await open('reservations.cancel.action');
  await stop('refund', 'reservations.cancel.keep');
  await dismiss();
  await press('reservations.setAside.title');
  await stop(
    'set-aside',
    page.getByRole('heading', {name: t('reservations.setAside.title')}),
  );
  await back();
  await fill('reservations.list.search', 'zzz');
  await stop('no-match', 'reservations.list.noMatchHint');
  await press('reservations.list.clearSearch');
  await press('common.add');
  await press('common.save');
  await stop('editor-errors', 'problems.required');
  await fill('reservations.editor.label', unpaid);
  await press('reservations.editor.choose');
  await tap(row(demoItems(guide.locale).cafe));
  await open('common.done');
  await guide.toggle('reservations.prepaid');
  await stop('editor', 'reservations.editor.newTitle');
  await press('common.save');
  await stop('namesake', page.getByRole('dialog'));
}

export async function handOver(guide: Guide) {
  const {page, tap, row, press, open, tapId, back, fill, stop} = guide;
  const {unpaid, prepaid, collected, cancelled} = demoCustomers(guide.locale);
  async function find(label: string) {
    await fill('reservations.list.search', label);
    await tap(row(label));
  }
  await guide.openDemo();
  await guide.tab('Reservations');
  await guide.choose('common.all');
  await find(prepaid);
  await stop('prepaid', 'reservations.counter.addExtras');
  await back();
  await find(unpaid);
  await press('reservations.counter.addExtras');
  await tap(row(demoItems(guide.locale).harbour));
  await open('common.done');
  await stop('extras', 'reservations.counter.extras');
  await press('register.checkout');
  await tapId('quick-10000');
  await tapId('confirm');
  await stop('receipt', page.getByTestId('receipt-change'));
  await press('common.done');
  await find(cancelled);
  await stop('cancelled', 'reservations.counter.cancelledHint');
  await back();
  await find(collected);
  await stop('already', 'reservations.counter.already');
  await open('reservations.counter.viewSale');
  await press('sales.detail.void');
  await stop('void-prepaid', 'sales.detail.mistake');
}
