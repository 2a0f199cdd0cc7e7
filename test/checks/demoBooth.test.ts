import {generateBooth, showcasePlans} from '../../dev/demo/booths';
import {generateEvent} from '../../dev/demo/generateEvent';
import {auditEvent} from '../../src/domain/audit';
import {ledgerOf, stockLevelOf} from '../../src/domain/stock';
import {indexById} from '../../src/utils/collections';

const inTokyo = (time: string) => ({
  instant: Date.parse(`2027-01-10T${time}+09:00`),
  utcOffset: 540,
});
const now = inTokyo('14:30');

describe('the showcase', () => {
  test.each(['00:00', '07:40', '14:30', '23:59'])(
    'keeps every rule and has no sale in the future at %s',
    time => {
      const events = showcasePlans('ja', inTokyo(time))
        .map(generateEvent)
        .map(auditEvent);
      expect(events.map(({event}) => event.date)).toEqual([
        '2027-01-10',
        '2026-11-23',
        '2026-08-16',
      ]);
      expect(events[0].sales.at(-1).at.instant).toBeLessThanOrEqual(
        inTokyo(time).instant,
      );
    },
  );

  test('shows every state of stock, sale and reservation', () => {
    const {items, sales, reservations} = auditEvent(
      generateEvent(showcasePlans('en', now)[0]),
    );
    const catalog = indexById(items);
    const namesAt = level =>
      items
        .filter(item => stockLevelOf(item, catalog) === level)
        .map(item => item.name);
    expect(namesAt('low')).toEqual(['Forest Post']);
    expect(namesAt('soldOut')).toEqual(['Little Detours']);
    expect(sales.filter(sale => sale.status === 'voided')).toHaveLength(1);
    expect(
      new Set(reservations.map(({status, prepaid}) => `${status} ${prepaid}`))
        .size,
    ).toBe(5);
  });
});

describe('a sized booth', () => {
  test.each([
    {items: 30, sales: 2_000, reservations: 50},
    {items: 1, sales: 0, reservations: 50},
    {items: 500, sales: 100, reservations: 2_000},
  ])('has exactly %j, with thousands of each item available', size => {
    const {items, sales, reservations} = auditEvent(
      generateBooth({...size, now}),
    );
    const catalog = indexById(items);
    expect({
      items: items.length,
      sales: sales.length,
      reservations: reservations.length,
    }).toEqual(size);
    expect(
      Math.min(...items.map(item => ledgerOf(item, catalog).available)),
    ).toBeGreaterThan(2_000);
  });

  test('gives no change for a prepayment', () => {
    const {sales, reservations} = generateBooth({now});
    const byId = indexById(reservations);
    const changes = sales
      .filter(sale => byId.get(sale.reservationId)?.prepaid)
      .map(sale => sale.change);
    expect(new Set(changes)).toEqual(new Set([0]));
  });

  test('repeats for one seed and shares no id with another', () => {
    const [first, again, other] = [1, 1, 2].map(seed =>
      generateBooth({seed, now}),
    );
    expect(again).toEqual(first);
    expect(indexById([...first.sales, ...other.sales]).size).toBe(4_000);
  });

  test('says so when its items cannot supply the sales', () => {
    expect(() => generateBooth({items: 0, now})).toThrow('Too few items');
  });
});
