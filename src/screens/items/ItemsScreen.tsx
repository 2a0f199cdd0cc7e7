import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Fab} from '../../components/Fab';
import {StockSheet} from '../../components/stock/StockSheet';
import {useBooth} from '../../context/BoothContext';
import {layout} from '../../theme/layout';
import {AddFromPhotosButton} from './list/AddFromPhotosButton';
import {HiddenItemList} from './list/HiddenItemList';
import {ItemsHeader} from './list/ItemsHeader';
import {SortableItemList} from './list/SortableItemList';
import {useItemMenu} from './list/useItemMenu';

function useItemIds(hidden: boolean): string[] {
  return useBooth(
    useShallow(({items}) =>
      items.filter(item => item.hidden === hidden).map(item => item.id),
    ),
  );
}

export function ItemsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const onSaleIds = useItemIds(false);
  const hiddenIds = useItemIds(true);
  const [wantsHidden, setWantsHidden] = useState(false);
  const [adjustingId, setAdjustingId] = useState<string | null>(null);
  const onMenu = useItemMenu(setAdjustingId);
  const onOpen = useCallback(
    (itemId: string) => navigation.navigate('ItemEditor', {itemId}),
    [navigation],
  );
  const add = (): void => {
    setWantsHidden(false);
    navigation.navigate('ItemEditor', {});
  };

  if (wantsHidden && hiddenIds.length === 0) {
    setWantsHidden(false);
  }
  if (onSaleIds.length + hiddenIds.length === 0) {
    return (
      <EmptyState
        icon="book-open-variant"
        title={t('items.list.empty')}
        hint={t('items.list.emptyHint')}>
        <Button
          once
          large
          icon="plus"
          title={t('items.list.addFirst')}
          onPress={add}
        />
        <AddFromPhotosButton large icon="image-multiple-outline" />
      </EmptyState>
    );
  }
  const listsHidden = wantsHidden || onSaleIds.length === 0;
  const List = listsHidden ? HiddenItemList : SortableItemList;
  return (
    <View style={layout.fill}>
      <List
        itemIds={listsHidden ? hiddenIds : onSaleIds}
        header={
          <ItemsHeader listsHidden={listsHidden} onSwitch={setWantsHidden} />
        }
        onOpen={onOpen}
        onMenu={onMenu}
      />
      <Fab once title={t('common.add')} onPress={add} />
      {adjustingId !== null && (
        <StockSheet itemId={adjustingId} onClose={() => setAdjustingId(null)} />
      )}
    </View>
  );
}
