import { getLevelDb, SHORT_PERIOD } from './measurements';
import { renderNoise, type TimedAction } from './renderNoise';
import { createMultisine } from './testSignals';

let fullLevelDb;

/** `getGainDb` returns the level at a time, relative to the steady level of Pink at volume 1. */
export async function renderLevels(durationSeconds, actions: TimedAction[], options = {}) {
  const render = (renderOptions) =>
    renderNoise({ getRandom: createMultisine(SHORT_PERIOD), ...renderOptions });
  fullLevelDb ??= getLevelDb((await render({ durationSeconds: 3 })).samples, 2.5);
  const result = await render({ durationSeconds, actions, ...options });
  return { ...result, getGainDb: (seconds) => getLevelDb(result.samples, seconds) - fullLevelDb };
}

export function getLargestRiseDb(getGainDb, times) {
  const gainsDb = times.map(getGainDb);
  return Math.max(...gainsDb.slice(1).map((gainDb, index) => gainDb - gainsDb[index]));
}
