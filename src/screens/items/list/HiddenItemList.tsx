import {memo, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useSafeWindow} from '../../../components/useSafeWindow';
import {useBooth} from '../../../context/BoothContext';
import {useAction} from '../../../context/useAction';
import {layout} from '../../../theme/layout';
import {
  keyOfRow,
  windowedList,
  type ItemListProps,
  type RowHandlers,
} from './itemList';
import {ItemRow} from './ItemRow';
import {useItemRemoval} from '../useItemRemoval';

const HiddenRow = memo(function Row(
  row: RowHandlers & {itemId: string},
): ReactElement | null {
  const {t} = useTranslation();
  const item = useBooth(booth => booth.catalog.get(row.itemId));
  const setHidden = useAction(useItemRemoval().setHidden);
  return item ? (
    <ItemRow {...row}>
      <Touchable
        once
        aria-label={`${t('items.actions.show')}: ${item.name}`}
        onPress={() => setHidden(item, false)}
        style={[layout.center, styles.show]}>
        <Icon name="eye-outline" />
        <Text bold size="tiny" tone="primary" style={layout.centerText}>
          {t('items.actions.show')}
        </Text>
      </Touchable>
    </ItemRow>
  ) : null;
});

export function HiddenItemList({
  itemIds,
  header,
  onOpen,
  onMenu,
}: ItemListProps): ReactElement {
  const renderRow = useCallback<ListRenderItem<string>>(
    ({item}) => <HiddenRow itemId={item} onOpen={onOpen} onMenu={onMenu} />,
    [onMenu, onOpen],
  );
  return (
    <FlatList
      {...windowedList(useSafeWindow())}
      data={itemIds}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({show: {width: 64, paddingHorizontal: 6}});
