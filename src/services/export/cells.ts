import type {Cell} from 'write-excel-file/universal-single-thread';
import {midnightOf, wallClock} from '../../domain/time';
import type {Day, Moment} from '../../types/records';
import {sumOf} from '../../utils/collections';
import {formatYen} from '../../utils/numbers';
import {widthInEms} from '../../utils/textWidth';

/** Widths are in digits, as a spreadsheet measures columns. Longer text wraps. */
const MAX_WIDTH = 60;
const DIGITS_PER_EM = 2;
/** In points. */
const LINE_HEIGHT = 18;
const MAX_ROW_HEIGHT = 409;
const LINE_BREAK = /\r\n?|\n/;

const FORMAT = {
  text: '@',
  count: '#,##0',
  delta: '+#,##0;-#,##0;0',
  yen: '"¥"#,##0;-"¥"#,##0',
  yenDelta: '+"¥"#,##0;-"¥"#,##0;"¥"0',
  hour: '0":00"',
  day: 'yyyy-mm-dd',
  moment: 'yyyy-mm-dd hh:mm:ss',
} as const;

/** The indent keeps a number clear of the text in the next column. */
export const NUMBER_ALIGNMENT = {align: 'right', indent: 1} as const;

/** A value with its format, or null for an empty cell. */
export type SheetCell = Extract<Cell, {format?: string}> | null;

function lineWidths(text: string): number[] {
  return text.split(LINE_BREAK).map(line => widthInEms(line) * DIGITS_PER_EM);
}

/** Formatted as text too, so that `0012` or `=1+1` stays as typed even when the cell is edited. */
export function textCell(value: string | null): SheetCell {
  if (value === null) {
    return null;
  }
  const lines = sumOf(
    lineWidths(value),
    width => Math.ceil(width / MAX_WIDTH) || 1,
  );
  // Not every app makes a row taller by itself.
  const height = Math.min(lines * LINE_HEIGHT, MAX_ROW_HEIGHT);
  return lines > 1
    ? {value, format: FORMAT.text, wrap: true, height}
    : {value, format: FORMAT.text};
}

export function numberCell(
  value: number,
  kind: 'count' | 'delta' | 'yen' | 'yenDelta' | 'hour' = 'count',
): SheetCell {
  return {value, format: FORMAT[kind], ...NUMBER_ALIGNMENT};
}

export function yenCell(value: number): SheetCell {
  return numberCell(value, 'yen');
}

/** The library reads a date's UTC fields, so the device's zone plays no part. */
export function dayCell(day: Day): SheetCell {
  return {value: midnightOf(day), format: FORMAT.day, align: 'left'};
}

export function momentCell(moment: Moment | null): SheetCell {
  if (moment === null) {
    return null;
  }
  const value = wallClock(moment);
  // Excel rounds, and would show 23:59:59.6 as the next day.
  value.setUTCMilliseconds(0);
  return {value, format: FORMAT.moment, align: 'left'};
}

/** A column width at which none of the cells is cut off or shown as ####. */
export function widthOf(cells: readonly SheetCell[]): number {
  const texts = new Set<string>();
  let largest = 0;
  for (const cell of cells) {
    const value = cell?.value;
    if (typeof value === 'number') {
      largest = Math.max(largest, Math.abs(value));
    } else {
      texts.add(typeof value === 'string' ? value : (cell?.format ?? ''));
    }
  }
  const widest = [...texts, formatYen(largest)].reduce(
    (width, text) => Math.max(width, ...lineWidths(text)),
    0,
  );
  return Math.ceil(Math.min(widest, MAX_WIDTH));
}
