import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// The library's mock, which expo-router's testing library installs, lacks these two.
const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
reanimatedMock.makeMutable = reanimatedMock.useSharedValue;
reanimatedMock.useReducedMotion = () => false;
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The test renderer has no native views, so a sheet would warn that its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// @exodus/bytes takes Node's Buffer, which a phone lacks, as proof that the global TextDecoder reads
// UTF-16. Expo's reads only UTF-8.
globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
