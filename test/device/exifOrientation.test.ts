import fc from 'fast-check';
import {
  correctionFor,
  NO_CORRECTION,
} from '../../src/services/device/exifOrientation';
import {jpegHead} from './support/jpeg';

test.each(['big', 'little'] as const)('reads a %s-endian tag', order => {
  expect(correctionFor(jpegHead(6, order))).toEqual({
    mirror: false,
    degrees: 90,
  });
});

test.each([
  ['an empty file', Buffer.of()],
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['a JPEG without tags', Buffer.from('ffd8ffda', 'hex')],
  ['a JPEG cut off inside its tags', jpegHead(6).subarray(0, 45)],
  ['an unknown orientation', jpegHead(9)],
])('leaves %s as it is', (_name, bytes) => {
  expect(correctionFor(bytes)).toEqual(NO_CORRECTION);
});

test('answers with a right angle whichever byte is damaged', () => {
  const last = jpegHead(6).length - 1;
  fc.assert(
    fc.property(fc.nat(last), fc.nat(255), (position, byte) => {
      const head = jpegHead(6);
      head[position] = byte;
      expect([0, 90, 180, 270]).toContain(correctionFor(head).degrees);
    }),
    {seed: 1, numRuns: 2000},
  );
});
