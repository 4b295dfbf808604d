import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { SegmentGroup } from '@/components/ui/SegmentGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSettings } from '@/hooks/appServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { ADAPTIVE_MODES, RESPONSE_SPEEDS } from '@/types/settings';

export function ModePanel(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const mode = useSettings((settings) => settings.adaptiveMode);

  return (
    <ChoicePanel
      accessibilityLabel={t('adaptive.mode')}
      options={ADAPTIVE_MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }))}
      value={mode}
      onChange={(adaptiveMode) => updateSettings({ adaptiveMode })}
      description={t(`adaptive.modeDescriptions.${mode}`)}
    />
  );
}

export function ResponsePanel(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const speed = useSettings((settings) => settings.response);

  return (
    <ChoicePanel
      accessibilityLabel={t('adaptive.response')}
      options={RESPONSE_SPEEDS.map((value) => ({ value, label: t(`common.responses.${value}`) }))}
      value={speed}
      onChange={(response) => updateSettings({ response })}
      description={t(`adaptive.responseDescriptions.${speed}`)}
    />
  );
}

function ChoicePanel<Value extends string>({
  description,
  ...segmentProps
}: ComponentProps<typeof SegmentGroup<Value>> & { description: string }): ReactElement {
  return (
    <GlassPanel label={segmentProps.accessibilityLabel}>
      <SegmentGroup {...segmentProps} />
      <ThemedText variant="footnote" colour="softText">
        {description}
      </ThemedText>
    </GlassPanel>
  );
}
