// react-native-fs as its Java and Objective-C sources behave, faults included.
import {Platform} from 'react-native';

export const DocumentDirectoryPath = '/app data/documents';
export const CachesDirectoryPath = '/app data/cache';
export const TemporaryDirectoryPath = '/app data/tmp';

const PLENTY = 8e9;
const files = new Map<string, Buffer>();
const folders = new Set<string>();
let room = PLENTY;

const onIos = () => Platform.OS === 'ios';
const inside = (folder: string) => (path: string) =>
  path.startsWith(`${folder}/`);

/** The test's own view of the disk. */
export const disk = {
  reset() {
    files.clear();
    folders.clear();
    folders.add(DocumentDirectoryPath);
    folders.add(CachesDirectoryPath).add(TemporaryDirectoryPath);
    room = PLENTY;
  },
  put(path: string, content: string | Uint8Array) {
    folders.add(path.slice(0, path.lastIndexOf('/')));
    files.set(path, Buffer.from(content));
    return `file://${encodeURI(path)}`;
  },
  get: (pathOrUri: string) =>
    files.get(decodeURIComponent(pathOrUri.replace('file://', ''))),
  filesIn: (folder: string) =>
    [...files.keys()]
      .filter(inside(folder))
      .map(path => path.slice(folder.length + 1)),
  leaveRoom(bytes: number) {
    room = bytes;
  },
};

function noSuchFile(path: string) {
  const message = `ENOENT: no such file or directory, open '${path}'`;
  return Object.assign(new Error(message), {code: 'ENOENT'});
}

function contentOf(path: string) {
  const content = files.get(path);
  if (!content) {
    throw noSuchFile(path);
  }
  return content;
}

function append(path: string, bytes: Buffer) {
  const target = onIos() ? path : unescape(path.split(/[?#]/)[0]!);
  if (!folders.has(target.slice(0, target.lastIndexOf('/')))) {
    throw noSuchFile(path);
  }
  const fitting = bytes.subarray(0, room);
  room -= fitting.length;
  files.set(target, Buffer.concat([files.get(target) ?? Buffer.of(), fitting]));
  if (fitting.length < bytes.length) {
    throw onIos()
      ? noSuchFile(path)
      : new Error('write failed: ENOSPC (No space left on device)');
  }
}

export async function appendFile(path: string, text: string, as: 'base64') {
  append(path, Buffer.from(text, as));
}

export async function writeFile(path: string, text: string, as: 'base64') {
  files.delete(path);
  append(path, Buffer.from(text, as));
}

export async function copyFile(from: string, to: string) {
  append(to, contentOf(from));
}

export async function readFile(path: string, as: 'base64') {
  return contentOf(path).toString(as);
}

export async function read(
  path: string,
  length: number,
  position: number,
  as: 'base64',
) {
  if (onIos()) {
    throw new Error(
      'RNFSManager.read(): Objective C type NSInteger is unsupported.',
    );
  }
  if (position >= contentOf(path).length) {
    throw new Error('Cannot encode -1 bytes');
  }
  return contentOf(path).toString(as, position, position + length);
}

export async function stat(path: string) {
  return {size: contentOf(path).length};
}

export async function exists(path: string) {
  return files.has(path) || folders.has(path);
}

export async function mkdir(path: string) {
  folders.add(path);
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error('File does not exist');
  }
  folders.delete(path);
  files.delete(path);
  [...files.keys()].filter(inside(path)).forEach(file => files.delete(file));
}

export async function readDir(folder: string) {
  if (!folders.has(folder)) {
    throw new Error('Folder does not exist');
  }
  return [...folders, ...files.keys()]
    .filter(inside(folder))
    .map(path => ({path, name: path.slice(folder.length + 1)}))
    .filter(({name}) => !name.includes('/'));
}

export async function readdir(folder: string) {
  return (await readDir(folder)).map(({name}) => name);
}

/** Android's figure includes space that only the system may use. */
export async function getFSInfo() {
  return {freeSpace: room + (onIos() ? 0 : 128e6)};
}
