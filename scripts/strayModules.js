const path = require('node:path');

const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench'];

/** Those of a source map's sources that must not reach a phone. */
function findStrayModules(sources, root) {
  return sources
    .map(source => path.relative(root, path.resolve(root, source)))
    .filter(file => UNSHIPPED_FOLDERS.includes(file.split(path.sep)[0]));
}

module.exports = {findStrayModules};
