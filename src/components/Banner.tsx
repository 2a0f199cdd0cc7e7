import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {GUTTER, RADIUS} from '../theme/metrics';
import {GROUND_OF, type Accent} from '../theme/palette';
import {usePalette} from '../theme/themedStyles';
import type {IconName} from '../types/icons';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  message: string;
  accent?: Accent;
  icon?: IconName;
  action?: {title: string; onPress(): void};
}

/** A message that stays on the screen, with the way to act on it. */
export function Banner({
  message,
  accent = 'warning',
  icon = 'alert-outline',
  action,
}: Props): ReactElement {
  const backgroundColor = usePalette()[GROUND_OF[accent]];
  return (
    <View style={[styles.banner, {backgroundColor}]}>
      <View role="alert" accessible style={layout.row}>
        <Icon name={icon} size={20} tone={accent} />
        <Text bold tone={accent} style={layout.fill}>
          {message}
        </Text>
      </View>
      {action && <Button kind="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
  action: {alignSelf: 'flex-end', marginBottom: -8},
});
