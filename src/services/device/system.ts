import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {BackHandler, Linking} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {LOCALES} from '../../types/settings';
import type {System} from '../Services';

export const system: System = {
  preferredLocale: () => findBestLanguageTag(LOCALES)?.languageTag ?? 'en',
  setKeepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
  openAppSettings: () => Linking.openSettings(),
  interceptBack(handler) {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => listener.remove();
  },
};
