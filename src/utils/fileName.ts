import type {Day} from '../types/records';
import {leadingWithin} from './collections';
import {charactersOf} from './names';

/** File systems allow 255 bytes. The rest is for the date, the extension and a receiver's " (2)". */
const MAX_TITLE_BYTES = 200;
const FALLBACK_TITLE = 'Kanbai';
/** What some file system or URL reads as syntax, what can't be seen, and what reorders text. */
const UNSAFE = /[\s\\/:*?"<>|#%\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu;
const HALF_A_CHARACTER = /^[\ud800-\udfff]$/;
/** A leading dot hides a file. */
const LOOSE_ENDS = /^[. ]+|[. ]+$/g;

/** As stored by iOS, which splits が into two characters. */
function byteLength(text: string): number {
  return encodeURIComponent(text.normalize('NFD')).replace(/%../g, '%').length;
}

function truncate(title: string): string {
  return leadingWithin(charactersOf(title), MAX_TITLE_BYTES, byteLength).join(
    '',
  );
}

/** `Winter market_2027-01-10.csv`. Valid on every file system, whatever the title holds. */
export function fileName(title: string, day: Day, extension: string): string {
  const whole = [...title]
    .filter(part => !HALF_A_CHARACTER.test(part))
    .join('');
  const safe = truncate(whole.replace(UNSAFE, ' ')).replace(LOOSE_ENDS, '');
  return `${safe || FALLBACK_TITLE}_${day}.${extension}`;
}
