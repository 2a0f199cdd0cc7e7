import {createInstance, type i18n} from 'i18next';
import type {Locale} from '../types/settings';
import {en} from './en';
import {ja} from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  instance.init({
    lng: locale,
    resources: {en: {translation: en}, ja: {translation: ja}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
