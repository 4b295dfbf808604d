import type { Preset } from '@/types/settings';

const CREATION_TIME = '2027-01-01T22:00:00.000Z';

export function createSamplePreset(name: string, overrides: Partial<Preset> = {}): Preset {
  return {
    id: name,
    name,
    colour: 'brown',
    tone: 40,
    volume: 0.45,
    adaptiveOn: false,
    adaptiveMode: 'changes',
    response: 'balanced',
    maxLiftDb: 6,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    ...overrides,
  };
}
