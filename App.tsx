import {useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {DialogProvider} from './src/context/DialogContext';
import {DoubleTapProvider} from './src/context/DoubleTapContext';
import {LayerProvider} from './src/context/LayerContext';
import {ServicesContext} from './src/context/ServicesContext';
import {ToastProvider} from './src/context/ToastContext';
import {createI18n} from './src/i18n/createI18n';
import {Startup} from './src/navigation/Startup';
import {RecoveryScreen} from './src/screens/recovery/RecoveryScreen';
import type {Services} from './src/services/Services';
import {AppTheme} from './src/theme/AppTheme';

export default function App({services}: {services: Services}): ReactElement {
  const [i18n] = useState(() => createI18n(services.system.preferredLocale()));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <AppTheme>
              <DoubleTapProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <ToastProvider>
                    <LayerProvider>
                      <DialogProvider>
                        <Startup />
                      </DialogProvider>
                    </LayerProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </DoubleTapProvider>
            </AppTheme>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
