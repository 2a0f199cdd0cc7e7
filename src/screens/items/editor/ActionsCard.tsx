import {StackActions, useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {useAction} from '../../../context/useAction';
import {layout} from '../../../theme/layout';
import type {Item} from '../../../types/records';
import {itemActions, type ItemAction} from '../itemActions';
import {useItemRemoval} from '../useItemRemoval';

interface Props {
  item: Item;
  onDeleted(): void;
}

export function ActionsCard({item, onDeleted}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setHidden, remove} = useItemRemoval();
  const run = useAction(async (action: ItemAction) => {
    if (action === 'duplicate') {
      navigation.dispatch(
        StackActions.replace('ItemEditor', {duplicateOf: item.id}),
      );
    } else if (action === 'toggleHidden') {
      await setHidden(item, !item.hidden);
    } else if (await remove(item)) {
      onDeleted();
    }
  });
  return (
    <Card containerStyle={layout.rowCard}>
      <View>
        {itemActions(t, item).map(({value, ...row}) => (
          <ListRow key={value} once {...row} onPress={() => run(value)} />
        ))}
      </View>
    </Card>
  );
}
