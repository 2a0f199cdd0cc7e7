import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export interface SafeWindow {
  width: number;
  height: number;
  fontScale: number;
}

/** The window less notches and system bars. Laying out from it saves a measuring pass. */
export function useSafeWindow(): SafeWindow {
  const {width, height, fontScale} = useWindowDimensions();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return {
    width: width - left - right,
    height: height - top - bottom,
    fontScale,
  };
}
