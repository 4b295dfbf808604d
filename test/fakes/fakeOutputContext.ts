import { BLOCK_SECONDS } from '@/types/audioFormat';

/** An automated parameter with steps and linear ramps. */
function createParam(initialValue, getTime) {
  let events = [{ time: 0, value: initialValue, isRamp: false }];

  function getValueAt(time) {
    const nextIndex = events.findIndex((event) => event.time > time);
    const previous = events.at(nextIndex === -1 ? -1 : nextIndex - 1);
    const next = events[nextIndex];
    if (!next?.isRamp) return previous.value;
    return (
      previous.value + ((next.value - previous.value) * (time - previous.time)) / (next.time - previous.time)
    );
  }

  return {
    get value() {
      return getValueAt(getTime());
    },
    setValueAtTime: (value, time) => events.push({ time, value, isRamp: false }),
    linearRampToValueAtTime: (value, time) => events.push({ time, value, isRamp: true }),
    cancelAndHoldAtTime(time) {
      const heldEvent = { time, value: getValueAt(time), isRamp: true };
      events = [...events.filter((event) => event.time <= time), heldEvent];
    },
  };
}

function createNode(getGain = () => 1) {
  const targets = new Set();
  return {
    getGain,
    targets,
    connect: (target) => targets.add(target),
    disconnect: (target) => (target ? targets.delete(target) : targets.clear()),
  };
}

/** An output context that computes no samples. It tracks the queue and the gain from source to destination. */
export function createFakeOutputContext({ isResumeRejected = false } = {}) {
  const destination = createNode();
  const source = createNode();
  let state = 'suspended';
  let currentTime = 0;
  let queuedBlockCount = 0;
  let isSourceStarted = false;
  let handleBlockEnded;

  const isRendering = () => state === 'running' && isSourceStarted && queuedBlockCount > 0;

  function getPathGain(node) {
    if (node === destination) return 1;
    return node.getGain() * [...node.targets].reduce((sum, target) => sum + getPathGain(target), 0);
  }

  return {
    destination,
    getCurrentTime: () => currentTime,
    createGain(options) {
      const gain = createParam(options.gain, () => currentTime);
      return { ...createNode(() => gain.value), gain };
    },
    createBiquad: (options) => ({ ...createNode(), gain: createParam(options.gain ?? 0, () => currentTime) }),
    createIirFilter: () => createNode(),
    createWaveShaper: () => createNode(),
    createSampleQueue(onBlockEnded) {
      handleBlockEnded = onBlockEnded;
      return { node: source, enqueue: () => queuedBlockCount++, start: () => (isSourceStarted = true) };
    },
    async resume() {
      if (isResumeRejected) throw new Error('Fake output context: resume rejected');
      if (state === 'suspended') state = 'running';
    },
    async close() {
      state = 'closed';
    },

    isClosed: () => state === 'closed',
    isRendering,
    /** Returns the product of the gain nodes, counting each filter as 1; 0 when nothing renders. */
    getOutputGain: () => (isRendering() ? getPathGain(source) : 0),
    /** Stops rendering with no event, as after a failed native restart. */
    stall() {
      if (state === 'running') state = 'stalled';
    },
    renderBlock() {
      if (!isRendering()) return;
      currentTime += BLOCK_SECONDS;
      queuedBlockCount--;
      handleBlockEnded();
    },
  };
}
