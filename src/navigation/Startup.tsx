import {useContext, useEffect, useState, type ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {I18nContext} from 'react-i18next';
import {
  loadEvent,
  OpenEventProvider,
  type OpenEvent,
} from '../context/OpenEventContext';
import {useServices} from '../context/ServicesContext';
import {SettingsProvider} from '../context/SettingsContext';
import type {RegisterStore} from '../services/RegisterStore';
import {sweepImages} from '../services/releaseImages';
import {loadSettings} from '../services/settings';
import type {Settings} from '../types/settings';
import {RootNavigator} from './RootNavigator';

async function reopenEvent(store: RegisterStore): Promise<OpenEvent | null> {
  await store.open();
  const eventId = await store.readOpenEventId();
  return eventId === null ? null : loadEvent(store, eventId);
}

/** Opens the store, then goes straight to the register that was open when the app last ran. */
export function Startup(): ReactElement | null {
  const services = useServices();
  const {i18n} = useContext(I18nContext);
  const {showBoundary} = useErrorBoundary();
  const [loaded, setLoaded] = useState<[Settings, OpenEvent | null]>();

  useEffect(() => {
    const {store, settingsStorage, system} = services;
    const settings = loadSettings(
      settingsStorage,
      system.preferredLocale(),
    ).then(async stored => {
      await i18n.changeLanguage(stored.locale);
      return stored;
    });
    Promise.all([settings, reopenEvent(store)]).then(result => {
      setLoaded(result);
      return sweepImages(services);
    }, showBoundary);
  }, [i18n, services, showBoundary]);

  if (!loaded) {
    return null;
  }
  const [settings, event] = loaded;
  return (
    <SettingsProvider initial={settings}>
      <OpenEventProvider initial={event}>
        <RootNavigator startInHub={event !== null} />
      </OpenEventProvider>
    </SettingsProvider>
  );
}
