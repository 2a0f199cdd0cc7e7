import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../theme/layout';
import {GAP} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import {Header, type HeaderProps} from './Header';
import {useKeyboard} from './useKeyboard';

interface Props extends HeaderProps {
  /** At the right of the header. */
  actions?: ReactNode;
  /** The main action. It stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself or fills the screen. */
  scroll?: boolean;
}

/** The frame of every screen outside the hub's tabs. */
export function Screen({
  actions,
  footer,
  scroll = true,
  children,
  ...header
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const {top, left, right, bottom} = useSafeAreaInsets();
  const keyboard = useKeyboard();
  return (
    <View style={[styles.screen, keyboard.crowded && {paddingTop: top}]}>
      {!keyboard.crowded && <Header {...header}>{actions}</Header>}
      <View
        testID="screen-body"
        style={[
          layout.fill,
          {
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: Math.max(bottom, keyboard.height),
          },
        ]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.page, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[layout.page, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, gap: 10},
  footer: {gap: GAP, paddingTop: GAP},
}));
