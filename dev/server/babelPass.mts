import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type {PluginItem} from '@babel/core';
import type {Plugin} from 'vite';
import {fromRoot} from './paths.mts';

const LIBRARY_WITH_WORKLETS =
  /node_modules[\\/](react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)|@gorhom)[\\/]/;
const LIBRARY_WITH_JSX =
  /node_modules[\\/](react-native-(calendars|swipe-gestures)|@rneui)[\\/].*\.js$/;
const MAY_HOLD_WORKLETS = /worklet|reanimated|gesture|useAnimated|useDerived/i;

const CACHE = fromRoot('node_modules/.cache/babel-pass');

function pluginsFor(file: string, code: string): PluginItem[] {
  if (LIBRARY_WITH_JSX.test(file)) {
    return [['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}]];
  }
  const animates =
    !file.includes('node_modules') || LIBRARY_WITH_WORKLETS.test(file);
  return animates && MAY_HOLD_WORKLETS.test(code)
    ? [['react-native-worklets/plugin', {omitNativeOnlyData: true}]]
    : [];
}

function digestOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

async function cached(
  key: unknown,
  make: () => Promise<string>,
): Promise<string> {
  const file = path.join(CACHE, digestOf(key));
  if (fs.existsSync(file)) {
    return fs.readFileSync(file, 'utf8');
  }
  const text = await make();
  // Another server may be reading the cache, so an entry appears whole or not at all.
  const draft = `${file}.${process.pid}`;
  fs.mkdirSync(CACHE, {recursive: true});
  fs.writeFileSync(draft, text);
  fs.renameSync(draft, file);
  return text;
}

async function compile(
  filename: string,
  code: string,
  plugins: PluginItem[],
): Promise<string> {
  const {transformSync} = await import('@babel/core');
  const options = {filename, plugins, babelrc: false, configFile: false};
  return transformSync(code, options)?.code ?? code;
}

/** The two jobs that Vite's own compiler can't do: worklets, and JSX shipped in `.js` files. */
export function babelPass(): Plugin {
  const versions = digestOf(
    fs.readFileSync(fromRoot('package-lock.json'), 'utf8'),
  );
  return {
    name: 'kanbai:babel-pass',
    transform: {
      filter: {id: /\.(js|tsx?)$/},
      handler(code, file) {
        const plugins = pluginsFor(file, code);
        if (plugins.length === 0) {
          return null;
        }
        const key = [versions, process.env.NODE_ENV, plugins, file, code];
        return cached(key, () => compile(file, code, plugins));
      },
    },
  };
}
