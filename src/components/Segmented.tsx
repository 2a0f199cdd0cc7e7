import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, TOUCH} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** What each segment shows, where there is no room for both. */
  show?: 'both' | 'label' | 'icon';
}

/** One choice out of two to four, side by side. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  show = 'both',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'primary' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            {option.icon && show !== 'label' && (
              <Icon name={option.icon} size={18} tone={tone} />
            )}
            {show !== 'icon' && (
              <Text bold={chosen} tone={tone} style={styles.label}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: colors.card,
  },
  chosen: {backgroundColor: colors.primarySoft},
  label: {flexShrink: 1, fontSize: 14, lineHeight: 18, textAlign: 'center'},
}));
