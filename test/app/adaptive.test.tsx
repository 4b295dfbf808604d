import { screen } from 'expo-router/testing-library';

import { BAND_COUNT } from '@/dsp/bands';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';
import { dragSlider, performAccessibilityAction, pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';

async function listenWithLift(path, liftDb, maxLiftDb = 6) {
  const app = await renderApp(path, { settings: { adaptiveOn: true, maxLiftDb } });
  await pressControl('Play');
  await actAsync(() => {
    app.engine.emit('micState', 'granted');
    app.engine.emit('frame', createAnalysisFrame({ gainDb: new Float64Array(BAND_COUNT).fill(liftDb) }));
  });
  return app;
}

describe('settings', () => {
  it.each([
    ['All sound', { adaptiveMode: 'all' }],
    ['Gentle', { response: 'gentle' }],
    ['Fast', { response: 'fast' }],
  ])('selects the segment %s', async (label, expectedSettings) => {
    const { stores } = await renderApp('/adaptive');

    await pressControl(label);

    expect(stores.settings.getState().settings).toMatchObject(expectedSettings);
    expect(screen.getByRole('radio', { name: label })).toBeChecked();
  });

  it('moves max lift in whole decibels', async () => {
    const { stores } = await renderApp('/adaptive');

    await dragSlider('Max lift', 2.3 / 12);

    expect(stores.settings.getState().settings.maxLiftDb).toBe(8);
  });

  it.each([
    [6, 'increment', '7 dB'],
    [6, 'decrement', '5 dB'],
    [12, 'increment', '12 dB'],
    [0, 'decrement', '0 dB'],
  ])('from a max lift of %d dB, the %s action gives %s', async (maxLiftDb, actionName, expectedText) => {
    await renderApp('/adaptive', { settings: { maxLiftDb } });

    await performAccessibilityAction('Max lift', actionName);

    expect(screen.getByLabelText('Max lift')).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe('the caption', () => {
  it('says that listening is off', async () => {
    await renderApp('/adaptive');

    expect(screen.getByText('Room listening off')).toBeOnTheScreen();
  });

  it('says that listening waits for Play', async () => {
    await renderApp('/adaptive', { settings: { adaptiveOn: true } });

    expect(screen.getByText('Listening starts when you press play')).toBeOnTheScreen();
  });

  it.each([
    ['/adaptive', 0, 6, 'Listening to the room'],
    ['/adaptive', 4.8, 6, 'Lifting by up to 5 dB'],
    ['/adaptive', 0, 0, 'Listening, with no lift allowed'],
    ['/', 0, 6, 'Changes · listening'],
    ['/', 4.8, 6, 'Changes · lifting 5 dB'],
  ])('on %s, with %d dB of at most %d dB, reads "%s"', async (path, liftDb, maxLiftDb, expectedText) => {
    await listenWithLift(path, liftDb, maxLiftDb);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stops claiming a lift when the microphone is lost', async () => {
    const { engine } = await listenWithLift('/', 5);

    await actAsync(() => engine.emit('micState', 'unavailable'));

    expect(screen.getByText('Changes · no microphone')).toBeOnTheScreen();
  });
});
