import {
  dateTimeOf,
  dayOf,
  hourOf,
  isDay,
  midnightOf,
  timeOf,
} from '../../src/domain/time';

test.each([
  ['2027-01-10T01:05:09Z', 540, '2027-01-10 10:05:09', '10:05'],
  ['2027-01-09T14:59:59.999Z', 540, '2027-01-09 23:59:59', '23:59'],
  ['2027-01-09T15:00:00Z', 540, '2027-01-10 00:00:00', '0:00'],
  ['2027-01-01T01:05:09Z', -480, '2026-12-31 17:05:09', '17:05'],
  ['2028-02-29T03:20:00Z', 345, '2028-02-29 09:05:00', '9:05'],
])(
  '%s at an offset of %d minutes reads %s',
  (utc, utcOffset, dateTime, time) => {
    const moment = {instant: Date.parse(utc), utcOffset};
    expect(dateTimeOf(moment)).toBe(dateTime);
    expect(dayOf(moment)).toBe(dateTime.split(' ')[0]);
    expect(timeOf(moment)).toBe(time);
    expect(hourOf(moment)).toBe(Number(time.split(':')[0]));
  },
);

test('a calendar date is held in UTC, so no zone shifts it', () => {
  expect(midnightOf('2027-01-10').getTime()).toBe(Date.UTC(2027, 0, 10));
});

test.each(['2027-01-10', '2028-02-29'])('%s is a date', text => {
  expect(isDay(text)).toBe(true);
});

test.each([
  '',
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-1-10',
  '2027-01',
  '+010000-01',
  '2027-01-10 10:00',
])('"%s" is no date', text => {
  expect(isDay(text)).toBe(false);
});
