import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDraftPhotos,
  type DraftPhotos,
} from '../../../components/photos/useDraftPhotos';
import {useBoothStore} from '../../../context/BoothContext';
import {useDialogs} from '../../../context/DialogContext';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../context/useAction';
import type {Hotspot, StoredImage} from '../../../types/records';

interface MenuDraft extends Pick<DraftPhotos, 'busy' | 'error'> {
  image: StoredImage | null;
  /** Those of hidden items too, so that they return with their items. */
  hotspots: readonly Hotspot[];
  changed: boolean;
  setHotspots(hotspots: readonly Hotspot[]): void;
  chooseImage(): Promise<void>;
  removeImage(): void;
  save(): Promise<void>;
}

/** The menu being set up. Nothing reaches the register before `save`. */
export function useMenuDraft(): MenuDraft {
  const {t} = useTranslation();
  const {store} = useServices();
  const dialogs = useDialogs();
  const [saved] = useState(useBoothStore().getState);
  const [image, setImage] = useState(saved.event.menuImage);
  const [hotspots, setHotspots] = useState(saved.hotspots);
  const photos = useDraftPhotos('menu', saved.event.menuImage?.name ?? null);

  const askAboutRectangles = (): Promise<'keep' | 'clear' | null> =>
    dialogs.choose({
      title: t('menu.replace.title'),
      choices: [
        {
          value: 'keep',
          icon: 'vector-rectangle',
          label: t('menu.replace.keep'),
          detail: t('menu.replace.keepDetail'),
        },
        {
          value: 'clear',
          icon: 'eraser',
          label: t('menu.replace.clear'),
          detail: t('menu.replace.clearDetail'),
          destructive: true,
        },
      ],
    });

  const chooseImage = useAction(async () => {
    const picked = await photos.pick();
    if (!picked) {
      return;
    }
    const answer = hotspots.length > 0 ? await askAboutRectangles() : 'keep';
    if (answer) {
      setImage(picked);
      setHotspots(current => (answer === 'keep' ? current : []));
    }
  });

  return {
    busy: photos.busy,
    error: photos.error,
    image,
    hotspots,
    changed: image !== saved.event.menuImage || hotspots !== saved.hotspots,
    setHotspots,
    chooseImage,
    removeImage() {
      setImage(null);
      setHotspots([]);
    },
    save: () =>
      photos.save(() => store.saveMenu(saved.event.id, image, hotspots)),
  };
}
