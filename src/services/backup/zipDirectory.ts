import {strFromU8} from 'fflate';
import {refuse} from '../../domain/errors';
import type {IncomingFile} from '../files';

// fflate's streaming reader takes any bytes that look like a zip header for an entry's end, and a
// photo can hold such bytes. The directory at the end of a zip gives exact places, and checksums too.

const LOCAL_HEADER = {mark: 'PK\x03\x04', bytes: 30};
const DIRECTORY_HEADER = {mark: 'PK\x01\x02', bytes: 46};
const END_RECORD = {mark: 'PK\x05\x06', bytes: 22};
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;
/** Stands in a size or an offset that is kept elsewhere, in a zip made for files over 4 GB. */
const ZIP64 = 0xffffffff;
const PACKINGS: Partial<Record<number, ZipEntry['packing']>> = {
  0: 'stored',
  8: 'deflated',
};

export interface ZipEntry {
  path: string;
  packing: 'stored' | 'deflated' | 'unsupported';
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

function textOf(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

function headerAt(
  bytes: Uint8Array,
  offset: number,
  kind: typeof LOCAL_HEADER,
): DataView {
  const header = bytes.subarray(offset, offset + kind.bytes);
  return header.length === kind.bytes && textOf(header).startsWith(kind.mark)
    ? new DataView(header.buffer, header.byteOffset, header.length)
    : refuse({code: 'backupDamaged'});
}

async function readEndRecord(file: IncomingFile): Promise<DataView> {
  const length = Math.min(file.size, END_RECORD.bytes + MAX_COMMENT_BYTES);
  const tail = await file.read(file.size - length, length);
  const offset = textOf(tail).lastIndexOf(
    END_RECORD.mark,
    length - END_RECORD.bytes,
  );
  if (offset < 0) {
    const start = textOf(await file.read(0, LOCAL_HEADER.mark.length));
    refuse({
      code: LOCAL_HEADER.mark.startsWith(start)
        ? 'backupTruncated'
        : 'backupForeign',
    });
  }
  return headerAt(tail, offset, END_RECORD);
}

function entryOf(header: DataView, name: Uint8Array): ZipEntry {
  const place = {
    packedSize: header.getUint32(20, true),
    size: header.getUint32(24, true),
    headerOffset: header.getUint32(42, true),
  };
  const encrypted = header.getUint16(8, true) % 2 === 1;
  const isPlain = !encrypted && !Object.values(place).includes(ZIP64);
  return {
    ...place,
    // Some Windows tools write backslashes.
    path: textOf(name).replace(/\\/g, '/'),
    packing: (isPlain && PACKINGS[header.getUint16(10, true)]) || 'unsupported',
    crc: header.getInt32(16, true),
  };
}

export async function listEntries(file: IncomingFile): Promise<ZipEntry[]> {
  const end = await readEndRecord(file);
  const size = end.getUint32(12, true);
  const start = end.getUint32(16, true);
  if (start === ZIP64) {
    refuse({code: 'backupRepacked'});
  }
  if (size > MAX_DIRECTORY_BYTES || start + size > file.size) {
    refuse({code: 'backupDamaged'});
  }
  const directory = await file.read(start, size);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < size;) {
    const header = headerAt(directory, offset, DIRECTORY_HEADER);
    const nameStart = offset + DIRECTORY_HEADER.bytes;
    const nameEnd = nameStart + header.getUint16(28, true);
    entries.push(entryOf(header, directory.subarray(nameStart, nameEnd)));
    const extraAndComment =
      header.getUint16(30, true) + header.getUint16(32, true);
    offset = nameEnd + extraAndComment;
  }
  return entries;
}

/** Where the entry's packed bytes begin. */
export async function dataOffsetOf(
  file: IncomingFile,
  {headerOffset, packedSize}: ZipEntry,
): Promise<number> {
  const bytes = await file.read(headerOffset, LOCAL_HEADER.bytes);
  const header = headerAt(bytes, 0, LOCAL_HEADER);
  const nameAndExtra = header.getUint16(26, true) + header.getUint16(28, true);
  const offset = headerOffset + LOCAL_HEADER.bytes + nameAndExtra;
  return offset + packedSize <= file.size
    ? offset
    : refuse({code: 'backupDamaged'});
}
