require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

// The real sheet opens and closes only after layout events and animation frames.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// In development React captures a stack for each element, and Jest sets its depth to 100.
Error.stackTraceLimit = 5;

// Responses from the fake server arrive at any time, so their renders cannot be inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
