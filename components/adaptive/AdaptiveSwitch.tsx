import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedSwitch } from '@/components/ui/ThemedSwitch';
import { useAppServices, useSession, useSettings } from '@/hooks/appServices';

/** Shows on while the system asks for the microphone, and returns to off if the user refuses. */
export function AdaptiveSwitch(): ReactElement {
  const { t } = useTranslation();
  const { adaptive } = useAppServices();
  const isOn = useSettings((settings) => settings.adaptiveOn);
  const isAwaitingPermission = useSession((session) => session.micPrompt === 'system');

  return (
    <ThemedSwitch
      accessibilityLabel={t('adaptive.masking')}
      isOn={isOn || isAwaitingPermission}
      isBusy={isAwaitingPermission}
      onChange={adaptive.setAdaptiveOn}
    />
  );
}
