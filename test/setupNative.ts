import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
configure({asyncUtilTimeout: 10_000});

// The real provider draws nothing until the phone reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const NOISY_LIBRARY =
  /react-native-draggable-flatlist|@gorhom[\\/]bottom-sheet/;
const HARMLESS =
  /find the scrollable node handle|InteractionManager has been deprecated|Dependencies should only be used on the web/;

// Only these two libraries are excused. The same warning about our own code still shows.
const {warn} = console;
console.warn = (message, ...details) => {
  const known =
    HARMLESS.test(message) && NOISY_LIBRARY.test(String(new Error().stack));
  if (!known) {
    warn(message, ...details);
  }
};
