// Writes the About screen's licence list from the installed packages. Run it after changing dependencies.
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT = path.join(__dirname, '..');
const OUTPUT = path.join(ROOT, 'src/assets/licences.json');
const LICENCE_FILE = /^licen[cs]e(\.md|\.txt)?$/i;

function installed(...parts) {
  return path.join(ROOT, 'node_modules', ...parts);
}

/** Joins the lines of each paragraph, so that a phone can wrap them. */
function readText(file) {
  return fs
    .readFileSync(file, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** For an MIT package that ships no licence file: its author, and the standard terms. */
function standardNotice({name, author, license}) {
  if (license !== 'MIT') {
    throw new Error(`${name} ships no text for its ${license} licence`);
  }
  const sample = readText(installed('react', 'LICENSE'));
  const holder = (author.name ?? author).replace(/\s*[<(].*/, '');
  return `MIT License\n\nCopyright (c) ${holder}\n\n${sample.slice(sample.indexOf('Permission'))}`;
}

function creditLibrary(name) {
  const manifest = JSON.parse(fs.readFileSync(installed(name, 'package.json')));
  const file = fs
    .readdirSync(installed(name))
    .find(entry => LICENCE_FILE.test(entry));
  const text = file
    ? readText(installed(name, file))
    : standardNotice(manifest);
  return {name, licence: manifest.license, text};
}

function collectLicences() {
  return {
    fonts: [
      {
        name: 'Noto Sans JP',
        licence: 'OFL-1.1',
        text: readText(
          installed('@expo-google-fonts/noto-sans-jp/LICENSE_FONT'),
        ),
      },
      {
        name: 'Material Design Icons (Pictogrammers)',
        licence: 'Apache-2.0',
        // The font's package leaves out these standard terms.
        text: readText(installed('typescript/LICENSE.txt')),
      },
    ],
    libraries: Object.keys(dependencies).map(creditLibrary),
  };
}

if (require.main === module) {
  fs.writeFileSync(OUTPUT, `${JSON.stringify(collectLicences(), null, 2)}\n`);
}

module.exports = {collectLicences};
