import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {createStore, useStore, type StoreApi} from 'zustand';
import {saveSettings} from '../services/settings';
import type {Settings} from '../types/settings';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';
import {useProvided} from './useProvided';

const SettingsContext = createContext<StoreApi<Settings> | null>(null);

export function SettingsProvider({
  initial,
  children,
}: PropsWithChildren<{initial: Settings}>): ReactElement {
  const [settings] = useState(() => createStore(() => initial));
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useProvided(SettingsContext), settings => settings[key]);
}

/** A change takes effect at once. If it can't be saved, a toast says so. */
export function useChangeSettings(): (change: Partial<Settings>) => void {
  const settings = useProvided(SettingsContext);
  const {settingsStorage} = useServices();
  const {i18n} = useTranslation();
  const toast = useToast();
  return change => {
    settings.setState(change);
    if (change.locale) {
      i18n.changeLanguage(change.locale);
    }
    saveSettings(settingsStorage, settings.getState()).catch(toast.showError);
  };
}
