import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme/themedStyles';
import {ListRow, type ListRowProps} from '../ListRow';

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, since a bare switch is smaller than a thumb. */
export function SwitchRow({value, onChange, ...row}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </ListRow>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: 52,
    padding: 4,
    borderRadius: 16,
    backgroundColor: colors.border,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.secondary,
  },
  thumbOn: {backgroundColor: colors.onPrimary},
}));
