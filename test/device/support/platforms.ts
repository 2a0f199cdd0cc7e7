import {Platform} from 'react-native';
import {disk} from './fakeFs';

/** Runs the tests once as each platform, every one on an empty disk. */
export function onBothPhones(tests: (os: 'ios' | 'android') => void) {
  describe.each(['ios', 'android'] as const)('on %s', os => {
    beforeEach(() => {
      jest.clearAllMocks();
      jest.replaceProperty(Platform, 'OS', os);
      disk.reset();
    });
    tests(os);
  });
}
