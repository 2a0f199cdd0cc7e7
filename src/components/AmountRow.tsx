import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import {READABLE_WIDTH, TEXT_SIZE} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {formatYen, formatYenDelta} from '../utils/numbers';
import {Figure} from './Figure';
import {Text} from './Text';
import {useSafeWindow} from './useSafeWindow';

const FIGURE_SHARE = 0.55;

interface Props {
  label: string;
  amount: number;
  /** Shows a plus sign too, for a term of a sum. */
  signed?: boolean;
  fontSize?: number;
  tone?: Tone;
  testID?: string;
}

/** A label and its amount, across a card. */
export function AmountRow({
  label,
  amount,
  signed = false,
  fontSize = TEXT_SIZE.figure,
  tone,
  testID,
}: Props): ReactElement {
  const {width} = useSafeWindow();
  const text = signed ? formatYenDelta(amount) : formatYen(amount);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${text}`}
      style={layout.row}>
      <Text bold={tone !== undefined} tone={tone} style={layout.fill}>
        {label}
      </Text>
      <Figure
        testID={testID}
        tone={tone}
        text={text}
        fontSize={fontSize}
        maxWidth={Math.min(width, READABLE_WIDTH) * FIGURE_SHARE}
      />
    </View>
  );
}
