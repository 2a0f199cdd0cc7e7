import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

interface Props {
  name: string;
  qty: number;
  onStep(delta: 1 | -1): void;
}

export function Stepper({name, qty, onStep}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.oneFewer', {name})}
        onPress={() => onStep(-1)}
        style={styles.button}
      />
      <Text bold size="title" style={styles.qty}>
        {qty}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.oneMore', {name})}
        onPress={() => onStep(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  button: {borderRadius: RADIUS, backgroundColor: colors.primarySoft},
  qty: {minWidth: 38, textAlign: 'center'},
}));
