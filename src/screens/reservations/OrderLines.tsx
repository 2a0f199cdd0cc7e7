import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemLine} from '../../components/items/ItemLine';
import {Stepper} from '../../components/items/Stepper';
import {Text} from '../../components/Text';
import {useSafeWindow} from '../../components/useSafeWindow';
import {found} from '../../domain/errors';
import type {Step} from '../../domain/orderSteps';
import {roomFor} from '../../domain/stock';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import type {Catalog, PricedLine} from '../../types/records';

/** In a narrower window the stepper goes under the name. */
const ROOM_FOR_ONE_ROW = 360;

export interface OrderProps {
  lines: readonly PricedLine[];
  /** What the order may draw on. */
  stock: Catalog;
  onStep(step: Step): void;
}

/** An order's lines with steppers, each saying how many more can be had. */
export function OrderLines({lines, stock, onStep}: OrderProps): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useSafeWindow();
  return (
    <>
      {lines.map(({itemId, qty, unitPrice}) => {
        const item = found(stock.get(itemId));
        const {name, image} = item;
        const price = formatPrice(t, unitPrice);
        const count = roomFor(item, lines, stock) - qty;
        const room =
          count > 0
            ? t('reservations.editor.moreAvailable', {count})
            : t('reservations.editor.noMore');
        const stepper = (
          <Stepper
            name={name}
            qty={qty}
            onStep={delta => onStep({itemId, delta})}
          />
        );
        return width / fontScale >= ROOM_FOR_ONE_ROW ? (
          <ItemLine
            key={itemId}
            name={name}
            image={image}
            detail={`${price}\n${room}`}>
            {stepper}
          </ItemLine>
        ) : (
          <View key={itemId}>
            <ItemLine name={name} image={image} detail={price} />
            <View style={layout.row}>
              <Text size="small" tone="secondary" style={layout.fill}>
                {room}
              </Text>
              {stepper}
            </View>
          </View>
        );
      })}
    </>
  );
}
