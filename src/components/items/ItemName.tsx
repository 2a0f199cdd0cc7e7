import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../theme/layout';
import {splitEnding} from '../../utils/names';
import {Text, type TextProps} from '../Text';

const ENDING_EMS = 3;

interface Props extends Pick<TextProps, 'size' | 'tone' | 'bold'> {
  name: string;
}

/**
 * One line that gives way in the middle, so that volumes of a series can be told apart.
 * Put it in a control or an accessible group, or a screen reader stops at each half.
 */
export const ItemName = memo(function Name({
  name,
  ...text
}: Props): ReactElement {
  // No-break spaces, or a space at the cut would collapse.
  const [start, ending] = splitEnding(name, ENDING_EMS).map(part =>
    part.replace(/[ \t\r\n]/g, '\u00a0'),
  );
  return (
    <View style={styles.line}>
      <Text {...text} numberOfLines={1} style={layout.shrink}>
        {start}
      </Text>
      <Text {...text} style={styles.ending}>
        {ending}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexShrink: 1, overflow: 'hidden'},
  ending: {flexShrink: 0},
});
