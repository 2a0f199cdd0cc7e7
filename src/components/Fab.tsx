import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SHADOW, TOUCH_LARGE} from '../theme/metrics';
import {Button, type ButtonProps} from './Button';

/** The floating add button. Give the list under it `layout.aboveFab`. */
export function Fab(props: ButtonProps): ReactElement {
  return <Button large icon="plus" {...props} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    paddingHorizontal: 20,
    borderRadius: TOUCH_LARGE / 2,
    boxShadow: SHADOW.floating,
  },
});
