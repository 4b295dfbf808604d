import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { PHONE_MODELS } from '../phone/phoneModels';
import type { PreviewPhone } from '../phone/previewPhone';
import { LockScreen } from './LockScreen';
import { usePhoneStatus } from './usePhoneStatus';
import './phoneFrame.css';

const WINDOW_MARGIN_PX = 28;

/** Equal to the media query in the style sheets. Up to this width the phone's screen fills the window. */
const NARROW_WINDOW_WIDTH_PX = 760;

export function PhoneFrame({ phone }: { phone: PreviewPhone }): ReactElement {
  const { phoneSize, isLocked, isKeyboardShown } = useStore(phone.conditions);
  const { timeText, isCapturing } = usePhoneStatus(phone);
  const windowSize = useWindowDimensions();
  const { width, height, topInset, bottomInset, cornerRadius, keyboardHeight } = PHONE_MODELS[phoneSize];
  const scale = Math.min(1, (windowSize.height - 2 * WINDOW_MARGIN_PX) / height);
  const screenStyle =
    windowSize.width > NARROW_WINDOW_WIDTH_PX
      ? { width, height, borderRadius: cornerRadius, scale: String(scale) }
      : { width: windowSize.width, height: windowSize.height };

  return (
    <div className="phone-stage">
      <div className="phone-screen" data-testid="phone-screen" style={screenStyle}>
        <iframe title="Evenhush" src={location.pathname} inert={isLocked} />
        {isKeyboardShown && (
          <div className="phone-keyboard" style={{ height: keyboardHeight }}>
            Keyboard
          </div>
        )}
        {isLocked && <LockScreen phone={phone} />}
        <div className="phone-status-bar" style={{ height: topInset }}>
          <span>{timeText}</span>
          {isCapturing && <span className="phone-microphone-dot" role="img" aria-label="Microphone in use" />}
          <span className="phone-battery" />
        </div>
        {bottomInset > 0 && <div className="phone-home-indicator" />}
      </div>
    </div>
  );
}
