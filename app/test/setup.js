/* global jest */

// Without a device to measure the notch, this library draws nothing. It ships its own stand-in.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
