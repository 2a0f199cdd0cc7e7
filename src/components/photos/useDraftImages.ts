import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {createDraftImages, type DraftImages} from '../../services/draftImages';
import type {ImageUse} from '../../services/ImageStore';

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
