import fc from 'fast-check';
import {daysWithSales, hoursOfDay} from '../../src/domain/salesReport';
import {chartLayout} from '../../src/screens/sales/chart/chartLayout';
import {formatYen} from '../../src/utils/numbers';
import {widthInEms} from '../../src/utils/textWidth';

const HOURS = [
  {day: '2027-01-10', hour: 10, revenue: 500, units: 1, saleCount: 1},
  {day: '2027-01-10', hour: 13, revenue: 0, units: 2, saleCount: 1},
  {day: '2027-01-11', hour: 10, revenue: 700, units: 1, saleCount: 1},
];

test('lists each day with a sale once', () => {
  expect(daysWithSales(HOURS)).toEqual(['2027-01-10', '2027-01-11']);
});

test('a day runs from its first sale to its last, and takes nothing from other days', () => {
  expect(hoursOfDay('2027-01-10', HOURS)).toMatchObject([
    {hour: 10, revenue: 500, saleCount: 1},
    {hour: 11, revenue: 0, saleCount: 0},
    {hour: 12, revenue: 0, saleCount: 0},
    {hour: 13, revenue: 0, saleCount: 1},
  ]);
  expect(hoursOfDay('2027-01-12', HOURS)).toEqual([]);
});

test('the chart’s labels stay inside it and clear of each other, for 1 to 24 hours', () => {
  const shareBefore = {start: 0, middle: 0.5, end: 1};
  fc.assert(
    fc.property(
      fc.array(fc.nat(99_999_999), {minLength: 1, maxLength: 24, size: 'max'}),
      fc.integer({min: 268, max: 628}),
      fc.constantFrom(1, 1.3, 1.5),
      (revenues, width, textScale) => {
        const {bars, fontSize, height} = chartLayout(
          revenues.map((value, hour) => ({
            name: `${hour}:00`,
            amount: formatYen(value),
            value,
          })),
          {width, textScale},
        );
        const labels = bars
          .flatMap(bar => [
            {...bar.nameAt, span: widthInEms(bar.name) * fontSize},
            {...bar.amountAt, span: widthInEms(bar.amount) * fontSize},
          ])
          .map(({x, y, span, textAnchor}) => {
            const left = x - span * shareBefore[textAnchor];
            return {left, right: left + span, top: y - fontSize, bottom: y};
          });
        const misplaced = labels.filter(
          a =>
            Math.min(a.left, a.top, width - a.right, height - a.bottom) <
              -0.01 ||
            labels.some(
              b =>
                a !== b &&
                a.left < b.right &&
                b.left < a.right &&
                a.top < b.bottom &&
                b.top < a.bottom,
            ),
        );
        expect(misplaced).toEqual([]);
      },
    ),
  );
});
