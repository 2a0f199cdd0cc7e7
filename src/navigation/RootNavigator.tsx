import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {OverlayHost} from '../components/overlays/OverlayHost';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {CashBoxScreen} from '../screens/cashBox/CashBoxScreen';
import {EventEditorScreen} from '../screens/events/EventEditorScreen';
import {EventListScreen} from '../screens/events/EventListScreen';
import {AddFromPhotosScreen} from '../screens/items/AddFromPhotosScreen';
import {ItemEditorScreen} from '../screens/items/ItemEditorScreen';
import {MenuSetupScreen} from '../screens/menu/MenuSetupScreen';
import {HandOverScreen} from '../screens/reservations/HandOverScreen';
import {ReservationEditorScreen} from '../screens/reservations/ReservationEditorScreen';
import {SetAsideScreen} from '../screens/reservations/SetAsideScreen';
import {SaleDetailScreen} from '../screens/sales/SaleDetailScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {PALETTES} from '../theme/palette';
import {usePalette} from '../theme/themedStyles';
import type {StackRoutes} from '../types/routes';
import {HubNavigator} from './HubNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const IN_HUB: InitialState = {routes: [{name: 'EventList'}, {name: 'Hub'}]};

export function RootNavigator({
  startInHub,
}: {
  startInHub: boolean;
}): ReactElement {
  const {store} = useServices();
  const toast = useToast();
  const colors = usePalette();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colors === PALETTES.dark,
      colors: {...colors, notification: colors.danger},
    }),
    [colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      initialState={startInHub ? IN_HUB : undefined}
      documentTitle={{enabled: false}}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="EventList" component={EventListScreen} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          {/* A stray swipe must not close the register, or fight with drawing a rectangle. */}
          <Stack.Group screenOptions={{gestureEnabled: false}}>
            <Stack.Screen
              name="Hub"
              component={HubNavigator}
              listeners={{
                beforeRemove: () =>
                  store.saveOpenEventId(null).catch(toast.showError),
              }}
            />
            <Stack.Screen name="MenuSetup" component={MenuSetupScreen} />
          </Stack.Group>
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="AddFromPhotos" component={AddFromPhotosScreen} />
          <Stack.Screen
            name="ReservationEditor"
            component={ReservationEditorScreen}
          />
          <Stack.Screen name="HandOver" component={HandOverScreen} />
          <Stack.Screen name="SetAside" component={SetAsideScreen} />
          <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
          <Stack.Screen name="CashBox" component={CashBoxScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
