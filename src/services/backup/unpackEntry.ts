import {Inflate, ZipPassThrough} from 'fflate';
import {refuse} from '../../domain/errors';
import type {IncomingFile} from '../files';
import {dataOffsetOf, type ZipEntry} from './zipDirectory';

/** Deflated bytes can swell a thousandfold, so they are read in smaller pieces. */
const READ_BYTES = {stored: 1024 * 1024, deflated: 32 * 1024};

/** More than the longest deflate block that is held back until it is whole. */
const HELD_BACK_BYTES = 128 * 1024;

interface Sink {
  push(chunk: Uint8Array, isLast: boolean): void;
}

function inflatingInto(sink: Sink): Sink {
  const inflate = new Inflate(sink.push);
  return {
    push(chunk, isLast) {
      try {
        inflate.push(chunk, isLast);
      } catch {
        refuse({code: 'backupDamaged'});
      }
    },
  };
}

/** Refuses an entry that is not exactly the size and checksum that the zip's directory states. */
export async function unpackEntry(
  file: IncomingFile,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const {packing, packedSize, size, crc} = entry;
  if (packing === 'unsupported') {
    refuse({code: 'backupRepacked'});
  }
  const start = await dataOffsetOf(file, entry);
  const content = new Uint8Array(size);
  let filled = 0;
  // fflate offers its CRC-32 only as part of an entry being written.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;

  const collector: Sink = {
    push(chunk) {
      if (filled + chunk.length > size) {
        refuse({code: 'backupDamaged'});
      }
      content.set(chunk, filled);
      filled += chunk.length;
      checksum.push(chunk);
    },
  };
  const sink = packing === 'deflated' ? inflatingInto(collector) : collector;
  for (let done = 0; done < packedSize; done += READ_BYTES[packing]) {
    // Bytes that unpack to nothing would pile up inside the inflater.
    if (done > 2 * filled + HELD_BACK_BYTES) {
      refuse({code: 'backupDamaged'});
    }
    const length = Math.min(READ_BYTES[packing], packedSize - done);
    sink.push(
      await file.read(start + done, length),
      done + length === packedSize,
    );
  }
  checksum.push(new Uint8Array(), true);
  return filled === size && checksum.crc === crc
    ? content
    : refuse({code: 'backupDamaged'});
}
