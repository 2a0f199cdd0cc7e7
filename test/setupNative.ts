import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
configure({asyncUtilTimeout: 10_000});

// The real provider draws nothing until the phone reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
