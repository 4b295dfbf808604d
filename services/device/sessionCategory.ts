import { AudioManager, type SessionOptions } from 'react-native-audio-api';

// Left out on purpose: `allowBluetoothHFP` lowers the output to call quality, and `mixWithOthers` removes
// the lock-screen controls.
const OPTIONS_BY_CATEGORY = {
  playback: { iosCategory: 'playback', iosMode: 'default', iosOptions: [] },
  playAndRecord: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // Without these, the category moves the sound to the earpiece, also from Bluetooth and AirPlay.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  },
} satisfies Record<string, SessionOptions>;

/** Activates iOS's audio session in `category`, and rejects if iOS refuses. It has no effect on Android. */
export async function activateSessionCategory(category: keyof typeof OPTIONS_BY_CATEGORY): Promise<void> {
  AudioManager.setAudioSessionOptions(OPTIONS_BY_CATEGORY[category]);
  await AudioManager.setAudioSessionActivity(true);
}
