import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/themedStyles';
import type {IconName} from '../types/icons';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function IconGlyph({
  name,
  size = 24,
  tone = 'primary',
}: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
    />
  );
});
