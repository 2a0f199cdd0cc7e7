import {refuse} from './errors';
import {MAX_NAME_LENGTH} from './limits';

const MARKS_AROUND_NUMBER = /^[¥\\]\s*|\s*[円部冊個点枚]$/g;
const NEGATIVE = /^[-−ー‐–—]\s*¥?[\d,.]+$/;
const DECIMAL = /^[\d,]*\.\d+$/;
const DIGITS_AND_COMMAS = /^[\d,]*\d[\d,]*$/;
const WELL_GROUPED = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/;

export function checkWhole(value: number, max: number): number {
  if (value > max) {
    refuse({code: 'tooLarge', max});
  }
  if (!Number.isInteger(value)) {
    refuse({code: 'notWhole'});
  }
  return value < 0 ? refuse({code: 'negative'}) : value;
}

/** Reads a number as people type it: full-width, grouped, or with ¥ or 円. Never rounds or clamps. */
export function parseWhole(typed: string, max: number): number {
  // A Japanese keyboard's comma key types 、
  const plain = typed.normalize('NFKC').trim().replace(/、/g, ',');
  const number = plain.replace(MARKS_AROUND_NUMBER, '');
  if (plain === '') {
    refuse({code: 'required'});
  }
  if (NEGATIVE.test(number)) {
    refuse({code: 'negative'});
  }
  if (DECIMAL.test(number)) {
    refuse({code: 'notWhole'});
  }
  if (!WELL_GROUPED.test(number)) {
    refuse({
      code: DIGITS_AND_COMMAS.test(number) ? 'misplacedComma' : 'notANumber',
    });
  }
  return checkWhole(Number(number.replace(/,/g, '')), max);
}

export function parseWholeOrBlank(typed: string, max: number): number {
  return typed.trim() === '' ? 0 : parseWhole(typed, max);
}

/** Trimmed, or null when blank. Length is in code points, so 𠮷 counts once. */
export function optionalText(
  typed: string | null,
  max: number = MAX_NAME_LENGTH,
): string | null {
  const text = typed?.trim() ?? '';
  const tooLong =
    text.length > max && (text.length > max * 2 || [...text].length > max);
  return tooLong ? refuse({code: 'tooLong', max}) : text || null;
}

export function requiredText(typed: string): string {
  return optionalText(typed) ?? refuse({code: 'required'});
}

const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** Equal for texts that differ only in case, width, spaces or kind of kana. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\s/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    );
}
