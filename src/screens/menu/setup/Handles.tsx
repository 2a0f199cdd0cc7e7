import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerOf, CORNERS, handleOf, type Size} from '../../../domain/hotspots';
import {SHADOW} from '../../../theme/metrics';
import type {Rect} from '../../../types/records';
import {frameOf} from '../frame';
import {INK, PAPER} from '../Outline';
import {fingerOn} from './useRectDrag';

const KNOB = 20;

/** A knob on each corner, inside the larger area that takes the finger. */
export function Handles({
  rect,
  picture,
}: {
  rect: Rect;
  picture: Size;
}): ReactElement[] {
  return CORNERS.map(corner => {
    const frame = frameOf(handleOf(rect, corner, fingerOn(picture)), picture);
    const {x, y} = cornerOf(rect, corner);
    const knob = {
      left: x * picture.width - frame.left - KNOB / 2,
      top: y * picture.height - frame.top - KNOB / 2,
    };
    return (
      <View key={corner} testID={`handle-${corner}`} style={frame}>
        <View style={[styles.knob, knob]} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderWidth: 3,
    borderRadius: KNOB / 2,
    borderColor: INK,
    backgroundColor: PAPER,
    boxShadow: SHADOW.floating,
  },
});
