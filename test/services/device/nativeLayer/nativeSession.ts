import type { PhoneState } from './phoneState';

/** The session, focus and route methods of the native module, after AudioAPIModule.kt and AudioAPIModule.mm. */
export function createNativeSession(phone: PhoneState) {
  return {
    setAudioSessionOptions(category, _mode, categoryOptions) {
      Object.assign(phone.ios, { category, categoryOptions });
    },
    async setAudioSessionActivity(isActive) {
      if (!phone.isIos) return;
      const isRecordingRefused = phone.ios.category === 'playAndRecord' && phone.isMicrophoneBusy;
      if (isActive && (phone.isInterrupted || (isRecordingRefused && !phone.ios.isSessionActive))) {
        throw new Error('Failed to set audio session active state');
      }
      phone.ios.isSessionActive = isActive;
    },
    observeAudioInterruptions(_focusType, isEnabled) {
      phone.isObservingInterruptions = isEnabled;
      // The patched AudioFocusListener.kt reports a refused focus request as an interruption.
      if (isEnabled && !phone.isIos && phone.isInterrupted) {
        phone.events.dispatch('interruption', { type: 'began', shouldResume: false });
      }
    },
    observeVolumeChanges(isEnabled) {
      if (!phone.isIos && !isEnabled && !phone.isObservingVolume) {
        phone.violations.add('observeVolumeChanges(false) threw: the receiver is not registered');
      }
      phone.isObservingVolume = isEnabled;
    },
    async getDevicesInfo() {
      const { builtInOutputs, externalOutputs } = phone;
      if (!phone.isIos) {
        return { currentOutputs: [], availableOutputs: [...builtInOutputs, ...externalOutputs] };
      }
      const currentOutputs = externalOutputs.length > 0 ? externalOutputs.slice(-1) : builtInOutputs;
      return { currentOutputs, availableOutputs: currentOutputs };
    },
  };
}
