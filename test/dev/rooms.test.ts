import { createRoomSound, NOISE_FLOOR_DB, ROOM_LEVEL_DB } from '@/dev/rooms';
import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { convertPowerToDb } from '@/dsp/decibels';
import { BLOCK_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '@/types/audioFormat';

const getLevelDb = (samples) =>
  convertPowerToDb(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);

function getBlockLevelRangeDb(kind) {
  const getSamples = createRoomSound(kind, createSeededRandom(1));
  const levelsDb = Array.from({ length: 60 }, () => getLevelDb(getSamples(BLOCK_SAMPLE_COUNT)));
  return Math.max(...levelsDb) - Math.min(...levelsDb);
}

it.each([
  ['quiet', NOISE_FLOOR_DB],
  ['snoring', ROOM_LEVEL_DB],
  ['traffic', ROOM_LEVEL_DB],
  ['voices', ROOM_LEVEL_DB],
  ['hum', ROOM_LEVEL_DB],
] as const)('a minute of %s is within 1.5 dB of %d dBFS', (kind, expectedDb) => {
  const samples = createRoomSound(kind, createSeededRandom(1))(60 * SAMPLE_RATE_HZ);

  expect(Math.abs(getLevelDb(samples) - expectedDb)).toBeLessThan(1.5);
});

it.each(['snoring', 'traffic', 'voices'] as const)('%s has pauses', (kind) => {
  expect(getBlockLevelRangeDb(kind)).toBeGreaterThan(30);
});

it('hum is steady', () => {
  expect(getBlockLevelRangeDb('hum')).toBeLessThan(2);
});

it('gives the same samples however the calls divide them', () => {
  const wholeSamples = createRoomSound('snoring', createSeededRandom(1))(3000);
  const getSamples = createRoomSound('snoring', createSeededRandom(1));

  expect([...getSamples(1), ...getSamples(2999)]).toEqual([...wholeSamples]);
});
