import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToast, useToastState} from '../../context/ToastContext';
import {layout} from '../../theme/layout';
import {GUTTER, RADIUS, SHADOW, TOUCH, TOUCH_LARGE} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** Toasts lie over the header, clear of the tiles and the pay buttons. Only Undo takes a touch. */
export function Toasts(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const {notice, offer} = useToastState();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.area, {top, left, right}]}>
      {offer && (
        <View style={[layout.row, styles.toast]}>
          <View style={[layout.row, styles.words]}>
            <Icon name="check-circle" tone="onToast" />
            <Text tone="onToast" numberOfLines={2} style={layout.shrink}>
              {offer.message}
            </Text>
            <Text bold size="figure" tone="onToast">
              {offer.figure}
            </Text>
          </View>
          <Touchable
            once
            testID="undo"
            onPress={toast.acceptUndo}
            style={styles.undo}>
            <Icon name="undo" size={20} tone="onToast" />
            <Text bold tone="onToast">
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
            <Text bold tone="onToast" numberOfLines={4} style={layout.fill}>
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
