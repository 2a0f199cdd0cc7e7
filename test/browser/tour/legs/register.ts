import {tile} from '../../support/booth';
import {longPress} from '../../support/touch';
import type {Guide} from '../guide';
import {demoItems} from '../props';

export async function register(guide: Guide) {
  const {page, choose, ringUp, tapId, stop} = guide;
  const {cafe, harbour, hills, tote} = demoItems(guide.locale);
  await guide.openDemo();
  await choose('register.modes.grid');
  await ringUp(cafe, harbour, harbour);
  await stop('grid', 'register.paidExact');
  await choose('register.modes.list');
  await stop('list', tile(page, cafe));
  await choose('register.modes.menu');
  await stop('menu', tile(page, cafe));
  await guide.toggleCart();
  await stop('cart', 'register.clear');
  await tapId('checkout');
  await tapId('key-5');
  await stop('checkout-short', 'register.short');
  await tapId('quick-5000');
  await stop('checkout', 'common.change');
  await tapId('confirm');
  await stop('sold', 'common.undo');
  await choose('register.modes.grid');
  await ringUp(cafe);
  await tapId('paid-exact');
  await page.getByTestId('undo').waitFor();
  await ringUp(hills);
  await stop('none-left', page.getByRole('status').getByText(hills));
  await guide.scrollToEnd();
  await longPress(page, tile(page, tote));
  await stop('adjust-set', 'items.parts.adjust');
}
