import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  FONT,
  lineHeightOf,
  MAX_FONT_SCALE,
  TEXT_SIZE,
  type TextSize,
} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {themedStyles} from '../theme/themedStyles';
import {mapValues} from '../utils/collections';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  tone?: Tone;
  bold?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  bold = false,
  style,
  ...props
}: TextProps): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        bold ? weights.bold : weights.regular,
        sizes[size],
        tones[tone],
        style,
      ]}
    />
  );
}

const weights = StyleSheet.create(
  mapValues(FONT, (fontFamily): TextStyle => ({
    fontFamily,
    includeFontPadding: false,
  })),
);
const sizes = StyleSheet.create(
  mapValues(TEXT_SIZE, (fontSize): TextStyle => ({
    fontSize,
    lineHeight: lineHeightOf(fontSize),
  })),
);
const useTones = themedStyles(colors =>
  mapValues(colors, (color): TextStyle => ({color})),
);
