import {
  charactersOf,
  shortName,
  splitEnding,
  splitLine,
} from '../../src/utils/names';

test.each(['𠮷', '👩‍👩‍👧', '👍🏽', '🇯🇵', '1️⃣', '❤️', 'か\u3099', 'e\u0301'])(
  '%s is never split',
  character => {
    expect(charactersOf(`a${character}${character}本`)).toEqual([
      'a',
      character,
      character,
      '本',
    ]);
  },
);

test.each([
  ['Starfall Café vol. 12', ['Starfall Café', ' vol. 12']],
  ['星降る喫茶店第十二巻', ['星降る喫茶店', '第十二巻']],
  ['本𠮷𠮷𠮷𠮷1', ['本𠮷', '𠮷𠮷𠮷1']],
  ['Zine', ['', 'Zine']],
  ['', ['', '']],
])('the ending of "%s" fits in four ems, in whole words', (name, parts) => {
  expect(splitEnding(name, 4)).toEqual(parts);
});

test.each([
  ['Whale Lighthouse', ['Whale', 'Lighthouse']],
  ['𠮷田の喫茶店', ['𠮷田の', '喫茶店']],
  ['A zine', ['A zine', '']],
])('a line of "%s" breaks at a space if it can', (name, parts) => {
  expect(splitLine(name, 4)).toEqual(parts);
});

test.each(['Zine', '本'.repeat(24), 'a'.repeat(36)])(
  '%s is short enough as it is',
  name => {
    expect(shortName(name)).toBe(name);
  },
);

test('long names are cut in the middle, so volumes can be told apart', () => {
  const title = '𠮷'.repeat(100);
  for (const volume of ['上', '下']) {
    expect(shortName(title + volume)).toBe(
      `${'𠮷'.repeat(18)}…${'𠮷'.repeat(5)}${volume}`,
    );
  }
});

test.each([
  ['星降る街の喫茶店', 7, ['星降る街の', '喫茶店']],
  ['夕凪スケッチ', 5, ['夕凪', 'スケッチ']],
  ['くじらの灯台', 6, ['くじらの灯台', '']],
  ['森の郵便配達人日記', 5, ['森の郵便配', '達人日記']],
])(
  '%s breaks between words at %i ems, unless that would hide some of it',
  (name, ems, lines) => {
    expect(splitLine(name, ems)).toEqual(lines);
  },
);
