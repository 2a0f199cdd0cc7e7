import {mergeHours, totalsByOwner, totalsOn} from '../../src/domain/totals';
import {storedItem} from '../support/builders';

const sales = (day: string, hour: number, saleCount: number) => ({
  day,
  hour,
  saleCount,
  units: 2 * saleCount,
  revenue: 500 * saleCount,
});

test('hours merge within a day only, in order, and an emptied one goes', () => {
  expect(
    mergeHours([
      sales('2027-01-11', 10, 1),
      sales('2027-01-10', 10, 2),
      sales('2027-01-10', 12, 1),
      sales('2027-01-10', 9, 1),
      sales('2027-01-10', 10, 1),
      sales('2027-01-10', 12, -1),
    ]),
  ).toEqual([
    sales('2027-01-10', 9, 1),
    sales('2027-01-10', 10, 3),
    sales('2027-01-11', 10, 1),
  ]);
});

test('a new day starts from nothing', () => {
  expect(totalsOn('2027-01-11', [sales('2027-01-10', 23, 4)])).toEqual({
    revenue: 0,
    units: 0,
    saleCount: 0,
  });
});

test('owners are listed only once something is sold for someone else', () => {
  const tally = {soldAlone: 2, revenue: 1_000};
  const own = storedItem('book', {tally});
  const consigned = ['zine', 'badge'].map(id =>
    storedItem(id, {owner: 'Aoi', tally}),
  );
  expect(totalsByOwner([own])).toEqual([]);
  expect(totalsByOwner([own, ...consigned])).toEqual([
    {owner: null, units: 2, revenue: 1_000},
    {owner: 'Aoi', units: 4, revenue: 2_000},
  ]);
});
