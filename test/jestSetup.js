const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// bottom-sheet looks for a native scroll view, which the test renderer does not have.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('scrollable node handle')) {
    printWarning(message, ...details);
  }
};

require('../src/i18n/i18n');

beforeEach(async () => {
  // Keeps cache lifetimes and polling from holding the process open. Test dates are relative to this.
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') });
  await require('@react-native-async-storage/async-storage').default.clear();
});
