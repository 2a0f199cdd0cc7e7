import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

const ROOT = path.resolve(__dirname, '../../..');

export const exists = (file: string) => fs.existsSync(path.join(ROOT, file));
export const bytesOf = (file: string) => fs.readFileSync(path.join(ROOT, file));
export const textOf = (file: string) => String(bytesOf(file));

const GENERATED = /^(build|Pods|xcuserdata|\..+)$/;

export function filesUnder(folder: string): string[] {
  return fs
    .readdirSync(path.join(ROOT, folder), {withFileTypes: true})
    .filter(({name}) => !GENERATED.test(name))
    .flatMap(entry => {
      const file = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesUnder(file) : file;
    });
}

export function xmlOf(file: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tag => tag.startsWith('uses-'),
  }).parse(textOf(file));
}

export function permissionsIn(manifests: string[]) {
  const entries: {name: string; node?: string}[] = manifests.flatMap(
    file => xmlOf(file).manifest['uses-permission'] ?? [],
  );
  const granted = new Set(entries.map(({name}) => name));
  entries
    .filter(({node}) => node === 'remove')
    .forEach(({name}) => granted.delete(name));
  return [...granted]
    .map(name => name.replace('android.permission.', ''))
    .sort();
}
