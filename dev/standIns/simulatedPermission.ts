import type { MicrophonePermission } from '@/types/adapters';

/** `wait` leaves the system prompt open until another answer is set. */
export type PromptAnswer = 'allow' | 'deny' | 'wait';

export interface SimulatedPermission extends MicrophonePermission {
  /** Grants or revokes access, as the system settings would. */
  setGranted(isGranted: boolean): void;
  setPromptAnswer(answer: PromptAnswer): void;
  getRequestCount(): number;
  getSettingsOpenCount(): number;
}

export function createSimulatedPermission(): SimulatedPermission {
  const openPrompts: (() => void)[] = [];
  let isGranted = false;
  let promptAnswer: PromptAnswer = 'allow';
  let requestCount = 0;
  let settingsOpenCount = 0;

  return {
    isGranted: async () => isGranted,
    async request() {
      requestCount++;
      if (promptAnswer === 'wait') await new Promise<void>((closePrompt) => openPrompts.push(closePrompt));
      isGranted = promptAnswer === 'allow';
      return isGranted;
    },
    async openSystemSettings() {
      settingsOpenCount++;
    },
    setGranted(isNowGranted) {
      isGranted = isNowGranted;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
      if (answer !== 'wait') openPrompts.splice(0).forEach((closePrompt) => closePrompt());
    },
    getRequestCount: () => requestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
