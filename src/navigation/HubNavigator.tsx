import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ItemsScreen} from '../screens/items/ItemsScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import {ReservationsScreen} from '../screens/reservations/ReservationsScreen';
import {SalesScreen} from '../screens/sales/SalesScreen';
import {layout} from '../theme/layout';
import type {HubRoutes} from '../types/routes';
import {HubHeader} from './HubHeader';
import {HubTabBar} from './HubTabBar';
import {StillWhileHidden} from './StillWhileHidden';

const Tabs = createBottomTabNavigator<HubRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <HubTabBar {...props} />;
}

function stillWhileHidden({children}: {children: ReactElement}): ReactElement {
  return <StillWhileHidden>{children}</StillWhileHidden>;
}

export function HubNavigator(): ReactElement {
  const {left, right} = useSafeAreaInsets();
  return (
    <View style={layout.fill}>
      <HubHeader />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          sceneStyle: {paddingLeft: left, paddingRight: right},
        }}>
        <Tabs.Screen name="Register" component={RegisterScreen} />
        <Tabs.Group screenLayout={stillWhileHidden}>
          <Tabs.Screen name="Items" component={ItemsScreen} />
          <Tabs.Screen name="Reservations" component={ReservationsScreen} />
          <Tabs.Screen name="Sales" component={SalesScreen} />
        </Tabs.Group>
      </Tabs.Navigator>
    </View>
  );
}
