import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemLine} from '../../../components/items/ItemLine';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {totalOf} from '../../../domain/lines';
import {dayOf, timeOf} from '../../../domain/time';
import {formatDay, formatPrice} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import type {Sale} from '../../../types/records';
import {formatYen} from '../../../utils/numbers';

/** When a sale was made, and its lines under the names and prices of that moment. */
export function SaleLinesCard({
  sale: {at, status, lines},
}: {
  sale: Sale;
}): ReactElement {
  const {t} = useTranslation();
  const catalog = useBooth(booth => booth.catalog);
  return (
    <Card>
      <View style={layout.spread}>
        <Text bold size="large" role="heading">
          {formatDay(t, dayOf(at), 'full')} {timeOf(at)}
        </Text>
        <Pill
          accent={status === 'voided' ? 'danger' : 'success'}
          label={t(`sales.detail.${status}`)}
        />
      </View>
      <View role="list" style={layout.stack}>
        {lines.map(line => (
          <View key={line.itemId} accessible role="listitem">
            <ItemLine
              name={line.itemName}
              image={catalog.get(line.itemId)?.image ?? null}
              detail={`${formatPrice(t, line.unitPrice)} ×${line.qty}`}>
              <Text bold size="large">
                {formatYen(totalOf([line]))}
              </Text>
            </ItemLine>
          </View>
        ))}
      </View>
    </Card>
  );
}
