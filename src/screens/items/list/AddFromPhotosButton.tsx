import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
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
  const pick = useAction(async () => {
    try {
      const uris = await photoLibrary.pick('item', MAX_PHOTOS);
      if (uris.length > 0) {
        navigation.navigate('AddFromPhotos', {uris});
      }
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
    }
  });
  return (
    <Button
      once
      {...props}
      kind="soft"
      title={t('items.batch.title')}
      onPress={pick}
    />
  );
}
