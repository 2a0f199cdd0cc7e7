import {StackActions, useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chevron} from '../../../components/Chevron';
import {ItemLine} from '../../../components/items/ItemLine';
import {useListCard} from '../../../components/listCard';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import type {Claim, Pile} from '../../../domain/setAside';
import {formatLines} from '../../../i18n/format';
import {CARD_PADDING} from '../../../theme/metrics';
import {shortName} from '../../../utils/names';
import {formatCount} from '../../../utils/numbers';
import type {PileRow} from './pileRows';

function PileHeading({item, qty, paid, claims}: Pile): ReactElement {
  const {t} = useTranslation();
  const detail = [
    t('reservations.setAside.holders', {count: claims.length}),
    paid > 0 && t('reservations.setAside.paid', {count: paid}),
  ];
  return (
    <ItemLine
      name={item.name}
      image={item.image}
      detail={detail.filter(Boolean).join(t('common.dot'))}>
      <Text bold size="display">
        ×{formatCount(qty)}
      </Text>
    </ItemLine>
  );
}

function ClaimLink({reservation, qty, sets}: Claim): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lines = useBooth(booth => formatLines(t, sets, booth.catalog));
  const detail = [
    reservation.prepaid && t('reservations.prepaid'),
    lines && t('reservations.setAside.inSets', {lines}),
  ];
  return (
    <ListRow
      once
      label={shortName(reservation.customerLabel)}
      detail={detail.filter(Boolean).join(t('common.dot')) || undefined}
      onPress={() =>
        navigation.navigate('HandOver', {reservationId: reservation.id})
      }>
      <Text bold size="large">
        ×{formatCount(qty)}
      </Text>
      <Chevron />
    </ListRow>
  );
}

/** One slice of a pile's card. */
export const SetAsideRow = memo(function Row({
  row,
}: {
  row: PileRow;
}): ReactElement {
  const {t} = useTranslation();
  const {slice, top, bottom, ruled} = useListCard();
  const navigation = useNavigation();
  switch (row.kind) {
    case 'item':
      return (
        <View accessible role="heading" style={[slice, top, styles.heading]}>
          <PileHeading {...row.pile} />
        </View>
      );
    case 'claim':
      return (
        <View style={[slice, ruled, row.last && bottom]}>
          <ClaimLink {...row.claim} />
        </View>
      );
    case 'rest':
      return (
        <View style={[slice, ruled, bottom]}>
          <Button
            once
            kind="plain"
            title={t('reservations.setAside.showRest', {count: row.count})}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('SetAside', {itemId: row.pile.item.id}),
              )
            }
          />
        </View>
      );
  }
});

const styles = StyleSheet.create({
  heading: {marginTop: 10, paddingVertical: CARD_PADDING},
});
