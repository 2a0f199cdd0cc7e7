import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GROUND_OF, type Accent} from '../theme/palette';
import {usePalette} from '../theme/themedStyles';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  accent?: Accent;
  icon?: IconName;
}

export function Pill({label, accent = 'primary', icon}: Props): ReactElement {
  const backgroundColor = usePalette()[GROUND_OF[accent]];
  return (
    <View style={[styles.pill, {backgroundColor}]}>
      {icon && <Icon name={icon} size={14} tone={accent} />}
      <Text bold size="small" tone={accent} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: 99,
  },
});
