import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {createDraftImages, type DraftImages} from '../../services/draftImages';
import type {ImageUse} from '../../services/ImageStore';
import type {StoredImage} from '../../types/records';

/** A form's image files. Those left without a record are removed once the form has gone. */
export function useDraftImages(
  use: ImageUse,
  savedName: string | null,
): DraftImages {
  const services = useServices();
  const [images] = useState(() => createDraftImages(services, use, savedName));
  useEffect(
    () => () => {
      images.close();
    },
    [images],
  );
  return images;
}

export interface DraftPhotos extends Pick<DraftImages, 'save'> {
  /** True while a photo is being copied. Saving the form then would leave it out. */
  busy: boolean;
  /** Why the last attempt failed, for `PhotoBanner`. Null if it didn't. */
  error: unknown;
  /** Copies the photo that `source` resolves with into app storage. Null if it gives none, or on failure. */
  takeFrom(
    source: () => Promise<string | undefined>,
  ): Promise<StoredImage | null>;
  /** `takeFrom` the photo library. */
  pick(): Promise<StoredImage | null>;
}

/** The one photo of a form. `savedName` is the image that its record has now. */
export function useDraftPhotos(
  use: ImageUse,
  savedName: string | null,
): DraftPhotos {
  const {photoLibrary} = useServices();
  const images = useDraftImages(use, savedName);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const takeFrom: DraftPhotos['takeFrom'] = async source => {
    try {
      setError(null);
      const uri = await source();
      setBusy(uri !== undefined);
      return uri === undefined ? null : await images.keep(uri);
    } catch (failure) {
      setError(failure);
      return null;
    } finally {
      setBusy(false);
    }
  };

  return {
    busy,
    error,
    takeFrom,
    pick: () => takeFrom(async () => (await photoLibrary.pick(use, 1))[0]),
    save: images.save,
  };
}
