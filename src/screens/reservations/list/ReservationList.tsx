import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  type ListRenderItem,
} from 'react-native';
import {useToday} from '../../../context/useToday';
import {layout} from '../../../theme/layout';
import type {Reservation} from '../../../types/records';
import {useReservationMenu} from '../useReservationMenu';
import {ReservationRow} from './ReservationRow';

/** A row, with its share of the header, the controls and the tabs. */
const WINDOW_HEIGHT_PER_ROW = 170;

interface Props {
  reservations: readonly Reservation[];
  /** The list returns to its top whenever this changes. */
  view: string;
  empty: ReactElement;
}

/** By place, so that a keystroke refills the rows on screen instead of building new ones. */
function keyOf(_: Reservation, place: number): string {
  return String(place);
}

export function ReservationList({
  reservations,
  view,
  empty,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const today = useToday();
  const showMenu = useReservationMenu();
  const list = useRef<FlatList<Reservation>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [view]);

  const open = useCallback(
    ({id}: Reservation) => {
      Keyboard.dismiss();
      navigation.navigate('HandOver', {reservationId: id});
    },
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<Reservation>>(
    ({item}) => (
      <ReservationRow
        reservation={item}
        today={today}
        onOpen={open}
        onMore={showMenu}
      />
    ),
    [open, showMenu, today],
  );
  return (
    <FlatList
      ref={list}
      data={reservations}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListEmptyComponent={empty}
      initialNumToRender={Math.ceil(height / WINDOW_HEIGHT_PER_ROW)}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[layout.page, layout.aboveFab, styles.content]}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, paddingTop: 0}});
