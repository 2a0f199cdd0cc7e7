import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';

/** A caption over a control that names itself to screen readers. */
export function Labelled({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden size="small" tone="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 3}});
