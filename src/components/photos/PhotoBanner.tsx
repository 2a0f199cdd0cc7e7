import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../context/useAction';
import {problemOf} from '../../domain/errors';
import {describeError} from '../../i18n/describeError';
import {Banner} from '../Banner';

function isDenial(error: unknown): boolean {
  const code = problemOf(error)?.code;
  return code === 'photosDenied' || code === 'cameraDenied';
}

/** Says why a photo could not be had. A denied permission leads to the system's settings. */
export function PhotoBanner({error}: {error: unknown}): ReactElement | null {
  const {t} = useTranslation();
  const {system} = useServices();
  const openSettings = useAction(() => system.openAppSettings());
  if (error === null) {
    return null;
  }
  return (
    <Banner
      icon="image-off-outline"
      message={describeError(t, error)}
      action={
        isDenial(error)
          ? {title: t('items.photo.openSettings'), onPress: openSettings}
          : undefined
      }
    />
  );
}
