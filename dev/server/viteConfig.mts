import type {InlineConfig, Plugin, Rolldown} from 'vite';
import {babelPass} from './babelPass.mts';
import {BROWSER_LIBRARIES} from './browserLibraries.ts';
import {lazyModules} from './lazyModules.mts';
import {fromRoot} from './paths.mts';

export const HOST = '127.0.0.1';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** What Metro defines for every React Native bundle. */
function metroGlobals(): Plugin {
  return {
    name: 'kanbai:metro-globals',
    config(_config, {command}) {
      const define = {
        global: 'globalThis',
        __DEV__: String(command === 'serve'),
        'process.env.JEST_WORKER_ID': 'undefined',
      };
      return {define, optimizeDeps: {rolldownOptions: {transform: {define}}}};
    },
  };
}

function wasmAsUrl(): Plugin {
  return {
    name: 'kanbai:wasm-as-url',
    enforce: 'pre',
    resolveId: {
      filter: {id: /\/sqlite3\.wasm$/},
      async handler(source, importer) {
        const file = await this.resolve(source, importer);
        return file && `${file.id}?url`;
      },
    },
  };
}

/** SQLite looks for its wasm file beside the worker, under that exact name. */
function assetFileNames({names}: Rolldown.PreRenderedAsset): string {
  return names.includes('sqlite3.wasm')
    ? 'assets/[name][extname]'
    : 'assets/[name]-[hash][extname]';
}

interface HostOptions {
  port: number;
  reloadOnEdit: boolean;
}

/** Output is keyed by port, so that several servers can run from one checkout. */
export function viteConfig({port, reloadOnEdit}: HostOptions): InlineConfig {
  const address = {host: HOST, port, strictPort: true};
  return {
    configFile: false,
    root: fromRoot('dev'),
    cacheDir: fromRoot('node_modules/.cache/vite', String(port)),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [metroGlobals(), babelPass(), lazyModules()],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      noDiscovery: true,
      include: BROWSER_LIBRARIES,
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        plugins: [babelPass()],
      },
    },
    worker: {
      format: 'es',
      plugins: () => [wasmAsUrl()],
      rolldownOptions: {output: {assetFileNames}},
    },
    build: {
      outDir: fromRoot('build/web', String(port)),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 4_000,
      rolldownOptions: {
        output: {assetFileNames},
        checks: {moduleLevelDirective: false, bundlerTimings: false},
      },
    },
    server: {...address, hmr: reloadOnEdit},
    preview: address,
  };
}
