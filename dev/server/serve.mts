import {parseArgs} from 'node:util';
import {build, createServer, preview} from 'vite';
import {HOST, viteConfig} from './viteConfig.mts';

const {values: options} = parseArgs({
  options: {
    port: {type: 'string'},
    production: {type: 'boolean', default: false},
    'no-reload': {type: 'boolean', default: false},
  },
});

const port = Number(options.port ?? (options.production ? 4173 : 5173));
if (!Number.isInteger(port) || port < 1 || port > 65_535) {
  console.error(`--port takes a number from 1 to 65535, not ${options.port}`);
  process.exit(1);
}

const config = viteConfig({port, reloadOnEdit: !options['no-reload']});
if (options.production) {
  await build(config);
  await preview(config);
} else {
  await (await createServer(config)).listen();
}

console.log(`
  Kanbai      http://${HOST}:${port}/
  Demo booth  http://${HOST}:${port}/?demo
`);
