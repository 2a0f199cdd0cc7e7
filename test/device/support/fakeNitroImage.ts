// react-native-nitro-image as its Kotlin and Swift sources behave. A picture is its size and its corners.
import {Platform} from 'react-native';
import {disk, TemporaryDirectoryPath} from './fakeFs';
import {jpegHead} from './jpeg';

/** Clockwise from the top left. */
export const UPRIGHT = 'ABCD';
/** How a camera stores an upright scene, for orientation tags 1 to 8. */
const AS_STORED = [
  'ABCD',
  'BADC',
  'CDAB',
  'DCBA',
  'ADCB',
  'BCDA',
  'CBAD',
  'DABC',
];

export const liveBitmaps = new Set<object>();
export const shrinkFactors: number[] = [];

class FakeImage {
  constructor(
    readonly width: number,
    readonly height: number,
    private readonly corners: string,
    private readonly bitmap = {},
  ) {
    liveBitmaps.add(bitmap);
  }

  private pixels() {
    if (!liveBitmaps.has(this.bitmap)) {
      throw new Error('Cannot use a recycled bitmap');
    }
    return this.corners;
  }

  async resizeAsync(width: number, height: number) {
    shrinkFactors.push(this.width / width);
    const unchanged = width === this.width && height === this.height;
    return new FakeImage(
      width,
      height,
      this.pixels(),
      unchanged ? this.bitmap : {},
    );
  }

  async mirrorHorizontallyAsync() {
    const mirrored = this.pixels().replace(/(.)(.)/g, '$2$1');
    return new FakeImage(this.width, this.height, mirrored);
  }

  async rotateAsync(degrees: number) {
    const turns = degrees / 90;
    const turned = this.pixels().slice(-turns) + this.pixels().slice(0, -turns);
    return turns % 2
      ? new FakeImage(this.height, this.width, turned)
      : new FakeImage(this.width, this.height, turned);
  }

  async toEncodedImageDataAsync(format: string) {
    const {buffer} = Uint8Array.from(Buffer.from(`${format} ${this.pixels()}`));
    return {buffer, width: this.width, height: this.height};
  }

  dispose() {
    liveBitmaps.delete(this.bitmap);
  }
}

const decoders = new Map<string, () => FakeImage>();

/** Puts a photo of an upright scene of this size among the temporary files, and returns its URI. */
export function putPhoto(
  name: string,
  width: number,
  height: number,
  orientation = 1,
) {
  const path = `${TemporaryDirectoryPath}/${name}`;
  decoders.set(path, () => {
    const tag = Platform.OS === 'ios' ? 1 : orientation;
    const corners = AS_STORED[tag - 1]!;
    return tag > 4
      ? new FakeImage(height, width, corners)
      : new FakeImage(width, height, corners);
  });
  return disk.put(
    path,
    name.endsWith('.png') ? '\x89PNG' : jpegHead(orientation),
  );
}

export const Images = {
  async loadFromFileAsync(path: string) {
    const decode = decoders.get(path);
    if (!decode) {
      throw new Error(`Failed to load Image from file! (Path: ${path})`);
    }
    return decode();
  },
};
