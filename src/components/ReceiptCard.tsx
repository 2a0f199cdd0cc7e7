import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CARD_PADDING, GAP, RADIUS, TEXT_SIZE} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import {AmountRow} from './AmountRow';

interface Props {
  total: number;
  received: number;
  /** True while the change is still being counted out. */
  changeDue?: boolean;
}

const LARGE_CHANGE = 64;

/** The money of a payment that has been taken. */
export function ReceiptCard({
  total,
  received,
  changeDue = false,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <AmountRow
        testID="receipt-total"
        label={t('common.total')}
        amount={total}
        fontSize={changeDue ? TEXT_SIZE.title : TEXT_SIZE.display}
      />
      <AmountRow
        testID="receipt-received"
        label={t('common.received')}
        amount={received}
        fontSize={TEXT_SIZE.title}
      />
      <View style={changeDue && styles.change}>
        <AmountRow
          testID="receipt-change"
          label={t('common.change')}
          amount={received - total}
          tone={changeDue ? 'success' : undefined}
          fontSize={changeDue ? LARGE_CHANGE : TEXT_SIZE.title}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  change: {
    margin: -CARD_PADDING,
    marginTop: 0,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    backgroundColor: colors.successSoft,
  },
}));
