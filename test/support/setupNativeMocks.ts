import 'react-native-gesture-handler/jestSetup';

// Only the parts of libraries that need native code are mocked, and none of the app's modules.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { hasAndroidMapsKey: true } },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The package's own jestSetup.js refers to an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 90 }),
}));

// The test renderer gives views no native handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The preset's mock drops its children, and on Android the list is a child of RefreshControl.
jest.unmock('react-native/Libraries/Components/RefreshControl/RefreshControl');
