import {sumOf} from './collections';

const THIN = ' ,.ilft';

/** About how wide a text is in the app's font, for laying it out without measuring. */
export function widthInEms(text: string): number {
  return sumOf([...text], character =>
    THIN.includes(character) ? 0.33 : character <= 'ÿ' ? 0.59 : 1,
  );
}
