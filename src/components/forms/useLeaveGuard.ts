import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from './useConfirmDiscard';

/** Asks before a changed form is left. Call the result after saving, to leave with no question. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);
  usePreventRemove(changed, async ({data}) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    saved.current = true;
  };
}
