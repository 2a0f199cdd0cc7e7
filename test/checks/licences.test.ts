import {dependencies} from '../../package.json';
import {collectLicences} from '../../scripts/licences';
import credits from '../../src/assets/licences.json';

describe('the licences in About (`npm run licences` rewrites them)', () => {
  test('name every dependency, and nothing else', () => {
    expect(credits.libraries.map(({name}) => name)).toEqual(
      Object.keys(dependencies),
    );
  });

  test('are those of the installed packages', () => {
    expect(credits).toEqual(collectLicences());
  });

  test('give the terms of the licence that they name', () => {
    const terms: Record<string, string> = {
      MIT: 'Permission is hereby granted, free of charge',
      'OFL-1.1': 'SIL OPEN FONT LICENSE Version 1.1',
      'Apache-2.0': 'Version 2.0, January 2004',
    };
    for (const {licence, text} of [...credits.fonts, ...credits.libraries]) {
      expect(text).toContain(terms[licence.split(' ')[0]!]);
    }
  });
});
