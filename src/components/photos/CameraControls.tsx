import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../theme/layout';
import {GAP, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {Button} from '../Button';
import {Touchable} from '../Touchable';

const SHUTTER = 76;

interface Props {
  /** Stands beside the preview instead of under it. */
  sideways: boolean;
  ready: boolean;
  onCapture(): void;
  onRetake(): void;
  /** Null until a photo has been taken. */
  onUse: (() => void) | null;
}

export function CameraControls({
  sideways,
  ready,
  onCapture,
  onRetake,
  onUse,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        layout.center,
        sideways ? styles.beside : [layout.page, styles.under],
      ]}>
      {onUse ? (
        <>
          <Button
            once
            large
            kind="soft"
            title={t('items.camera.retake')}
            onPress={onRetake}
            style={sideways ? styles.stacked : styles.inRow}
          />
          <Button
            once
            large
            title={t('items.camera.use')}
            onPress={onUse}
            style={sideways ? styles.stacked : styles.inRow}
          />
        </>
      ) : (
        <Touchable
          once
          aria-label={t('items.camera.shutter')}
          disabled={!ready}
          onPress={() => onCapture()}
          style={[styles.ring, !ready && styles.waiting]}>
          <View style={styles.disc} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  under: {minHeight: SHUTTER + 2 * GUTTER, flexDirection: 'row', gap: GAP},
  beside: {width: 200, padding: GUTTER, gap: GAP},
  inRow: {flexGrow: 1, flexShrink: 1},
  stacked: {alignSelf: 'stretch'},
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: 4,
    borderWidth: 4,
    borderRadius: SHUTTER / 2,
    borderColor: colors.primary,
  },
  disc: {flex: 1, borderRadius: SHUTTER / 2, backgroundColor: colors.primary},
  waiting: {opacity: 0.4},
}));
