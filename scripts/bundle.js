// Builds the release bundles as the phone projects do, into build/. Arguments go to Metro.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {findStrayModules} = require('./strayModules');

const ROOT = path.resolve(__dirname, '..');
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(program, args) {
  execFileSync(program, args.flat(), {cwd: ROOT, stdio: 'inherit'});
}

function inPackage(name, file) {
  return path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
}

function bundle(platform) {
  const folder = path.join(ROOT, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});

  run(process.execPath, [
    [inPackage('react-native', 'cli.js'), 'bundle'],
    ['--platform', platform, '--entry-file', 'index.js'],
    ['--dev', 'false', '--minify', 'false'],
    ['--bundle-output', script, '--sourcemap-output', sourceMap],
    ['--assets-dest', folder],
    process.argv.slice(2),
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMap, 'utf8'));
  const strays = findStrayModules(sources, ROOT);
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }

  run(inPackage('hermes-compiler', `hermesc/${HERMESC[process.platform]}`), [
    ['-emit-binary', '-O', '-w'],
    ['-out', bytecode, script],
  ]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

bundle('android');
bundle('ios');
