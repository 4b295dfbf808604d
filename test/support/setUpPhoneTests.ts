import 'react-native-gesture-handler/jestSetup';
import '@/i18n';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakeBottomSheet'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The native module mock of jest-expo 57.0.6 lacks the function that this one calls.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

// expo-router's testing library installs this mock, which lacks `useReducedMotion` in Reanimated 4.5.1.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// @gluestack-ui/themed 1.1.73 reads React Native's deprecated SafeAreaView on import. The app never renders it.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) printWarning(message, ...details);
};
