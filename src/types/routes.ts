import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type HubRoutes = {
  Register: undefined;
  Items: undefined;
  Reservations: undefined;
  Sales: undefined;
};

export type StackRoutes = {
  EventList: undefined;
  EventEditor: {eventId?: string; duplicateOf?: string};
  Settings: undefined;
  About: undefined;
  Backup: undefined;

  // These show the open event.
  Hub: NavigatorScreenParams<HubRoutes> | undefined;
  ItemEditor: {itemId?: string; duplicateOf?: string; asSet?: boolean};
  AddFromPhotos: {uris: string[]};
  MenuSetup: undefined;
  ReservationEditor: {reservationId?: string};
  HandOver: {reservationId: string};
  SetAside: {itemId?: string};
  SaleDetail: {saleId: string};
  CashBox: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
