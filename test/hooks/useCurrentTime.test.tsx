import { act, renderHook } from '@testing-library/react-native';

import { AppServicesContext } from '@/hooks/appServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createTestApp } from '@/test/fakes/createTestApp';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

/** Mounts the hook 20 s after a whole minute, and records the time that each render returns. */
async function renderCurrentTime(...parameters: Parameters<typeof useCurrentTime>) {
  const { services, adapters } = createTestApp();
  await services.ready;
  const minuteStart = adapters.clock.getTime();
  adapters.clock.advance(20_000);
  const renderedSeconds: number[] = [];
  renderHook(() => renderedSeconds.push((useCurrentTime(...parameters) - minuteStart) / 1000), {
    wrapper: ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>,
  });
  function advanceSeconds(secondCount) {
    for (let index = 0; index < secondCount; index++) act(() => adapters.clock.advance(1000));
  }
  return { ...adapters, renderedSeconds, advanceSeconds };
}

it('renders once at each whole minute', async () => {
  const { renderedSeconds, advanceSeconds } = await renderCurrentTime();

  advanceSeconds(130);

  expect(renderedSeconds).toEqual([20, 60, 120]);
});

it('renders in step with a deadline', async () => {
  const deadline = new Date(2027, 0, 13, 6, 30, 45).getTime();
  const { renderedSeconds, advanceSeconds } = await renderCurrentTime(60_000, deadline);

  advanceSeconds(130);

  expect(renderedSeconds).toEqual([20, 45, 105]);
});

it('sets no timer without an interval', async () => {
  const { clock } = await renderCurrentTime(null);

  expect(clock.getTimerCount()).toBe(0);
});

it('sets no timer in the background', async () => {
  const { clock, system } = await renderCurrentTime();

  act(() => system.setStatus({ isForeground: false }));

  expect(clock.getTimerCount()).toBe(0);
});

it('is up to date as soon as the app returns to the foreground', async () => {
  const { system, renderedSeconds, advanceSeconds } = await renderCurrentTime();
  act(() => system.setStatus({ isForeground: false }));
  advanceSeconds(130);

  act(() => system.setStatus({ isForeground: true }));

  expect(renderedSeconds.at(-1)).toBe(150);
});
