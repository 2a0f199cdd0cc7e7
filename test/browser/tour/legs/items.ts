import {longPress} from '../../support/touch';
import type {Guide} from '../guide';
import {demoItems, PHOTO} from '../props';

export async function items(guide: Guide) {
  const {page, t, tap, row, press, open, choose, back, dismiss, fill, stop} =
    guide;
  const {lighthouse} = demoItems(guide.locale);
  await guide.openDemo();
  await guide.tab('Items');
  await stop('list', row(lighthouse));
  await longPress(page, row(lighthouse));
  await stop('actions', 'items.actions.hide');
  await open('common.delete');
  await stop('cannot-delete', 'items.actions.cannotDelete');
  await dismiss();
  await press('items.list.reorder', {name: lighthouse});
  await stop('reorder', 'items.list.moves.down');
  await dismiss();
  await tap(row(lighthouse));
  await stop('editor', 'items.editor.editItem');
  await open('items.editor.moreOptions');
  await guide.scrollToEnd();
  await stop('editor-end', 'items.editor.adultOnly');
  await press('common.adjustStock');
  await stop('adjust', 'items.stock.copies.remove');
  await choose('items.stock.modes.count');
  await fill('items.stock.copies.count', '0');
  await press('common.save');
  await stop('adjust-refused', 'items.stock.seeReservations');
  await dismiss();
  await press('common.discard.confirm');
  await back();
  await press('items.list.more');
  await stop('more', 'items.list.newSetHint');
  await open('items.list.menuSetup');
  await stop('menu-setup', 'menu.changeImage');
  await tap(row(t('menu.rectangle', {name: lighthouse, place: ''})));
  await stop('menu-rectangle', 'menu.tool.move');
  await press('menu.changeImage');
  await stop('menu-change', 'menu.removeDetail');
  await guide.pickFiles('menu.chooseAnother', PHOTO);
  await stop('menu-replace', 'menu.replace.title');
}

export async function newItems(guide: Guide) {
  const {page, t, tap, row, press, open, back, fill, stop} = guide;
  const {cafe, harbour} = demoItems(guide.locale);
  await guide.openDemo();
  await guide.tab('Items');
  await press('common.add');
  await fill('items.editor.price', '500.5');
  await fill('items.editor.initialStock', '1,50');
  await press('common.save');
  await stop('errors', 'problems.notWhole');
  await press('items.photo.take');
  await stop('camera-denied', 'problems.cameraDenied');
  await page.context().grantPermissions(['camera']);
  await press('items.photo.take');
  await stop(
    'camera',
    page.getByRole('button', {
      name: t('items.camera.shutter'),
      disabled: false,
    }),
  );
  await press('items.camera.shutter');
  await stop('camera-shot', 'items.camera.retake');
  await press('items.camera.use');
  await row(t('items.photo.remove')).waitFor();
  await back();
  await press('common.discard.confirm');
  await press('items.list.more');
  await open('items.editor.newSet');
  await press('items.parts.choose');
  await tap(row(cafe));
  await tap(row(harbour));
  await stop('set-picker', 'common.done');
  await open('common.done');
  await stop('set', 'items.parts.title');
}
