import { screen } from 'expo-router/testing-library';

import { WRITE_DELAY_MS } from '@/services/storage/persistence';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';
import { pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';
import {
  createLiftFrame,
  getBarLengths,
  queryOverlay,
  renderListeningApp,
} from '@/test/support/soundShapeProbes';

const getChartSummary = () => screen.getByRole('img').props['aria-label'];

describe('the chart', () => {
  it('draws 96 noise bars', async () => {
    await renderApp('/sound-shape');

    expect(getBarLengths('noise')).toHaveLength(96);
  });

  it('labels the axis from 40 Hz to 16 kHz', async () => {
    await renderApp('/sound-shape');

    expect(screen.getByText('40 Hz', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText('16 kHz', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('draws a change bar in the lifted bands only', async () => {
    const { engine } = await renderListeningApp('/sound-shape');

    await actAsync(() => engine.emit('frame', createLiftFrame(6, 250, 500)));

    // One octave of 96 bands over log2(400) = 8.64 octaves.
    expect(getBarLengths('change')).toHaveLength(11);
  });

  it('keeps the change overlay flat without lift', async () => {
    await renderListeningApp('/sound-shape');

    expect(getBarLengths('change')).toEqual([]);
  });

  it('gives a screen reader one sentence', async () => {
    const { engine } = await renderListeningApp('/sound-shape');

    await actAsync(() => engine.emit('frame', createLiftFrame(5)));

    expect(getChartSummary()).toBe('Pink noise: Lifting the low mids by 5 dB.');
  });
});

describe('"Room listening off"', () => {
  it('shows with the noise alone when Adaptive Masking is off', async () => {
    await renderApp('/sound-shape');

    await pressControl('Play');

    expect(screen.getByText('Room listening off')).toBeOnTheScreen();
    expect(queryOverlay('room')).toBeNull();
    expect(queryOverlay('change')).toBeNull();
  });

  it('shows with the noise alone when the microphone is lost', async () => {
    const { engine } = await renderListeningApp('/sound-shape');

    await actAsync(() => engine.emit('micState', 'unavailable'));

    expect(screen.getByText('Room listening off')).toBeOnTheScreen();
    expect(queryOverlay('room')).toBeNull();
    expect(queryOverlay('change')).toBeNull();
  });

  it('is absent while listening', async () => {
    await renderListeningApp('/sound-shape');

    expect(screen.queryByText('Room listening off')).toBeNull();
  });
});

describe('the overlay toggles', () => {
  it.each([
    ['Room sound', 'room'],
    ['Adaptive change', 'change'],
  ] as const)('hide %s', async (label, overlayName) => {
    await renderListeningApp('/sound-shape');
    const countPaths = () =>
      screen.queryAllByTestId(`sound-shape-${overlayName}`, { includeHiddenElements: true }).length;
    const initialCount = countPaths();

    await pressControl(label);

    expect(countPaths()).toBe(initialCount - 1);
  });

  it('say what to do when every overlay is off', async () => {
    await renderListeningApp('/sound-shape', { showOverlays: { room: false, noise: true, change: false } });

    await pressControl('Generated noise');

    expect(screen.getByText('Turn on a layer below')).toBeOnTheScreen();
  });

  it('keep their state after a relaunch', async () => {
    const { adapters } = await renderApp('/sound-shape');
    await pressControl('Room sound');
    await actAsync(() => adapters.clock.advance(WRITE_DELAY_MS));
    screen.unmount();

    await renderApp('/sound-shape', { prepareAdapters: (next) => (next.storage = adapters.storage) });

    expect(screen.getByLabelText('Room sound')).not.toBeChecked();
    expect(screen.getByLabelText('Generated noise')).toBeChecked();
  });
});

describe('the caption', () => {
  it.each([
    [60, 120, 'bass'],
    [250, 500, 'low mids'],
    [800, 1600, 'mids'],
    [3000, 6000, 'highs'],
  ])('names a lift from %i to %i Hz as the %s', async (fromHz, toHz, region) => {
    const { engine } = await renderListeningApp('/sound-shape');

    await actAsync(() => engine.emit('frame', createLiftFrame(4.6, fromHz, toHz)));

    expect(screen.getByText(`Lifting the ${region} +5 dB`)).toBeOnTheScreen();
  });

  it('reports no lift under half a decibel', async () => {
    const { engine } = await renderListeningApp('/sound-shape');

    await actAsync(() => engine.emit('frame', createLiftFrame(0.4)));

    expect(screen.getByText('Holding steady')).toBeOnTheScreen();
  });

  it('says so while the analysis settles', async () => {
    const { engine } = await renderListeningApp('/sound-shape');

    await actAsync(() => engine.emit('frame', createAnalysisFrame({ estimatorState: 'settling' })));

    expect(screen.getByText('Getting to know the room')).toBeOnTheScreen();
  });

  it('explains a max lift of 0', async () => {
    await renderListeningApp('/sound-shape', { maxLiftDb: 0 });

    expect(screen.getByText('Max lift is set to 0 dB')).toBeOnTheScreen();
  });

  it('claims no lift after Stop', async () => {
    const { engine } = await renderListeningApp('/sound-shape');
    await actAsync(() => engine.emit('frame', createLiftFrame(5)));

    await pressControl('Stop');

    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  });
});
