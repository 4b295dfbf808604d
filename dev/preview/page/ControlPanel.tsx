import type { ReactElement } from 'react';

import { MS_PER_MINUTE } from '@/utils/timeUnits';

import type { PreviewPhone } from '../phone/previewPhone';
import { ConditionChoice, ConditionSwitch, PanelSection } from './panelControls';
import { usePhoneStatus } from './usePhoneStatus';
import './controlPanel.css';

const CLOCK_STEPS = { '+1 min': MS_PER_MINUTE, '+14 min': 14 * MS_PER_MINUTE, '+1 h': 60 * MS_PER_MINUTE };

function eraseAppData(): void {
  localStorage.clear();
  location.reload();
}

export function ControlPanel({ phone }: { phone: PreviewPhone }): ReactElement {
  const { conditions, adapters, advanceClock } = phone;
  const { settingsOpenCount } = usePhoneStatus(phone);

  return (
    <aside className="control-panel" aria-label="Preview controls">
      <header>
        <h1>Evenhush preview</h1>
        <p>
          The real screens and engine on a simulated phone. Press <b>Play</b> to hear the noise and the room,
          then switch on <b>Adaptive Masking</b>: the noise rises over the snore.
        </p>
      </header>

      <PanelSection title="Room">
        <ConditionChoice
          conditions={conditions}
          name="room"
          label="What the microphone hears"
          optionLabels={{
            quiet: 'Quiet',
            snoring: 'Snoring',
            traffic: 'Traffic',
            voices: 'Voices',
            hum: 'Hum',
            realMicrophone: 'Real microphone',
          }}
        />
      </PanelSection>

      <PanelSection title="Microphone">
        <ConditionChoice
          conditions={conditions}
          name="permission"
          label="Answer to the system prompt"
          optionLabels={{ allow: 'Allow', deny: 'Deny', wait: 'Wait' }}
        />
        <ConditionSwitch conditions={conditions} name="isMicrophoneLost" label="Microphone lost" />
        {settingsOpenCount > 0 && <p role="status">System settings opened: {settingsOpenCount}</p>}
      </PanelSection>

      <PanelSection title="Audio">
        <ConditionChoice
          conditions={conditions}
          name="output"
          label="The output"
          optionLabels={{ works: 'Works', fails: 'Fails', hangs: 'Hangs', stalls: 'Stalls' }}
        />
        <ConditionSwitch conditions={conditions} name="isInCall" label="Phone call" />
        <button onClick={adapters.audioSession.disconnectHeadphones}>Disconnect headphones</button>
      </PanelSection>

      <PanelSection title="Clock">
        <div className="panel-buttons">
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <button key={label} onClick={() => advanceClock(durationMs)}>
              {label}
            </button>
          ))}
        </div>
        <ConditionSwitch conditions={conditions} name="is12HourClock" label="12-hour clock" />
        <ConditionSwitch conditions={conditions} name="isLocked" label="Screen locked" />
      </PanelSection>

      <PanelSection title="Storage">
        <ConditionSwitch
          conditions={conditions}
          name="isStorageReadFailing"
          label="Reads fail"
          isRestartRequired
        />
        <ConditionSwitch conditions={conditions} name="isStorageWriteFailing" label="Writes fail" />
        <button onClick={eraseAppData}>Erase app data</button>
      </PanelSection>

      <PanelSection title="Display">
        <ConditionChoice
          conditions={conditions}
          name="phoneSize"
          label="Phone size"
          optionLabels={{ small: '320 × 568', medium: '390 × 844', large: '430 × 932' }}
        />
        <ConditionSwitch conditions={conditions} name="isTextLarge" label="200 % text" isRestartRequired />
        <ConditionSwitch conditions={conditions} name="isKeyboardShown" label="Keyboard" />
      </PanelSection>
    </aside>
  );
}
