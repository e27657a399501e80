require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Libraries warn about Jest's missing native views, and about their own use of deprecated APIs.
const LIBRARY_WARNING =
  /Dependencies should only be used on the web|animatedRef is not initialized|InteractionManager has been deprecated/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) {
    logWarning(message, ...details);
  }
};
