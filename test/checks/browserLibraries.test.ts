import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {preProcessFile} from 'typescript';
import {BROWSER_LIBRARIES} from '../../dev/server/browserLibraries';

// Browser tests run on the production build, so they would not notice a gap.
test('the dev server knows every library that the shared code imports', () => {
  const imported = readdirSync('src', {recursive: true, encoding: 'utf8'})
    .map(name => path.join('src', name))
    .filter(file => /\.tsx?$/.test(file))
    .filter(file => !file.startsWith(path.join('src/services/device')))
    .concat('App.tsx')
    .flatMap(file => preProcessFile(readFileSync(file, 'utf8')).importedFiles)
    .map(({fileName}) => fileName)
    .filter(name => !name.startsWith('.') && name !== 'react-native');
  expect(imported).toContain('react');
  expect(imported.filter(name => !BROWSER_LIBRARIES.includes(name))).toEqual(
    [],
  );
});
