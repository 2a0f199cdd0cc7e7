import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../theme/layout';
import {PALETTES} from '../../theme/palette';
import {themedStyles} from '../../theme/themedStyles';
import {Text} from '../Text';

/** Dims its parent and stamps it. The stamp is ink on white paper in both schemes. */
export function StockStamp({
  level,
}: {
  level: 'soldOut' | 'reservedOnly';
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const ink =
    level === 'soldOut' ? PALETTES.light.danger : PALETTES.light.warning;
  return (
    <View style={[StyleSheet.absoluteFill, layout.center, styles.veil]}>
      <View style={[styles.stamp, {borderColor: ink}]}>
        <Text
          bold
          size={level === 'soldOut' ? 'large' : 'tiny'}
          allowFontScaling={false}
          style={[layout.centerText, {color: ink}]}>
          {t(`common.${level}`)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  veil: {backgroundColor: `${colors.background}b3`, pointerEvents: 'none'},
  stamp: {
    maxWidth: '96%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 3,
    borderRadius: 7,
    backgroundColor: PALETTES.light.card,
    transform: [{rotate: '-10deg'}],
  },
}));
