import {useNavigation} from '@react-navigation/native';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {
  TextField,
  type TextFieldHandle,
} from '../../../components/forms/TextField';
import {IconButton} from '../../../components/IconButton';
import {Segmented} from '../../../components/Segmented';
import {useSafeWindow} from '../../../components/useSafeWindow';
import {
  RESERVATION_FILTERS,
  type ReservationFilter,
} from '../../../domain/reservationList';
import {layout} from '../../../theme/layout';
import {GAP, READABLE_WIDTH, SHORT_WINDOW} from '../../../theme/metrics';
import {formatCount} from '../../../utils/numbers';

interface Props {
  searchField: Ref<TextFieldHandle>;
  onSearch(query: string): void;
  /** Left out while there is nothing to clear. */
  onClearSearch?(): void;
  filter: ReservationFilter;
  counts: Record<ReservationFilter, number>;
  onFilter(filter: ReservationFilter): void;
}

export function ListControls({
  searchField,
  onSearch,
  onClearSearch,
  filter,
  counts,
  onFilter,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, height} = useSafeWindow();
  const oneRow = height < SHORT_WINDOW && width >= READABLE_WIDTH;
  const nameOf = (value: ReservationFilter): string =>
    t(value === 'all' ? 'common.all' : `reservations.status.${value}`);
  const filters = (
    <Segmented
      label={t('reservations.list.filter')}
      options={RESERVATION_FILTERS.map(value => ({
        value,
        label: `${nameOf(value)} ${formatCount(counts[value])}`,
      }))}
      value={filter}
      onChange={onFilter}
    />
  );
  return (
    <View style={[layout.page, styles.controls]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <TextField
            search
            ref={searchField}
            label={t('reservations.list.search')}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="search"
            onChangeText={onSearch}
            accessory={
              onClearSearch && (
                <IconButton
                  icon="close-circle"
                  tone="secondary"
                  label={t('reservations.list.clearSearch')}
                  onPress={onClearSearch}
                />
              )
            }
          />
        </View>
        {oneRow && <View style={styles.filters}>{filters}</View>}
        <Button
          once
          kind="soft"
          title={t('reservations.setAside.title')}
          onPress={() => navigation.navigate('SetAside', {})}
        />
      </View>
      {!oneRow && filters}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: GAP, paddingVertical: GAP},
  filters: {flex: 1.7},
});
