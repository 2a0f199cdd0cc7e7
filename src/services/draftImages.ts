import type {StoredImage} from '../types/records';
import {createQueue} from '../utils/queue';
import type {ImageUse} from './ImageStore';
import {releaseImages} from './releaseImages';
import type {DataServices} from './Services';

/** The image files that one form touches. Those that no record uses go when the form does. */
export interface DraftImages {
  keep(uri: string): Promise<StoredImage>;
  /** Runs the form's write. No file is removed before it ends, even if the form has gone by then. */
  save(write: (copy: CopyImage) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

/** Gives a record its own copy of another's image. Null when the file is missing. */
type CopyImage = (name: string) => Promise<string | null>;

/** `savedName` is the image that the form may replace. */
export function createDraftImages(
  services: DataServices,
  use: ImageUse,
  savedName: string | null,
): DraftImages {
  const enqueue = createQueue();
  const touched = [savedName];
  let closed = false;

  function close(): Promise<void> {
    closed = true;
    return enqueue(() => releaseImages(services, touched));
  }

  function run<T>(job: () => Promise<T>): Promise<T> {
    const result = enqueue(job);
    return closed ? result.finally(close) : result;
  }

  const copy: CopyImage = async name => {
    const copyName = await services.images.copy(name);
    touched.push(copyName);
    return copyName;
  };

  return {
    keep: uri =>
      run(async () => {
        const image = await services.images.saveFromUri(uri, use);
        touched.push(image.name);
        return image;
      }),
    save: write => run(() => write(copy)),
    close,
  };
}
