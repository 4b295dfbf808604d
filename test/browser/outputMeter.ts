import type { Page } from '@playwright/test';

import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

const WINDOW_SAMPLE_COUNT = 1024;
export const WINDOW_SECONDS = WINDOW_SAMPLE_COUNT / SAMPLE_RATE_HZ;

declare global {
  interface Window {
    treblePowers: number[];
    outputContexts: BaseAudioContext[];
  }
}

/** Runs in the page. Taps whatever connects to the speakers, and records its power above 4 kHz per window. */
function tapSpeakers(windowSampleCount: number) {
  window.treblePowers = [];
  window.outputContexts = [];

  async function recordTreble(source: AudioNode) {
    const { context } = source;
    window.outputContexts.push(context);
    await context.audioWorklet.addModule('/captureProcessor.js');
    const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
    source.connect(new BiquadFilterNode(context, { type: 'highpass', frequency: 4000 })).connect(captureNode);
    const samples: number[] = [];
    captureNode.port.onmessage = ({ data }) => {
      if (samples.push(...data) < windowSampleCount) return;
      const energy = samples.splice(0).reduce((sum, sample) => sum + sample ** 2, 0);
      window.treblePowers.push(energy / windowSampleCount);
    };
  }

  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, source, parameters) {
      if (parameters[0] instanceof AudioDestinationNode) void recordTreble(source);
      return Reflect.apply(connect, source, parameters);
    },
  });
}

/** Measures what the browser really plays. Call it before the launch. */
export async function createOutputMeter(page: Page) {
  await page.addInitScript(tapSpeakers, WINDOW_SAMPLE_COUNT);
  const getWindowCount = () => page.evaluate(() => window.treblePowers.length);

  return {
    /** Runs `action`, and returns each window's treble power from before it until `seconds` of audio after it. */
    async recordTreblePowers(seconds: number, action?: () => Promise<void>) {
      const startIndex = await getWindowCount();
      await action?.();
      const endIndex = (await getWindowCount()) + Math.ceil(seconds / WINDOW_SECONDS);
      await page.waitForFunction((count) => window.treblePowers.length >= count, endIndex);
      return page.evaluate((range) => window.treblePowers.slice(...range), [startIndex, endIndex]);
    },
    getContextStates: () => page.evaluate(() => window.outputContexts.map((context) => context.state)),
  };
}
