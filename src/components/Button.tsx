import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  TOUCH,
  TOUCH_LARGE,
} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {themedStyles, usePalette} from '../theme/themedStyles';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const TONES = {
  solid: 'onPrimary',
  soft: 'primary',
  plain: 'primary',
  danger: 'danger',
} as const satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress'
> {
  title: string;
  onPress(): void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** For a screen's main action, and anything on the way to a sale. */
  large?: boolean;
  busy?: boolean;
  maxFontScale?: number;
}

export function Button({
  title,
  onPress,
  kind = 'solid',
  icon,
  large = false,
  busy = false,
  maxFontScale = MAX_FONT_SCALE,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        large && styles.large,
        disabled && styles.disabled,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={22} tone={tone} />
      )}
      <Text
        bold
        size={large ? 'large' : 'body'}
        tone={tone}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 2,
    borderRadius: RADIUS,
  },
  large: {minHeight: TOUCH_LARGE},
  solid: {backgroundColor: colors.primary},
  soft: {backgroundColor: colors.primarySoft},
  plain: {},
  danger: {backgroundColor: colors.dangerSoft},
  disabled: {opacity: 0.4},
  title: {flexShrink: 1, textAlign: 'center'},
}));
