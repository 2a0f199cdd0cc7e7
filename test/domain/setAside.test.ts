import {
  pilesBehind,
  pilesToSetAside,
  type Pile,
} from '../../src/domain/setAside';
import {setUpBooth} from '../support/booth';
import {itemDraft, linesOf} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';

async function openBooth() {
  const booth = await setUpBooth(createMemoryStore(), [
    itemDraft('book', {initialStock: 20}),
    itemDraft('card', {initialStock: 20}),
    itemDraft('badge'),
    itemDraft('set', {parts: linesOf({book: 1, card: 2})}),
  ]);
  const piles = async () =>
    pilesToSetAside(
      await booth.store.listReservations(booth.eventId),
      await booth.catalog(),
    );
  return {booth, piles};
}

const inWords = ({item, qty, paid, claims}: Pile) =>
  `${item.id} ${qty} (${paid} paid): ${claims.map(claim => `${claim.reservation.id} ${claim.qty}`).join(', ')}`;

test('piles follow the items’ order and count waiting reservations only', async () => {
  const {booth, piles} = await openBooth();
  await booth.reserve('Aoi', {card: 1, book: 2});
  await booth.prepay('Rin', {book: 3}, 1500);
  await booth.reserve('Sora', {book: 1, badge: 1});
  await booth.reserve('Haru', {badge: 1});
  await booth.handOver('Sora');
  await booth.store.cancelReservation('Haru');
  await booth.store.setItemHidden('card', true);
  expect((await piles()).map(inWords)).toEqual([
    'book 5 (3 paid): Aoi 2, Rin 3',
    'card 1 (0 paid): Aoi 1',
  ]);
});

test('a set counts as its parts, in agreement with their ledgers', async () => {
  const {booth, piles} = await openBooth();
  await booth.reserve('Aoi', {set: 2, book: 1});
  await booth.prepay('Rin', {set: 1}, 500);
  const all = await piles();
  expect(all.map(inWords)).toEqual([
    'book 4 (1 paid): Aoi 3, Rin 1',
    'card 6 (2 paid): Aoi 4, Rin 2',
  ]);
  expect(all[0]?.claims[0]?.sets).toEqual(linesOf({set: 2}));
  for (const {item, qty, paid} of all) {
    expect(await booth.ledger(item.id)).toMatchObject({
      reserved: qty,
      reservedPaid: paid,
    });
  }
});

test('one item shows its own pile, and a set those of its parts', async () => {
  const {booth, piles} = await openBooth();
  await booth.reserve('Aoi', {book: 1, card: 1, badge: 1});
  const behind = async (id: string) =>
    pilesBehind(await booth.item(id), await piles()).map(pile => pile.item.id);
  expect(await behind('badge')).toEqual(['badge']);
  expect(await behind('set')).toEqual(['book', 'card']);
});
