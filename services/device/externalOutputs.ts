import { Platform } from 'react-native';
import { AudioManager, type AudioDeviceInfo } from 'react-native-audio-api';

/** The values of `AVAudioSessionPortBuiltInSpeaker` and `AVAudioSessionPortBuiltInReceiver`. */
const IOS_BUILT_IN_CATEGORIES = new Set(['Speaker', 'Receiver']);

/**
 * The outputs to which Android routes media. The library names other `AudioDeviceInfo` types by number.
 * Bluetooth SCO carries only calls, so a watch that disconnects does not stop playback.
 */
const ANDROID_EXTERNAL_CATEGORIES = new Set([
  'Wired Headset',
  'Wired Headphones',
  'Bluetooth A2DP',
  'Other (5)', // TYPE_LINE_ANALOG
  'Other (9)', // TYPE_HDMI
  'Other (11)', // TYPE_USB_DEVICE
  'Other (12)', // TYPE_USB_ACCESSORY
  'Other (13)', // TYPE_DOCK
  'Other (22)', // TYPE_USB_HEADSET
  'Other (23)', // TYPE_HEARING_AID
  'Other (26)', // TYPE_BLE_HEADSET
  'Other (27)', // TYPE_BLE_SPEAKER
]);

function isExternalOutput({ category }: AudioDeviceInfo): boolean {
  return Platform.OS === 'ios'
    ? !IOS_BUILT_IN_CATEGORIES.has(category)
    : ANDROID_EXTERNAL_CATEGORIES.has(category);
}

/**
 * Returns the names of the headphones and external speakers: those in the current route on iOS, and all
 * connected ones on Android. Unlike its id, a Bluetooth device's name stays the same during a call.
 */
export async function readExternalOutputNames(): Promise<string[]> {
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  return availableOutputs.filter(isExternalOutput).map((output) => output.name);
}
