import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../theme/layout';
import {TOUCH} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.center, styles.button, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {width: TOUCH, height: TOUCH}});
