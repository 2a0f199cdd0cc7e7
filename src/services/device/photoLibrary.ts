import {Platform} from 'react-native';
import {
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {refuse, StorageFull} from '../../domain/errors';
import {IMAGE_EDGE, type ImageUse} from '../ImageStore';
import {withinLimit, type PhotoLibrary} from '../photos';
import {explainFailedWrite, isNearlyFull} from './disk';
import {keepTemporaryPhotos} from './temporaryPhotos';

/** The picker scales roughly, so a tile's last halving is left to the image store. */
const PICKED_EDGE = {item: IMAGE_EDGE.item * 2, menu: IMAGE_EDGE.menu};
/** Android's picker throws when asked for more. */
const MOST_PHOTOS = 100;

/** Android hands over originals, because its scaling turns the clear parts of a WebP or GIF black. */
function scalingFor(use: ImageUse): Partial<ImageLibraryOptions> {
  const edge = PICKED_EDGE[use];
  // A quality below 1 makes HEIC come back as JPEG.
  return Platform.OS === 'ios'
    ? {maxWidth: edge, maxHeight: edge, quality: 0.9}
    : {};
}

async function assetsOf({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): Promise<Asset[]> {
  if (errorCode === 'permission') {
    refuse({code: 'photosDenied'});
  }
  if (errorMessage === 'Unsupported file type') {
    refuse({code: 'notAnImage'});
  }
  if (errorCode) {
    return explainFailedWrite(new Error(errorMessage ?? errorCode));
  }
  // The picker swallows write errors. With room on the disk, the file is no image, which the store will say.
  const unreadable = assets.some(
    ({fileSize, width = 0}) => !fileSize || width <= 0,
  );
  if (unreadable && (await isNearlyFull())) {
    throw new StorageFull();
  }
  return assets;
}

export const photoLibrary: PhotoLibrary = {
  async pick(use, limit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(limit, MOST_PHOTOS),
      ...scalingFor(use),
    });
    let uris: string[] = [];
    try {
      const assets = await assetsOf(response);
      // The file chooser of older Android versions knows no limit.
      uris = withinLimit(assets, limit).flatMap(({uri}) => uri ?? []);
      return uris;
    } finally {
      await keepTemporaryPhotos(uris);
    }
  },
};
