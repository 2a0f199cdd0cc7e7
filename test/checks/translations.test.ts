import {createI18n} from '../../src/i18n/createI18n';
import {describeProblem} from '../../src/i18n/describeError';
import {en} from '../../src/i18n/en';
import {formatDay} from '../../src/i18n/format';
import {ja} from '../../src/i18n/ja';

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** A singular may spell its count out. */
function placeholders(texts: object) {
  return flatten(texts)
    .filter(([key]) => !key.endsWith('_one'))
    .map(
      ([key, text]) => `${key}: ${[...new Set(text.match(/{{\w+}}/g))].sort()}`,
    )
    .sort();
}

test('both languages fill in the same values', () => {
  expect(placeholders(ja)).toEqual(placeholders(en));
});

test('a name that looks like a template stays as typed', () => {
  const name = '{{count}} $t(common.add)';
  const shortage = {
    code: 'onlyLeft',
    itemId: 'a',
    name,
    count: 2,
    reserved: 3,
  } as const;
  expect(describeProblem(createI18n('en').t, shortage)).toBe(
    `Only 2 left: ${name}. Reservations hold 3 more.`,
  );
  expect(describeProblem(createI18n('ja').t, shortage)).toBe(
    `「${name}」は残り2点です（ほかに取り置き分が3点）`,
  );
});

test('dates read as each language writes them', () => {
  expect(formatDay(createI18n('en').t, '2027-01-10', 'full')).toBe(
    'Sun, Jan 10, 2027',
  );
  expect(formatDay(createI18n('ja').t, '2027-01-10', 'full')).toBe(
    '2027年1月10日(日)',
  );
});
