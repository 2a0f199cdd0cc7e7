import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSetting} from './SettingsContext';

/** Off when either the app's setting or the system's reduce-motion setting says so. */
export function useAnimationOn(): boolean {
  const wanted = useSetting('animation');
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduceMotion,
    );
    return () => subscription.remove();
  }, []);
  return wanted && !reduceMotion;
}
