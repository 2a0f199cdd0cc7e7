import {Overlay} from '@rneui/themed';
import type {
  Component,
  ComponentProps,
  PropsWithChildren,
  ReactElement,
  ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../theme/layout';
import {GAP, GUTTER, TOUCH_LARGE} from '../../theme/metrics';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {useKeyboard} from '../useKeyboard';
import {Layer} from './Layer';

/** On Android, Elements avoids the keyboard from the first height it saw, so it starts afresh after a turn. */
function SheetLayer({
  children,
  ...layer
}: ComponentProps<typeof Layer>): ReactElement {
  const {width, height} = useWindowDimensions();
  return (
    <Layer {...layer}>
      <View key={String(width > height)} style={layout.fill}>
        {children}
      </View>
    </Layer>
  );
}

// Elements types this slot as a class, but renders any component.
const LAYER = SheetLayer as unknown as typeof Component;
const BACKDROP = {accessible: false, tabIndex: -1} as const;

interface Props {
  title: string;
  onClose(): void;
  /** False when the footer has its own way out. */
  closeButton?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
}

/** A dialog card over the screen. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  closeButton = true,
  footer,
  scroll = true,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const {t} = useTranslation();
  const keyboard = useKeyboard();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay
      isVisible
      aria-label={title}
      ModalComponent={LAYER}
      overlayStyle={[layout.shrink, {marginTop: top, marginBottom: bottom}]}
      pressableProps={BACKDROP}
      // A number pad on iOS has no key to put it away.
      onBackdropPress={() =>
        keyboard.height > 0 ? Keyboard.dismiss() : onClose()
      }>
      <View
        style={[layout.row, styles.heading, keyboard.crowded && styles.gone]}>
        <Text
          bold
          size="large"
          role="heading"
          numberOfLines={3}
          style={styles.title}>
          {title}
        </Text>
        {closeButton && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: TOUCH_LARGE, paddingLeft: 16, paddingRight: 4},
  gone: {display: 'none'},
  title: {flex: 1, paddingVertical: GUTTER, paddingRight: GUTTER},
  content: {gap: GUTTER, paddingHorizontal: 16, paddingBottom: 16},
  footer: {gap: GAP, padding: 16, paddingTop: 4},
});
