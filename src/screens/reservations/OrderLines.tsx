import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemLine} from '../../components/items/ItemLine';
import {Stepper} from '../../components/items/Stepper';
import {found} from '../../domain/errors';
import {roomFor} from '../../domain/stock';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import type {Catalog, PricedLine} from '../../types/records';
import type {OnStep} from './useStepFeedback';

interface Props {
  lines: readonly PricedLine[];
  stock: Catalog;
  onStep: OnStep;
}

/** An order's lines with steppers, each saying how many more can be had. */
export function OrderLines({lines, stock, onStep}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      {lines.map(({itemId, qty, unitPrice}) => {
        const item = found(stock.get(itemId));
        const count = roomFor(item, lines, stock) - qty;
        const room =
          count > 0
            ? t('reservations.editor.moreAvailable', {count})
            : t('reservations.editor.noMore');
        return (
          <ItemLine
            key={itemId}
            name={item.name}
            image={item.image}
            detail={formatPrice(t, unitPrice) + t('common.dot') + room}>
            <Stepper
              name={item.name}
              qty={qty}
              onStep={delta => onStep({itemId, delta})}
            />
          </ItemLine>
        );
      })}
    </View>
  );
}
