import {EVENT_ID, itemDraft} from '../builders';
import {recountStock, type BookedItem, type Books} from './books';
import {
  pickFrom,
  pickLines,
  type Dice,
  type Forecast,
  type Operation,
  type Scene,
} from './operation';

const PRICES = [0, 1, 100, 300, 500, 700, 1_200, 999_999];

const isSet = (item: BookedItem) => item.parts.length > 0;

function hasHistory({id}: BookedItem, books: Books) {
  return [...books.sales, ...books.reservations].some(({lines}) =>
    lines.some(line => line.itemId === id),
  );
}

function saving({id, price, stock, parts}: BookedItem, {store}: Scene) {
  const draft = itemDraft(id, {price, initialStock: stock, parts});
  return () => store.saveItems(EVENT_ID, [draft]);
}

function onItem(
  forecast: (item: BookedItem, dice: Dice, scene: Scene) => Forecast | null,
): Operation {
  return (dice, scene) =>
    forecast(pickFrom(scene.books.items, dice.target)!, dice, scene);
}

function pickParts(dice: Dice, books: Books) {
  const parts = pickLines(dice, books);
  const setInSet = books.items.some(
    item => isSet(item) && parts.some(part => part.itemId === item.id),
  );
  return {parts, setInSet};
}

export const SHELF_OPERATIONS = {
  adjust: onItem((item, {amount}, {store, books}) => {
    const delta = (amount % 30) - 8;
    books.adjustments.push({itemId: item.id, delta});
    return {
      call: () => store.adjustStock(item.id, delta, 'Restock'),
      objections: {zero: delta === 0, setHasNoStock: isSet(item)},
    };
  }),

  count: onItem((item, {amount}, {store, books}) => {
    const counted = amount % 20;
    const delta = counted - recountStock(books)[item.id]!.inHand;
    if (delta !== 0) {
      books.adjustments.push({itemId: item.id, delta});
    }
    return {
      call: () => store.countStock(item.id, counted, 'Count'),
      objections: {setHasNoStock: isSet(item) && delta !== 0},
    };
  }),

  reprice: onItem((item, {amount}, scene) => {
    item.price = pickFrom(PRICES, amount)!;
    return {call: saving(item, scene)};
  }),

  changeStartingStock: onItem((item, {amount}, scene) => {
    item.stock = isSet(item) ? 0 : amount % 40;
    return {call: saving(item, scene)};
  }),

  hideOrShow: onItem((picked, {flag}, {store, books}) => {
    const item = books.items.find(({hidden}) => hidden) ?? picked;
    item.hidden = Number(flag && !item.hidden);
    return {call: () => store.setItemHidden(item.id, item.hidden === 1)};
  }),

  move: onItem((item, {amount}, {store, books: {items}}) => {
    const target = pickFrom(items, amount)!;
    const place = items.indexOf(target);
    items.splice(items.indexOf(item), 1);
    items.splice(place, 0, item);
    return {call: () => store.moveItem(item.id, target.id)};
  }),

  addItemOrSet(dice, scene) {
    const {parts, setInSet} = dice.flag
      ? pickParts(dice, scene.books)
      : {parts: [], setInSet: false};
    const item = {
      id: scene.freshId,
      price: pickFrom(PRICES, dice.target)!,
      stock: dice.flag ? 0 : dice.amount % 30,
      hidden: 0,
      parts,
    };
    scene.books.items.push(item);
    return {call: saving(item, scene), objections: {setInSet}};
  },

  changeParts(dice, scene) {
    const set = pickFrom(scene.books.items.filter(isSet), dice.target);
    if (!set) {
      return null;
    }
    const {parts, setInSet} = pickParts(dice, scene.books);
    const [before, after] = [set.parts, parts].map(lines =>
      lines
        .map(line => `${line.itemId}×${line.qty}`)
        .sort()
        .join(),
    );
    const partsFixed = before !== after && hasHistory(set, scene.books);
    set.parts = parts;
    return {call: saving(set, scene), objections: {setInSet, partsFixed}};
  },

  deleteItem: onItem((item, _, {store, books}) => {
    if (books.items.length === 1) {
      return null;
    }
    const isIts = ({itemId}: {itemId: string}) => itemId === item.id;
    const objections = {
      itemHasHistory: hasHistory(item, books),
      partOfSet: books.items.some(({parts}) => parts.some(isIts)),
    };
    books.items = books.items.filter(other => other !== item);
    books.adjustments = books.adjustments.filter(entry => !isIts(entry));
    return {call: () => store.deleteItem(item.id), objections};
  }),

  startFloat: ({amount}, {store}) => ({
    call: () => store.startFloat(EVENT_ID, amount * 10),
    float: amount * 10,
  }),
} satisfies Record<string, Operation>;
