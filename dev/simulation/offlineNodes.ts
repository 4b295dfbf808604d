import * as library from 'node-web-audio-api';

import type { WebAudioOutputOptions } from '@/dev/standIns/webAudioOutput';

/**
 * node-web-audio-api 1.0.9 keeps a ramp that `cancelAndHoldAtTime` cut short at its original end time, where
 * it corrupts later ramps. This replacement removes the ramp, and ends a new one at the value that is set
 * next. The output's automation always sets the held value after cancelling.
 */
function repairCancelAndHold(param: AudioParam): void {
  const setValueAtTime = param.setValueAtTime.bind(param);
  let isRampCancelled = false;
  param.cancelAndHoldAtTime = (time) => {
    isRampCancelled = true;
    return param.cancelScheduledValues(time);
  };
  param.setValueAtTime = (value, time) => {
    if (isRampCancelled) param.linearRampToValueAtTime(value, time);
    isRampCancelled = false;
    return setValueAtTime(value, time);
  };
}

class GainNode extends library.GainNode {
  constructor(context: BaseAudioContext, options?: GainOptions) {
    super(context, options);
    repairCancelAndHold(this.gain);
  }
}

class BiquadFilterNode extends library.BiquadFilterNode {
  constructor(context: BaseAudioContext, options?: BiquadFilterOptions) {
    super(context, options);
    repairCancelAndHold(this.gain);
  }
}

export const offlineNodeConstructors: WebAudioOutputOptions['nodeConstructors'] = {
  ...library,
  GainNode,
  BiquadFilterNode,
};
