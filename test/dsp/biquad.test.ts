import * as fc from 'fast-check';
import { BiquadFilterNode, OfflineAudioContext } from 'node-web-audio-api';

import { applyBiquadPowerResponse, createResponseGrid } from '@/dsp/biquad';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

const FREQUENCIES_HZ = [30, 120, 500, 2000, 8000, 16_000];

it.each(['lowpass', 'highpass', 'lowshelf', 'highshelf', 'peaking'] as const)(
  "gives the response of Web Audio's %s filter",
  (type) => {
    const context = new OfflineAudioContext(1, 128, SAMPLE_RATE_HZ);
    const optionsArbitrary = fc.record({
      frequency: fc.integer({ min: 20, max: 12_000 }),
      Q: fc.double({ min: 0.5, max: 6, noNaN: true }),
      gain: fc.integer({ min: -12, max: 12 }),
    });

    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const magnitudes = new Float32Array(FREQUENCIES_HZ.length);
        const node = new BiquadFilterNode(context, { type, ...options });
        node.getFrequencyResponse(new Float32Array(FREQUENCIES_HZ), magnitudes, magnitudes.slice());
        const powers = new Float64Array(FREQUENCIES_HZ.length).fill(1);

        applyBiquadPowerResponse(powers, { type, ...options }, createResponseGrid(FREQUENCIES_HZ));

        powers.forEach((power, index) => expect(Math.sqrt(power) / magnitudes[index]).toBeCloseTo(1, 3));
      }),
      { seed: 1, numRuns: 20 },
    );
  },
);
