import type {ImageStore} from '../../src/services/ImageStore';
import type {EventRecords} from '../../src/types/booth';
import type {ItemRecord} from '../../src/types/records';
import {chunk} from '../../src/utils/collections';
import {newId} from '../../src/utils/newId';
import {encode} from '../services/scaleImage';
import {loadLettering} from './art/brush';
import {drawMenu, menuCells} from './art/menu';
import {drawProduct} from './art/product';
import type {BoothPlan} from './plan';

/** Bounds how many canvases are in memory at once. */
const BATCH = 25;

/** Gives every item a photo, and the event a menu image with its hotspots. */
export async function illustrate(
  records: EventRecords,
  plan: BoothPlan,
  images: ImageStore,
): Promise<EventRecords> {
  async function save(canvas: OffscreenCanvas): Promise<string> {
    const content = await encode(canvas, 'jpg');
    return images.saveBytes(new Uint8Array(await content.arrayBuffer()), 'jpg');
  }

  async function withPhoto(item: ItemRecord): Promise<ItemRecord> {
    const product = plan.products[item.sortOrder]!;
    return {...item, image: await save(drawProduct(product, plan.locale))};
  }

  await loadLettering();
  const items: ItemRecord[] = [];
  for (const batch of chunk(records.items, BATCH)) {
    items.push(...(await Promise.all(batch.map(withPhoto))));
  }
  const menu = drawMenu(plan);
  const menuImage = {
    name: await save(menu),
    width: menu.width,
    height: menu.height,
  };
  return {
    ...records,
    event: {...records.event, menuImage},
    items,
    hotspots: menuCells(plan.menuRows).map((cell, index) => ({
      ...cell,
      id: newId(),
      itemId: items[index]!.id,
    })),
  };
}
