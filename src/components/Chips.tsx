import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {layout} from '../theme/layout';
import {TOUCH} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import type {ChoiceProps} from './Segmented';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
}

/** One choice out of any number. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[layout.row, wrap && styles.wrap]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[layout.center, styles.chip, chosen && styles.chosen]}>
            <Text bold={chosen} tone={chosen ? 'primary' : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return wrap ? (
    group
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}>
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {flexGrow: 0, flexShrink: 0},
  wrap: {flexWrap: 'wrap'},
  chip: {
    minWidth: 60,
    minHeight: TOUCH,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: TOUCH / 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primarySoft},
}));
