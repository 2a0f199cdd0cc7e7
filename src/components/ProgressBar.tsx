import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import {themedStyles} from '../theme/themedStyles';
import {Text} from './Text';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}>
      <Text tone="secondary">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.done, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  done: {flex: 1, backgroundColor: colors.primary},
}));
