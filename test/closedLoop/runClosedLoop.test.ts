import { type ClosedLoopOptions, runClosedLoop } from '@/dev/simulation/runClosedLoop';
import { BLOCK_SAMPLE_COUNT } from '@/types/audioFormat';

async function renderBlocks(options: Partial<ClosedLoopOptions>) {
  const blocks: Float32Array[] = [];
  await runClosedLoop({
    settings: {},
    durationSeconds: 1,
    seed: 1,
    settingChanges: [],
    processBlock(samples) {
      blocks.push(samples);
      return samples.map((sample) => sample / 100);
    },
    ...options,
  });
  return blocks;
}

it('renders the whole duration', async () => {
  const blocks = await renderBlocks({});

  expect(blocks.map((block) => block.length)).toEqual(new Array(4).fill(BLOCK_SAMPLE_COUNT));
});

it('renders the same samples for one seed, with adaptive on or off', async () => {
  const staticBlocks = await renderBlocks({});

  expect(await renderBlocks({ settings: { adaptiveOn: true } })).toEqual(staticBlocks);
  expect(await renderBlocks({ seed: 2 })).not.toEqual(staticBlocks);
});

it('applies a setting change at its time', async () => {
  const blocks = await renderBlocks({ settingChanges: [{ atSeconds: 0.5, settings: { volume: 0 } }] });

  expect(blocks.map((block) => block.some((sample) => Math.abs(sample) > 1e-6))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});
