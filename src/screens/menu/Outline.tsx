import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {Size} from '../../domain/hotspots';
import {PALETTES} from '../../theme/palette';

/** The artwork does not follow dark mode, so neither does what is drawn on it. */
export const INK = PALETTES.light.primary;
export const PAPER = PALETTES.light.card;

const LOOKS = {
  faint: {stroke: 1, opacity: 0.45, tint: 0},
  plain: {stroke: 2, opacity: 1, tint: 0.1},
  bold: {stroke: 3, opacity: 1, tint: 0},
} as const;

/** Ink edged with white, so that it shows on any artwork. */
export const Outline = memo(function RectOutline({
  width,
  height,
  look,
}: Size & {look: keyof typeof LOOKS}): ReactElement {
  const {stroke, opacity, tint} = LOOKS[look];
  const edged = stroke + 2;
  const shape = {
    x: edged / 2,
    y: edged / 2,
    width: Math.max(0, width - edged),
    height: Math.max(0, height - edged),
    rx: 7,
    strokeOpacity: opacity,
  };
  return (
    <View aria-hidden style={styles.outline}>
      <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
        <Rect
          {...shape}
          fill={INK}
          fillOpacity={tint}
          stroke={PAPER}
          strokeWidth={edged}
        />
        <Rect {...shape} fill="none" stroke={INK} strokeWidth={stroke} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  outline: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
