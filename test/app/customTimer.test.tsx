import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { performAccessibilityAction, pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';

// The simulated clock starts at 23:00.

const getPickerValue = () => screen.getByLabelText('Hours').props['aria-valuetext'];

describe('a custom duration', () => {
  it('starts from the chosen preset', async () => {
    await renderApp('/timer');
    await pressControl('Minutes up');

    await pressControl('90 minutes');

    expect(getPickerValue()).toBe('1 hour 30 minutes');
  });

  it('is applied by its button', async () => {
    await renderApp('/timer', { settings: { timerMinutes: 120 } });
    await pressControl('Minutes down');

    await pressControl('Stop after 1 h 55 min');

    expect(screen.getByText('00:55')).toBeOnTheScreen();
  });

  it('goes no lower than 5 min', async () => {
    await renderApp('/timer', { settings: { timerMinutes: 60 } });

    await pressControl('Hours down');

    expect(getPickerValue()).toBe('5 minutes');
    expect(screen.getByLabelText('Minutes down')).toBeDisabled();
  });

  it('goes no higher than 12 h', async () => {
    await renderApp('/timer', { settings: { timerMinutes: 690 } });

    await pressControl('Hours up');

    expect(getPickerValue()).toBe('12 hours');
    expect(screen.getByLabelText('Minutes up')).toBeDisabled();
  });

  it('steps repeatedly while an arrow is held, and no further after its release', async () => {
    const { adapters } = await renderApp('/timer', { settings: { timerMinutes: 60 } });
    const advanceOneRepeat = () => actAsync(() => adapters.clock.advance(200));

    fireEvent(screen.getByLabelText('Hours up'), 'longPress');
    await advanceOneRepeat();
    await advanceOneRepeat();
    fireEvent(screen.getByLabelText('Hours up'), 'pressOut');
    await advanceOneRepeat();

    expect(getPickerValue()).toBe('4 hours');
  });
});

describe('a clock time', () => {
  it('is applied by its button', async () => {
    const { stores } = await renderApp('/timer');
    await pressControl('Clock time');
    await pressControl('Minutes down');

    await pressControl('Stop at 06:55');

    expect(stores.settings.getState().settings).toMatchObject({
      timerMinutes: null,
      timerClockTime: '06:55',
    });
  });

  it('says how far away it is before it is applied', async () => {
    await renderApp('/timer');

    await pressControl('Clock time');

    expect(screen.getByText('In 8 h')).toBeOnTheScreen();
  });

  it('wraps around midnight', async () => {
    await renderApp('/timer', { settings: { timerClockTime: '00:00' } });

    await pressControl('Minutes down');

    expect(getPickerValue()).toBe('23:55');
  });

  it('leaves the running timer alone while the steppers pass the present time', async () => {
    const { adapters, engine, stores } = await renderApp('/timer', { settings: { timerClockTime: '00:05' } });
    await pressControl('Play');
    const { stopAt } = stores.session.getState();

    await pressControl('Hours down');
    await actAsync(() => adapters.clock.advance(5 * 60_000));
    await actAsync(() => engine.emit('tick'));

    expect(getPickerValue()).toBe('23:05');
    expect(stores.session.getState()).toMatchObject({ state: 'playing', stopAt, isTimerFading: false });
  });
});

describe('the 24-hour switch', () => {
  it('changes the picker, the summary and the now-playing pill together', async () => {
    const { adapters } = await renderApp('/timer', { settings: { timerClockTime: '18:30' } });
    expect(screen.getByLabelText('Hours')).toHaveTextContent('18');

    await actAsync(() => adapters.system.setStatus({ is24HourClock: false }));

    expect(screen.getByLabelText('Hours')).toHaveTextContent('6');
    expect(screen.getByLabelText('Morning or evening')).toHaveTextContent('pm');
    expect(screen.getByText('6:30 pm')).toBeOnTheScreen();
    expect(screen.getByText('Stops at 6:30 pm')).toBeOnTheScreen();
  });

  it('stores 12:30 am as 00:30', async () => {
    const { stores } = await renderApp('/timer', {
      settings: { timerClockTime: '12:30' },
      prepareAdapters: ({ system }) => system.setStatus({ is24HourClock: false }),
    });
    await pressControl('Morning or evening up');

    await pressControl('Stop at 12:30 am');

    expect(stores.settings.getState().settings.timerClockTime).toBe('00:30');
  });
});

it('sets a timer by screen reader alone, and announces the stop time', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp('/timer');

  await performAccessibilityAction('Hours', 'increment');
  await performAccessibilityAction('Minutes', 'decrement');
  await pressControl('Stop after 1 h 55 min');

  expect(announce).toHaveBeenLastCalledWith('Stops at 00:55');
});
