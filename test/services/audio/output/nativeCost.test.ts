import { BAND_COUNT } from '@/dsp/bands';
import { NOISE_COLOURS } from '@/types/settings';

import { startRecordedOutput } from './recordingContext';
import { createLift } from './renderNoise';

const FLAT_LIFT = new Float64Array(BAND_COUNT);

/** Uses every feature for `seconds`, with a change in each block. */
function exerciseOutput({ output, play }, seconds) {
  for (let index = 0; index < 4 * seconds; index++) {
    const isLifted = index % 80 < 40;
    output.setLift(isLifted ? createLift(1 + (index % 11), 100, 2000) : FLAT_LIFT);
    output.setVolume(index % 7 === 0 ? 0 : 1, 'gradual');
    output.setTimerFade(index % 5 === 0 ? null : 60 - (index % 50));
    if (index % 9 === 0) output.setColour(NOISE_COLOURS[(index / 9) % NOISE_COLOURS.length]);
    output.setTone(index % 101);
    play(0.25);
  }
}

it('runs the filters of two colours during a crossfade, and of one after it', () => {
  const { output, play, getRenderedCount } = startRecordedOutput({ sound: { colour: 'deepBrown' } });

  output.setColour('pink');
  play(0.25);
  expect([getRenderedCount('iir'), getRenderedCount('lowpass')]).toEqual([2, 1]);

  play(0.25);
  expect([getRenderedCount('iir'), getRenderedCount('lowpass')]).toEqual([1, 0]);
});

it('creates no lift filter while the lift is flat', () => {
  const { output, play, nodes } = startRecordedOutput();

  output.setLift(FLAT_LIFT);
  play(1);

  expect(nodes.filter(({ type }) => type === 'peaking')).toHaveLength(0);
});

it('removes the lift filters from the graph 5 s after the lift has decayed', () => {
  const { output, play, getRenderedCount } = startRecordedOutput();
  output.setLift(createLift(3));
  play(1);

  output.setLift(createLift(0.05));
  play(4.5);
  expect(getRenderedCount('peaking')).toBe(29);

  play(1);
  expect(getRenderedCount('peaking')).toBe(0);
});

it('writes no parameter for a value that has not changed, or a lift that has barely changed', () => {
  const { output, play, record } = startRecordedOutput({ sound: { volume: 0.5 } });
  output.setLift(createLift(6));
  output.setTimerFade(60);
  play(3);
  const { writeCount } = record;

  output.setColour('pink');
  output.setTone(50);
  output.setVolume(0.5, 'direct');
  output.setVolume(0.5, 'gradual');
  output.setProbeGainDb(0, 1);
  output.setTimerFade(57);
  output.setLift(createLift(6.05));
  output.fadeIn();
  play(3);

  expect(record.writeCount).toBe(writeCount);
});

describe('with every feature in use', () => {
  const recorded = startRecordedOutput();
  beforeAll(() => exerciseOutput(recorded, 60));

  it('stays within the 64 pending events of a native parameter', () => {
    expect(recorded.record.maxPendingEventCount).toBeLessThan(64);
  });

  it('writes to no node that is out of the graph, where events would pile up', () => {
    expect(recorded.record.disconnectedWriteCount).toBe(0);
  });

  it('gives every node one explicit channel', () => {
    for (const { options } of recorded.nodes) {
      expect(options).toMatchObject({ channelCount: 1, channelCountMode: 'explicit' });
    }
  });

  it('creates no further nodes', () => {
    const nodeCount = recorded.nodes.length;

    exerciseOutput(recorded, 120);

    expect(recorded.nodes).toHaveLength(nodeCount);
  });
});
