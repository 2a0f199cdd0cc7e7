/** A character with the marks, skin tones and joined emoji that belong to it. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|[\u0300-\u036f]|[\u3099\u309a]|\u20e3|\ufe0f|[\u{1f3fb}-\u{1f3ff}])*/gu;
const NARROW = /^[ -ɏ]/;
const SHORT_NAME = {head: 36, tail: 12};

/** How many of the characters fit in a width, where a kanji is 2 and a Latin letter 1. */
function countWithin(characters: readonly string[], width: number): number {
  let used = 0;
  const firstOver = characters.findIndex(character => {
    used += NARROW.test(character) ? 1 : 2;
    return used > width;
  });
  return firstOver < 0 ? characters.length : firstOver;
}

export function charactersOf(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** Splits off a name's ending, which is where volumes of a series differ. */
export function splitEnding(
  name: string,
  width: number,
): [start: string, ending: string] {
  const characters = charactersOf(name);
  const cut = characters.length - countWithin([...characters].reverse(), width);
  return [characters.slice(0, cut).join(''), characters.slice(cut).join('')];
}

/** A name short enough for a sentence, cut in the middle. */
export function shortName(name: string): string {
  if (name.length * 2 <= SHORT_NAME.head + SHORT_NAME.tail) {
    return name;
  }
  const [start, ending] = splitEnding(name, SHORT_NAME.tail);
  const characters = charactersOf(start);
  const kept = countWithin(characters, SHORT_NAME.head);
  return kept === characters.length
    ? name
    : `${characters.slice(0, kept).join('')}…${ending}`;
}
