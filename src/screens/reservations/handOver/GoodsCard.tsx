import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemLine} from '../../../components/items/ItemLine';
import {Text} from '../../../components/Text';
import {useSafeWindow} from '../../../components/useSafeWindow';
import {useBooth} from '../../../context/BoothContext';
import {found} from '../../../domain/errors';
import {isSet} from '../../../domain/stock';
import {formatLines, formatPrice} from '../../../i18n/format';
import {SHORT_WINDOW, TOUCH} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {Item, Line} from '../../../types/records';

const LARGE_PICTURE = 72;

interface Props {
  lines: readonly Line[];
  /** Only while they are still to be paid for, since today's price may not be the price paid. */
  priced?: boolean;
  /** Small and grey, for goods that are not to be handed over. */
  muted?: boolean;
}

/** What goes across the table, with the contents of each set spelled out. */
export function GoodsCard({
  lines,
  priced = false,
  muted = false,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const catalog = useBooth(booth => booth.catalog);
  const small = useSafeWindow().height < SHORT_WINDOW || muted;
  const detailOf = (item: Item): string | undefined =>
    [
      priced && formatPrice(t, item.price),
      isSet(item) &&
        t('reservations.counter.setHolds', {
          lines: formatLines(t, item.parts, catalog),
        }),
    ]
      .filter(Boolean)
      .join('\n') || undefined;
  return (
    <Card>
      <View role="list">
        {lines.map(({itemId, qty}, place) => {
          const item = found(catalog.get(itemId));
          return (
            <View
              key={itemId}
              role="listitem"
              accessible
              style={place > 0 && styles.ruled}>
              <ItemLine
                name={item.name}
                image={item.image}
                detail={detailOf(item)}
                pictureSize={small ? TOUCH : LARGE_PICTURE}>
                <Text
                  bold
                  size={muted ? 'title' : 'display'}
                  tone={muted ? 'secondary' : 'text'}>
                  ×{qty}
                </Text>
              </ItemLine>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  ruled: {
    marginTop: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
