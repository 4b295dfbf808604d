import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createRoomSound } from '@/dev/rooms';
import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

import { expect, test } from './previewTest';
import { getBarLengths } from './soundShapeReadings';

const uint16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const uint32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);

/** Returns a mono 16-bit PCM file. */
function encodeWav(samples: Float32Array) {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
  const format = [uint16(1, 1), uint32(SAMPLE_RATE_HZ, 2 * SAMPLE_RATE_HZ), uint16(2, 16)];
  return Buffer.concat([
    ...[Buffer.from('RIFF'), uint32(36 + data.length), Buffer.from('WAVE')],
    ...[Buffer.from('fmt '), uint32(16), ...format],
    ...[Buffer.from('data'), uint32(data.length), data],
  ]);
}

test.use({
  permissions: ['microphone'],
  launchOptions: async ({ launchOptions }, provideOptions, { project }) => {
    const wavPath = path.join(project.outputDir, 'snoring.wav');
    await mkdir(project.outputDir, { recursive: true });
    await writeFile(
      wavPath,
      encodeWav(createRoomSound('snoring', createSeededRandom(1))(20 * SAMPLE_RATE_HZ)),
    );
    const captureFlags = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${wavPath}`,
    ];
    await provideOptions({ ...launchOptions, args: [...(launchOptions.args ?? []), ...captureFlags] });
  },
});

test("a snore at the browser's capture device raises the change overlay", async ({ preview }) => {
  await preview.launch({
    conditions: { room: 'realMicrophone' },
    settings: { adaptiveOn: true, micExplained: true },
  });

  await preview.startPlayback();

  await expect.poll(async () => (await getBarLengths(preview, 'change')).length).toBeGreaterThan(20);
});
