import type {PropsWithChildren, ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {layout} from '../theme/layout';
import {GAP, SHORT_WINDOW} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Text} from './Text';
import {useKeyboard} from './useKeyboard';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
}

/** Its children are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const typing = useKeyboard().height > 0;
  const hasRoom = useWindowDimensions().height >= SHORT_WINDOW && !typing;
  return (
    <View style={[layout.center, styles.area, typing && styles.aboveKeyboard]}>
      {hasRoom && (
        <View style={[layout.center, styles.disc]}>
          <Icon name={icon} size={44} />
        </View>
      )}
      <Text bold size="title" role="heading" style={layout.centerText}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="secondary" style={styles.hint}>
          {hint}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  area: {flexGrow: 1, gap: GAP, padding: 16},
  aboveKeyboard: {flexGrow: 0},
  disc: {
    width: 88,
    height: 88,
    marginBottom: GAP,
    borderRadius: 44,
    backgroundColor: colors.primarySoft,
  },
  hint: {maxWidth: 380, textAlign: 'center'},
  actions: {width: '100%', maxWidth: 300, gap: GAP, marginTop: GAP},
}));
