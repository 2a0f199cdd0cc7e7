import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToast, useToastState} from '../../context/ToastContext';
import {layout} from '../../theme/layout';
import {
  GUTTER,
  RADIUS,
  SHADOW,
  TEXT_SIZE,
  TOUCH,
  TOUCH_LARGE,
} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {Figure} from '../Figure';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** What the icon, a short message and Undo take of the window. */
const BESIDE_FIGURE = 232;

/** Toasts lie over the header, clear of the tiles and the pay buttons. Only Undo takes a touch. */
export function Toasts(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const {notice, offer} = useToastState();
  const {width} = useWindowDimensions();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.area, {top, left, right}]}>
      {offer && (
        <View style={[layout.row, styles.toast]}>
          <View style={[layout.row, styles.words]}>
            <Icon name="check-circle" tone="onToast" />
            <Text
              tone="onToast"
              numberOfLines={2}
              allowFontScaling={offer.figure === undefined}
              style={layout.shrink}>
              {offer.message}
            </Text>
            {offer.figure !== undefined && (
              <Figure
                tone="onToast"
                text={offer.figure}
                fontSize={TEXT_SIZE.figure}
                maxWidth={width - BESIDE_FIGURE}
              />
            )}
          </View>
          <Touchable
            once
            testID="undo"
            onPress={toast.acceptUndo}
            style={styles.undo}>
            <Icon name="undo" size={20} tone="onToast" />
            <Text
              bold
              tone="onToast"
              allowFontScaling={offer.figure === undefined}>
              {t('common.undo')}
            </Text>
          </Touchable>
        </View>
      )}
      {notice && (
        <View style={[layout.row, styles.toast]}>
          <View style={[layout.row, styles.words]}>
            <Icon
              name={notice.kind === 'success' ? 'check-circle' : 'alert'}
              tone="onToast"
            />
            <Text bold tone="onToast" numberOfLines={4} style={styles.notice}>
              {notice.message}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    gap: 4,
    paddingTop: 2,
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    minHeight: TOUCH_LARGE,
    padding: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.toast,
    boxShadow: SHADOW.floating,
    pointerEvents: 'box-none',
  },
  words: {flex: 1, paddingLeft: 8, pointerEvents: 'none'},
  notice: {flex: 1, minWidth: 0},
  undo: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    borderRadius: 9,
    backgroundColor: colors.toastButton,
  },
}));
