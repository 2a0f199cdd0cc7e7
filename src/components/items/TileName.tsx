import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/palette';
import {splitLine} from '../../utils/names';
import {Text} from '../Text';
import {ItemName} from './ItemName';

interface Props {
  name: string;
  /** The width of a line. */
  ems: number;
  tone: Tone;
}

/** Up to two lines, of which the second keeps the name's ending. */
export const TileName = memo(function Name({
  name,
  ems,
  tone,
}: Props): ReactElement {
  const [line, rest] = splitLine(name, ems);
  return (
    <View>
      <Text size="small" tone={tone} numberOfLines={1}>
        {line}
      </Text>
      {rest !== '' && <ItemName name={rest} size="small" tone={tone} />}
    </View>
  );
});
