import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {DraftImages} from '../../services/draftImages';
import type {ImageUse} from '../../services/ImageStore';
import type {StoredImage} from '../../types/records';
import {useDraftImages} from './useDraftImages';

export interface DraftPhotos extends Pick<DraftImages, 'save'> {
  /** True while a photo is being fetched or copied. Saving the form then would leave it out. */
  busy: boolean;
  /** Why the last attempt failed, for `PhotoBanner`. Null if it didn't. */
  error: unknown;
  /** Runs a step towards a photo, such as asking for the camera. A failure goes to `error`, and gives null. */
  attempt<T>(step: () => Promise<T>): Promise<T | null>;
  /** Copies a photo into app storage. */
  keep(uri: string): Promise<StoredImage | null>;
  /** Keeps a photo from the library. Null if none is chosen. */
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

  async function attempt<T>(step: () => Promise<T>): Promise<T | null> {
    setError(null);
    try {
      return await step();
    } catch (failure) {
      setError(failure);
      return null;
    }
  }

  function whileBusy<T>(step: () => Promise<T>): Promise<T | null> {
    setBusy(true);
    return attempt(step).finally(() => setBusy(false));
  }

  return {
    busy,
    error,
    attempt,
    keep: uri => whileBusy(() => images.keep(uri)),
    // The system's picker closes first, and may then take seconds to fetch the photo.
    pick: () =>
      whileBusy(async () => {
        const [uri] = await photoLibrary.pick(use, 1);
        return uri === undefined ? null : images.keep(uri);
      }),
    save: images.save,
  };
}
