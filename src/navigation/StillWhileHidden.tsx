import {useIsFocused} from '@react-navigation/native';
import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {createStore} from 'zustand';
import {BoothContext, useBoothStore} from '../context/BoothContext';

/** Holds a tab's view of the booth still while the tab is out of sight, so that a sale does not redraw it. */
export function StillWhileHidden({children}: PropsWithChildren): ReactElement {
  const live = useBoothStore();
  const view = useMemo(() => createStore(live.getState), [live]);
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) {
      return undefined;
    }
    view.setState(live.getState(), true);
    return live.subscribe(state => view.setState(state, true));
  }, [focused, live, view]);
  return <BoothContext value={view}>{children}</BoothContext>;
}
