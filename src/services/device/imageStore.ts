import {fromByteArray, toByteArray} from 'base64-js';
import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  writeFile,
} from 'react-native-fs';
import {newId} from '../../utils/newId';
import {createQueue} from '../../utils/queue';
import {IMAGE_EDGE, type ImageFormat, type ImageStore} from '../ImageStore';
import {
  explainFailedWrite,
  finishWrite,
  pathOfUri,
  removeIfPresent,
  uriOfPath,
} from './disk';

const FOLDER = `${DocumentDirectoryPath}/images`;

/** A decoded photo takes tens of megabytes. */
const oneAtATime = createQueue();

function pathOf(name: string): string {
  return `${FOLDER}/${name}`;
}

/** These are stored as PNG to keep their transparency. */
function formatOf(name: string): ImageFormat {
  return /\.(png|gif|webp)$/i.test(name) ? 'png' : 'jpg';
}

async function addFile(
  format: ImageFormat,
  write: (path: string) => Promise<void>,
): Promise<string> {
  const name = `${newId()}.${format}`;
  await mkdir(FOLDER).catch(explainFailedWrite);
  await finishWrite(pathOf(name), write(pathOf(name)));
  return name;
}

function saveBytes(bytes: Uint8Array, format: ImageFormat): Promise<string> {
  return addFile(format, path =>
    writeFile(path, fromByteArray(bytes), 'base64'),
  );
}

export const images: ImageStore = {
  async saveFromUri(uri, use) {
    // Required here, so that the image library is not loaded at start.
    const {scalePhoto}: typeof import('./scalePhoto') = require('./scalePhoto');
    const format = formatOf(uri);
    const {bytes, width, height} = await oneAtATime(() =>
      scalePhoto(pathOfUri(uri), IMAGE_EDGE[use], format),
    );
    return {name: await saveBytes(bytes, format), width, height};
  },
  saveBytes,
  async readBytes(name) {
    return (await exists(pathOf(name)))
      ? toByteArray(await readFile(pathOf(name), 'base64'))
      : null;
  },
  async copy(name) {
    return (await exists(pathOf(name)))
      ? addFile(formatOf(name), path => copyFile(pathOf(name), path))
      : null;
  },
  remove: name => removeIfPresent(pathOf(name)),
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  uriOf: name => uriOfPath(pathOf(name)),
};
