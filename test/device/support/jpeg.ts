function segment(marker: number, body: Buffer) {
  const head = Buffer.of(0xff, marker, 0, 0);
  head.writeUInt16BE(body.length + 2, 2);
  return Buffer.concat([head, body]);
}

/** A TIFF header and two entries, the maker and then the orientation, in each byte order. */
const TAGS = {
  big: (value: number) =>
    `4d4d002a00000008 0002 010f00020000000241000000 0112000300000001000${value}0000 00000000`,
  little: (value: number) =>
    `49492a0008000000 0200 0f0102000200000041000000 12010300010000000${value}000000 00000000`,
};

/** A JPEG up to where its pixels begin. */
export function jpegHead(orientation: number, order: 'big' | 'little' = 'big') {
  const tags = Buffer.from(TAGS[order](orientation).replaceAll(' ', ''), 'hex');
  return Buffer.concat([
    Buffer.of(0xff, 0xd8),
    segment(0xe0, Buffer.from('JFIF\0\x01\x01\0\0\x01\0\x01\0\0')),
    segment(0xe1, Buffer.concat([Buffer.from('Exif\0\0'), tags])),
    Buffer.of(0xff, 0xda),
  ]);
}
