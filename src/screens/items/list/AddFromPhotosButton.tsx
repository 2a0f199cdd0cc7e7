import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {useDialogs} from '../../../context/DialogContext';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../context/useAction';
import {problemOf} from '../../../domain/errors';

/** Every row of the form is drawn, so that a mistake in any of them can be scrolled to. */
const MAX_PHOTOS = 60;

export function AddFromPhotosButton(
  props: Pick<ButtonProps, 'large' | 'icon'>,
): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {photoLibrary, system} = useServices();
  const dialogs = useDialogs();
  const [busy, setBusy] = useState(false);
  const [uris, setUris] = useState<string[]>([]);
  // Photos can arrive long after the picker closes. If the event has been left by then, this never runs.
  useEffect(() => {
    if (uris.length > 0) {
      setUris([]);
      navigation.navigate('AddFromPhotos', {uris});
    }
  }, [navigation, uris]);
  const pick = useAction(async () => {
    setBusy(true);
    try {
      setUris(await photoLibrary.pick('item', MAX_PHOTOS));
    } catch (error) {
      if (problemOf(error)?.code !== 'photosDenied') {
        throw error;
      }
      const wantsSettings = await dialogs.confirm({
        title: t('items.batch.title'),
        message: t('problems.photosDenied'),
        confirmLabel: t('items.photo.openSettings'),
      });
      if (wantsSettings) {
        await system.openAppSettings();
      }
    } finally {
      setBusy(false);
    }
  });
  return (
    <Button
      once
      {...props}
      kind="soft"
      title={t('items.batch.title')}
      busy={busy}
      onPress={pick}
    />
  );
}
