import { createAdaptersOnPhone } from './launchApp';

import { BLOCK_SAMPLE_COUNT } from '@/types/audioFormat';

const MONO = { channelCount: 1, channelCountMode: 'explicit' } as const;

async function createRunningQueue(blockCount, onBlockEnded = jest.fn()) {
  const device = await createAdaptersOnPhone();
  const context = device.adapters.createOutputContext();
  const queue = context.createSampleQueue(onBlockEnded);
  for (let index = 0; index < blockCount; index++) queue.enqueue(new Float32Array(BLOCK_SAMPLE_COUNT));
  await context.resume();
  queue.start();
  return { ...device, context, queue, takeViolations: () => takeAll(device.phone.violations) };
}

function takeAll(set: Set<string>) {
  const values = [...set];
  set.clear();
  return values;
}

describe('the output context', () => {
  it('passes the limiter curve to the native node', async () => {
    const { context, contexts } = await createRunningQueue(1);
    const curve = Float32Array.of(-0.5, 0, 0.5);

    context.createWaveShaper({ ...MONO, curve });

    expect(contexts[0].graph.nodes.at(-1)).toMatchObject({ kind: 'waveShaper', curve });
  });

  it('passes the channel options to an IIR filter', async () => {
    const { context, contexts } = await createRunningQueue(1);

    context.createIirFilter({ ...MONO, feedforward: [1], feedback: [1] });

    expect(contexts[0].graph.nodes.at(-1)).toMatchObject({ kind: 'iir', isBufferOwned: true });
  });

  it("logs an exception from the queue's listener, which the library would swallow", async () => {
    const onBlockEnded = jest.fn(() => {
      throw new Error('refill failed');
    });
    const device = await createRunningQueue(2, onBlockEnded);

    await device.advanceSeconds(0.25);

    expect(device.takeLoggedErrors()).toEqual(['Error: refill failed']);
  });

  it('delivers no queued event after close', async () => {
    const onBlockEnded = jest.fn();
    const device = await createRunningQueue(2, onBlockEnded);
    device.contexts[0].renderBlock();

    await device.context.close();
    await device.advanceSeconds(1);

    expect(onBlockEnded).not.toHaveBeenCalled();
  });
});

describe('the native stand-in', () => {
  it('reports an empty queue, which emits no further event', async () => {
    const onBlockEnded = jest.fn();
    const device = await createRunningQueue(2, onBlockEnded);

    await device.advanceSeconds(2);

    expect(onBlockEnded).toHaveBeenCalledTimes(2);
    expect(device.takeViolations()).toEqual(['The sample queue ran empty']);
  });

  it('reports the 65th event on a node that does not render', async () => {
    const device = await createRunningQueue(100);
    const { gain } = device.context.createGain({ ...MONO, gain: 1 });

    // The library's AudioParam constructor schedules the first event.
    for (let index = 0; index < 63; index++) gain.setValueAtTime(0, 0);
    await device.advanceSeconds(1);
    expect(device.takeViolations()).toEqual([]);
    gain.setValueAtTime(0, 1);

    expect(device.takeViolations()).toEqual(['A param dropped an event beyond 64 pending ones']);
  });

  it('reports a ramp with no fresh anchor', async () => {
    const device = await createRunningQueue(100);
    const { gain } = device.context.createGain({ ...MONO, gain: 1 });
    await device.advanceSeconds(1);

    gain.linearRampToValueAtTime(0, 2);

    expect(device.takeViolations()).toEqual(['A ramp starts from a past event, so the value jumps']);
  });

  it('reports a fan-out to a node with default channel options', async () => {
    const device = await createRunningQueue(100);
    const { context, queue } = device;
    const gainNode = context.createGain({ ...MONO, channelCountMode: undefined as never, gain: 1 });
    queue.node.connect(context.destination);
    queue.node.connect(gainNode);
    gainNode.connect(context.destination);

    await device.advanceSeconds(0.25);

    expect(device.takeViolations()).toEqual(['A gain node on a fan-out has no explicit mono channel mode']);
  });
});
