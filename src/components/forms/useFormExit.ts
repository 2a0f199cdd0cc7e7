import {useNavigation} from '@react-navigation/native';
import {useLeaveGuard} from './useLeaveGuard';

/** Guards a changed form, and gives the way out once it is saved. */
export function useFormExit(changed: boolean): () => void {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(changed);
  return () => {
    allowLeaving();
    // A slow save may end after the form was left, and must not close the screen under it.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
