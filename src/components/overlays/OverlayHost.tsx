import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useLayers} from '../../context/LayerContext';
import {layout} from '../../theme/layout';
import {QuestionDialog} from './QuestionDialog';
import {Toasts} from './Toasts';

/** Only the top layer is open to screen readers. */
function Layered({children}: PropsWithChildren): ReactElement {
  const layers = useStore(useLayers().state);
  return (
    <>
      <View
        aria-hidden={layers.size > 0}
        collapsable={false}
        style={layout.fill}>
        {children}
      </View>
      {[...layers].map(([id, element], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </>
  );
}

/** The screens, then the layers over them, then the toasts. */
export function OverlayHost({children}: PropsWithChildren): ReactElement {
  return (
    <>
      <Layered>{children}</Layered>
      <QuestionDialog />
      <Toasts />
    </>
  );
}
