import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetProvider } from '@/components/ui/SheetProvider';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const createTree = (isOpen, onClose = () => {}) => (
  <SheetProvider>
    <Text>Screen</Text>
    <ModalSheet isOpen={isOpen} onClose={onClose}>
      <Text>Sheet</Text>
    </ModalSheet>
  </SheetProvider>
);

/** Returns the set of listeners of Android's back button, kept up to date. */
function trackBackListeners() {
  const listeners = new Set<any>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

it('hides the screen from a screen reader while it is open', () => {
  render(createTree(true));

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  expect(screen.queryByText('Screen')).not.toBeOnTheScreen();
});

it('opens again after it has closed', () => {
  render(createTree(true));
  screen.rerender(createTree(false));

  screen.rerender(createTree(true));

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});

it('does not call onClose when its owner closes it', () => {
  const onClose = jest.fn();
  render(createTree(true, onClose));

  screen.rerender(createTree(false, onClose));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it("calls onClose for VoiceOver's escape gesture", () => {
  const onClose = jest.fn();
  render(createTree(true, onClose));

  fireEvent(screen.getByText('Sheet'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("consumes Android's back button and calls onClose", () => {
  const backListeners = trackBackListeners();
  const onClose = jest.fn();
  render(createTree(true, onClose));

  let results;
  act(() => {
    results = [...backListeners].map((listener) => listener());
  });

  expect(results).toEqual([true]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("leaves Android's back button to the navigator once it has closed", () => {
  const backListeners = trackBackListeners();
  render(createTree(true));

  screen.rerender(createTree(false));

  expect(backListeners.size).toBe(0);
});
