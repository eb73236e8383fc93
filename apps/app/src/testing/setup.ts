import 'react-native-gesture-handler/jestSetup';
import { AccessibilityInfo } from 'react-native';

for (const [name, value] of Object.entries(globalThis.nodeNetworking)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Entrance animations would otherwise update components after a test has moved on.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library installs this mock again, so the changes are made to the mock's own module.
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = require('react');
  const reanimated = jest.requireActual('react-native-reanimated/mock');

  // A swipeable measures its left panel's end, its own start and its right panel's start, in this order.
  const swipeEdges = [88, 0, -88];
  let measurements = 0;

  return {
    ...reanimated,
    __esModule: true,
    // The stock mock forgets a shared value on every render, and calls back too early.
    useSharedValue: (initial) => useState(() => reanimated.useSharedValue(initial))[0],
    useAnimatedRef: () => useState({ current: null })[0],
    runOnJS:
      (callback) =>
      (...values) =>
        void Promise.resolve().then(() => callback(...values)),
    measure: () => ({ pageX: swipeEdges[measurements++ % swipeEdges.length] }),
  };
});
