import {leadingWithin} from './collections';
import {widthInEms} from './textWidth';

/** A character with the marks, skin tones and joined emoji that belong to it. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|[\u0300-\u036f]|[\u3099\u309a]|\u20e3|\ufe0f|[\u{1f3fb}-\u{1f3ff}])*/gu;
/** Japanese has no spaces, but a word mostly starts where kanji follow kana, or katakana follow anything else. */
const WORD_START = /^(?:[ぁ-んァ-ー][一-龯]|[ぁ-ん一-龯][ァ-ヴ])$/;
/** In ems. */
const SHORT_NAME = {start: 18, ending: 6};

/** How many of the characters fit in a width. */
function countWithin(characters: readonly string[], ems: number): number {
  return leadingWithin(characters, ems, character =>
    Math.min(1, widthInEms(character)),
  ).length;
}

function cutAt(characters: readonly string[], index: number): [string, string] {
  return [
    characters.slice(0, index).join(''),
    characters.slice(index).join(''),
  ];
}

export function charactersOf(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** Splits off a name's ending, which is where volumes of a series differ. It keeps whole words if it can. */
export function splitEnding(
  name: string,
  ems: number,
): [start: string, ending: string] {
  const characters = charactersOf(name);
  const cut = characters.length - countWithin([...characters].reverse(), ems);
  return cutAt(
    characters,
    Math.max(cut, characters.indexOf(' ', Math.max(0, cut - 1))),
  );
}

/** The last start of a Japanese word up to `cut`, if all that follows it fits on one more line. */
function wordStartNear(
  characters: readonly string[],
  cut: number,
  ems: number,
): number {
  const earliest =
    characters.length - countWithin([...characters].reverse(), ems);
  for (let index = cut; index >= Math.max(2, earliest); index--) {
    if (WORD_START.test(characters.slice(index - 1, index + 1).join(''))) {
      return index;
    }
  }
  return cut;
}

/** Splits off as much as fits on a line, between words if it can. */
export function splitLine(
  name: string,
  ems: number,
): [line: string, rest: string] {
  const characters = charactersOf(name);
  const fitting = countWithin(characters, ems);
  if (fitting === characters.length) {
    return [name, ''];
  }
  const space = characters.lastIndexOf(' ', fitting);
  const [line, rest] = cutAt(
    characters,
    space > 1 ? space : wordStartNear(characters, fitting, ems),
  );
  return [line, rest.trimStart()];
}

/** A name short enough for a sentence, cut in the middle. */
export function shortName(name: string): string {
  if (name.length <= SHORT_NAME.start + SHORT_NAME.ending) {
    return name;
  }
  const [start, ending] = splitEnding(name, SHORT_NAME.ending);
  const [kept, dropped] = splitLine(start, SHORT_NAME.start);
  return dropped === '' ? name : `${kept}…${ending}`;
}
