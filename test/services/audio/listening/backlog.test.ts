import { createBacklogMeter } from '@/services/audio/listening/backlog';

const measureBacklogs = (arrivalsSeconds: number[]) => arrivalsSeconds.map(createBacklogMeter());

it('is 0 for blocks that arrive every 250 ms', () => {
  expect(measureBacklogs([7, 7.25, 7.5])).toEqual([0, 0, 0]);
});

it('counts down through the burst that follows a stall', () => {
  expect(measureBacklogs([7, 8, 8, 8, 8, 8.25])).toEqual([0, 0.75, 0.5, 0.25, 0, 0]);
});

it('does not last when chunks were lost and no burst follows', () => {
  expect(measureBacklogs([7, 8, 8.25])).toEqual([0, 0.75, 0]);
});
