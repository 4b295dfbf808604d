import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { ThemedText } from '@/components/ui/ThemedText';
import { BAND_COUNT } from '@/dsp/bands';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';
import { dragSlider, pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';

// Every part of a screen renders one of these components, so their calls show which parts rendered.
jest.mock('@/components/ui/ThemedText', () => ({
  ThemedText: jest.fn(jest.requireActual('@/components/ui/ThemedText').ThemedText),
}));
jest.mock('@/components/ui/ThemedPressable', () => ({
  ThemedPressable: jest.fn(jest.requireActual('@/components/ui/ThemedPressable').ThemedPressable),
}));
jest.mock('@/components/ui/ThemedIcon', () => ({
  ThemedIcon: jest.fn(jest.requireActual('@/components/ui/ThemedIcon').ThemedIcon),
}));

const getRenderedProps = (component, propName) =>
  new Set(component.mock.calls.map(([props]) => props[propName]));

it('renders only the volume panel during a volume drag', async () => {
  await renderApp();
  await pressControl('Play');
  jest.clearAllMocks();

  await dragSlider('Volume', 0.1);

  expect(getRenderedProps(ThemedText, 'children')).toEqual(new Set(['Volume', '60%']));
  expect(ThemedPressable).not.toHaveBeenCalled();
});

it('renders no other text, on Sound or on the covered Player, during a tone drag', async () => {
  await renderApp('/sound');
  await pressControl('Play');
  jest.clearAllMocks();

  await dragSlider('Tone', 0.1);

  expect(getRenderedProps(ThemedText, 'children')).toEqual(
    new Set(['Tone', 60, 'Airy', 'Soft', 'Warm', 'Dark']),
  );
  expect(ThemedPressable).not.toHaveBeenCalled();
});

it('renders only two tiles and the pill on Sound for a colour change', async () => {
  await renderApp('/sound');
  jest.clearAllMocks();

  await pressControl('White');

  expect(getRenderedProps(ThemedPressable, 'accessibilityLabel')).toEqual(new Set(['Pink', 'White', 'Play']));
});

it('renders only the max lift panel during its drag', async () => {
  await renderApp('/adaptive');
  jest.clearAllMocks();

  await dragSlider('Max lift', 0.25);

  expect(getRenderedProps(ThemedText, 'children')).toEqual(
    new Set(['Max lift', '9 dB', 'The most the noise may rise at any pitch.']),
  );
});

it('renders only the Sound Shape and the caption for a frame that changes the lift', async () => {
  const { engine } = await renderApp('/', { settings: { adaptiveOn: true } });
  await pressControl('Play');
  await actAsync(() => engine.emit('micState', 'granted'));
  jest.clearAllMocks();

  await actAsync(() =>
    engine.emit('frame', createAnalysisFrame({ gainDb: new Float64Array(BAND_COUNT).fill(4) })),
  );

  // The caption is one text nested in another.
  expect(ThemedText).toHaveBeenCalledTimes(2);
  expect(ThemedIcon).not.toHaveBeenCalled();
});
