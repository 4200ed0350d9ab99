import 'react-native-unistyles/mocks';
import { configure } from '@testing-library/react-native';

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Hermes lacks these, so code that uses one must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Locale', 'ListFormat'])
  Reflect.deleteProperty(Intl, name);
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete globalThis.crypto;

// React captures a stack trace for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

// Real timers and a real server update the app at any moment, also between two awaits of a test, so
// act() cannot enclose every update. Testing Library turns the flag on again inside its own act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Jest lays nothing out. FlashList's own jestSetup does this too, but fails to load in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(2000),
    measureFirstChildLayout: createMeasure(2000),
    measureItemLayout: createMeasure(80),
  };
});
