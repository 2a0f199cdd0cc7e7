import {useCallback, useEffect, useState} from 'react';
import {useDraftImages} from '../../../components/photos/useDraftImages';
import type {DraftImages} from '../../../services/draftImages';

/** How copying one photo ended: with a file name, or with the reason why not. */
export interface CopiedPhoto {
  image: string | null;
  error: unknown;
}

interface BatchPhotos extends Pick<DraftImages, 'save'> {
  /** By the photo's place among those picked. Undefined while it is being copied. */
  copied: Readonly<Record<number, CopiedPhoto | undefined>>;
  retry(place: number): void;
}

/** Copies the picked photos into app storage one by one, while the operator types. */
export function useBatchPhotos(uris: readonly string[]): BatchPhotos {
  const images = useDraftImages('item', null);
  const [copied, setCopied] = useState<BatchPhotos['copied']>({});
  const place = uris.findIndex((_, index) => copied[index] === undefined);
  const uri = uris[place];

  useEffect(() => {
    if (uri !== undefined) {
      images
        .keep(uri)
        .then(
          ({name}) => ({image: name, error: null}),
          (error: unknown) => ({image: null, error}),
        )
        .then(photo => setCopied(others => ({...others, [place]: photo})));
    }
  }, [images, place, uri]);

  const retry = useCallback(
    (failed: number) => setCopied(others => ({...others, [failed]: undefined})),
    [],
  );
  return {copied, retry, save: images.save};
}
