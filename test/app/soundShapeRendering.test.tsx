import { router } from 'expo-router';

import { actAsync, renderApp } from '@/test/support/renderApp';
import {
  createLiftFrame,
  findRenderedElements,
  getBarLengths,
  renderListeningApp,
} from '@/test/support/soundShapeProbes';

const getTestIds = (elements) => elements.map((element) => element.props.testID);

function isInside(element, isAncestor) {
  return element !== null && (isAncestor(element) || isInside(element.parent, isAncestor));
}

it.each(['/', '/adaptive', '/sound-shape'])(
  'renders three paths and nothing else for a frame on %s',
  async (path) => {
    const { engine } = await renderListeningApp(path);
    await actAsync(() => engine.emit('frame', createLiftFrame(5)));

    const elements = await findRenderedElements(() => engine.emit('frame', createLiftFrame(5.2)));

    // The change overlay, and the room outline with its border.
    expect(elements.map((element) => element.type)).toEqual(['RNSVGPath', 'RNSVGPath', 'RNSVGPath']);
  },
);

it('renders only the chart and the caption for a frame that changes the caption', async () => {
  const { engine } = await renderListeningApp('/sound-shape');
  const isChartOrCaption = ({ props }) => props.role === 'img' || props.testID === 'sound-shape-caption';

  const elements = await findRenderedElements(() => engine.emit('frame', createLiftFrame(5)));

  expect(getTestIds(elements)).toContain('sound-shape-caption');
  expect(elements.filter((element) => !isInside(element, isChartOrCaption))).toHaveLength(0);
});

it('renders nothing for a frame while another screen covers the Sound Shape', async () => {
  const { engine } = await renderListeningApp('/');
  await actAsync(() => router.navigate('/night'));

  const elements = await findRenderedElements(() => engine.emit('frame', createLiftFrame(5)));

  expect(elements).toHaveLength(0);
});

it('renders nothing for a frame in the background', async () => {
  const { adapters, stores } = await renderListeningApp('/sound-shape');
  await actAsync(() => adapters.system.setStatus({ isForeground: false }));

  const elements = await findRenderedElements(() => stores.frame.setState({ frame: createLiftFrame(5) }));

  expect(elements).toHaveLength(0);
});

it('does not redraw the covered noise bars for a colour change', async () => {
  const { stores } = await renderApp('/sound');

  const elements = await findRenderedElements(() =>
    stores.settings.getState().updateSettings({ colour: 'brown' }),
  );

  expect(getTestIds(elements)).not.toContain('sound-shape-noise');
});

it('shows the colour chosen meanwhile when it is uncovered', async () => {
  const { stores } = await renderApp('/sound');
  const pinkTrebleLength = getBarLengths('noise')[80];
  await actAsync(() => stores.settings.getState().updateSettings({ colour: 'brown' }));

  await actAsync(() => router.back());

  expect(getBarLengths('noise')[80]).toBeLessThan(0.75 * pinkTrebleLength);
});
