import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {StockLedger} from '../../../components/stock/StockLedger';
import {StockSheet} from '../../../components/stock/StockSheet';
import {Text} from '../../../components/Text';
import {layout} from '../../../theme/layout';
import type {Item} from '../../../types/records';

export function StockCard({item}: {item: Item}): ReactElement {
  const {t} = useTranslation();
  const [adjusting, setAdjusting] = useState(false);
  return (
    <Card>
      <View style={layout.row}>
        <Text bold role="heading" style={layout.fill}>
          {t('items.stock.title')}
        </Text>
        <Button
          once
          kind="soft"
          icon="plus-minus-variant"
          title={t('common.adjustStock')}
          onPress={() => setAdjusting(true)}
        />
      </View>
      <StockLedger item={item} />
      {adjusting && (
        <StockSheet itemId={item.id} onClose={() => setAdjusting(false)} />
      )}
    </Card>
  );
}
