import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {layout} from '../../theme/layout';

interface Props {
  label: string;
  amount: string;
  /** For the line that the others add up to. */
  strong?: boolean;
}

/** The label wraps, so the amount is never cut off. */
export function AmountRow({
  label,
  amount,
  strong = false,
}: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      style={layout.row}>
      <Text bold={strong} style={layout.fill}>
        {label}
      </Text>
      <Text bold size={strong ? 'figure' : 'large'}>
        {amount}
      </Text>
    </View>
  );
}
