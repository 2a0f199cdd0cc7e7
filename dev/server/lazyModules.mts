import fs from 'node:fs';
import path from 'node:path';
import type {Plugin} from 'vite';
import {fromRoot} from './paths.mts';

const DYNAMIC_IMPORT = /(?<=\bimport\(\s*')[^']+/g;

function sharedSourceFiles(): string[] {
  return fs
    .readdirSync(fromRoot('src'), {recursive: true, encoding: 'utf8'})
    .filter(name => /\.tsx?$/.test(name))
    .map(name => fromRoot('src', name))
    .filter(file => !file.startsWith(fromRoot('src/services/device')));
}

function lazyImportsOf(file: string): string[] {
  const targets = fs.readFileSync(file, 'utf8').match(DYNAMIC_IMPORT) ?? [];
  return targets.map(target =>
    target.startsWith('.') ? path.join(file, '..', target) : target,
  );
}

/** `virtual:lazy-modules` holds a loader for everything that the app imports on demand. */
export function lazyModules(): Plugin {
  return {
    name: 'kanbai:lazy-modules',
    resolveId: {
      filter: {id: /^virtual:lazy-modules$/},
      handler: id => `\0${id}`,
    },
    load: {
      filter: {id: /virtual:lazy-modules$/},
      handler() {
        const targets = new Set(sharedSourceFiles().flatMap(lazyImportsOf));
        const loaders = [...targets].map(
          target => `() => import(${JSON.stringify(target)})`,
        );
        return `export default [${loaders.join(', ')}];`;
      },
    },
  };
}
