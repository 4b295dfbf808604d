import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AnalysisFrame } from '@/types/analysisFrame';

export interface FrameState {
  /** The frame to display. `null` unless the microphone is listening. */
  frame: AnalysisFrame | null;
}

/** Separate from the session store, so that four frames a second notify only the Sound Shape. */
export type FrameStore = StoreApi<FrameState>;

export function createFrameStore(): FrameStore {
  return createStore<FrameState>(() => ({ frame: null }));
}
