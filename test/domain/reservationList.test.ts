import {
  findNamesake,
  indexReservations,
  searchReservations,
} from '../../src/domain/reservationList';
import type {Reservation} from '../../src/types/records';
import {mapValues} from '../../src/utils/collections';
import {reservationDraft, storedReservation} from '../support/builders';
import {momentAt} from '../support/clock';

const named = (label: string, fields: Partial<Reservation> = {}) =>
  storedReservation(label, {book: 1}, fields);
const handedOver = (label: string, time: string) =>
  named(label, {
    status: 'handed_over',
    handedOverAt: momentAt(`2027-01-10 ${time}:00`),
  });

function search(reservations: Reservation[], typed: string) {
  return mapValues(
    searchReservations(indexReservations(reservations), typed),
    listed => listed.map(reservation => reservation.customerLabel),
  );
}

test('waiting ones come first, then the latest hand-overs, and cancelled ones only under All', () => {
  const reservations = [
    named('dropped', {status: 'cancelled'}),
    handedOver('noon', '12:00'),
    named('older'),
    handedOver('morning', '10:00'),
    named('newer'),
  ];
  expect(search(reservations, '')).toEqual({
    all: ['newer', 'older', 'noon', 'morning', 'dropped'],
    waiting: ['newer', 'older'],
    handed_over: ['noon', 'morning'],
  });
});

test.each([
  [['あおい', 'アオイ', 'ｱｵｲ', 'あ　おい']],
  [['rin', 'Ｒｉｎ', ' R I N ']],
  [['つばめ', 'ツバメ', 'ﾂﾊﾞﾒ']],
])('%j find each other', spellings => {
  const reservations = [...spellings, 'other'].map(label => named(label));
  for (const typed of spellings) {
    expect(search(reservations, typed).all).toEqual([...spellings].reverse());
  }
});

test('a whole name stands before its start, and that before its middle', () => {
  const reservations = [
    named('Rin'),
    named('Rinko'),
    named('Karin'),
    handedOver('rin', '10:00'),
  ];
  expect(search(reservations, 'rin').all).toEqual([
    'Rin',
    'Rinko',
    'Karin',
    'rin',
  ]);
});

test('what is typed is text, not a pattern', () => {
  const reservations = [named('a.b'), named('aXb'), named('𠮷田(')];
  expect(search(reservations, 'a.b').all).toEqual(['a.b']);
  expect(search(reservations, '𠮷田(').all).toEqual(['𠮷田(']);
});

test('a label is normalised once, however often the list changes or is searched', () => {
  const readLabel = jest.fn(() => 'Aoi');
  const watched = Object.defineProperty(named('Aoi'), 'customerLabel', {
    get: readLabel,
  });
  searchReservations(indexReservations([watched]), 'a');
  searchReservations(indexReservations([watched, named('Rin')]), 'ao');
  expect(readLabel).toHaveBeenCalledTimes(1);
});

describe('a namesake', () => {
  const draft = (id: string, customerLabel: string) =>
    reservationDraft(id, {book: 1}, {customerLabel});

  test('is a waiting reservation whose whole label matches', () => {
    const aoi = named('あおい');
    expect(findNamesake(draft('new', 'ｱｵｲ'), [aoi])).toBe(aoi);
    expect(findNamesake(draft('new', 'あお'), [aoi])).toBeNull();
  });

  test('is not one that was handed over or cancelled', () => {
    const closed = [
      handedOver('Rin', '10:00'),
      named('rin', {status: 'cancelled'}),
    ];
    expect(findNamesake(draft('new', 'Rin'), closed)).toBeNull();
  });

  test('comes up in an edit only when the label changes', () => {
    const reservations = [named('Rin'), named('rin'), named('Sora')];
    expect(findNamesake(draft('rin', 'RIN'), reservations)).toBeNull();
    expect(findNamesake(draft('Sora', 'RIN'), reservations)?.id).toBe('Rin');
  });
});
