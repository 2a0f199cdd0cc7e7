import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KEYS, type Key} from '../../domain/tender';
import {layout} from '../../theme/layout';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {chunk} from '../../utils/collections';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {KeySpacing} from './checkoutLayout';

const ROWS = chunk(KEYS, 3);

interface Props extends KeySpacing {
  onKey(key: Key): void;
}

export const Keypad = memo(function Keys({
  keyHeight,
  gap,
  onKey,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      {ROWS.map(row => (
        <View key={row[0]} style={[styles.row, {height: keyHeight, gap}]}>
          {row.map(key => (
            <Touchable
              key={key}
              testID={`key-${key}`}
              aria-label={key === 'back' ? t('register.backspace') : key}
              onPress={() => onKey(key)}
              style={[layout.center, styles.key]}>
              {key === 'back' ? (
                <Icon name="backspace-outline" tone="text" />
              ) : (
                <Text bold size="figure">
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row'},
  key: {
    flex: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
}));
