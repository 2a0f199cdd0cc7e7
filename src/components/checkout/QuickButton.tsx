import {memo, type ReactElement} from 'react';
import {layout} from '../../theme/layout';
import {RADIUS, TEXT_SIZE} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {Figure} from '../Figure';
import {Touchable} from '../Touchable';

interface Props {
  id: string;
  amount: number;
  label: string;
  width: number;
  height: number;
  chosen: boolean;
  disabled: boolean;
  onChoose(amount: number): void;
}

export const QuickButton = memo(function Quick({
  id,
  amount,
  label,
  width,
  height,
  chosen,
  disabled,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID={`quick-${id}`}
      disabled={disabled}
      onPress={() => onChoose(amount)}
      style={[
        layout.center,
        styles.button,
        {width, height},
        chosen && styles.chosen,
        disabled && styles.disabled,
      ]}>
      <Figure
        text={label}
        fontSize={TEXT_SIZE.large}
        maxWidth={width - 6}
        tone={chosen ? 'onPrimary' : 'primary'}
      />
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  button: {borderRadius: RADIUS, backgroundColor: colors.primarySoft},
  chosen: {backgroundColor: colors.primary},
  disabled: {opacity: 0.35},
}));
