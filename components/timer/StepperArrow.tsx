import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAppServices } from '@/hooks/appServices';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 140;

interface StepperArrowProps {
  icon: 'chevron-up' | 'chevron-down';
  accessibilityLabel: string;
  isEnabled: boolean;
  onStep: () => void;
}

/** Steps once for a tap, and repeatedly while held. */
export function StepperArrow({
  icon,
  accessibilityLabel,
  isEnabled,
  onStep,
}: StepperArrowProps): ReactElement {
  const { clock } = useAppServices();
  const [isHeld, setIsHeld] = useState(false);

  // Each step renders this component with a new `onStep`, which schedules the next step.
  useEffect(
    () => (isHeld && isEnabled ? clock.setTimer(onStep, REPEAT_INTERVAL_MS) : undefined),
    [clock, isHeld, isEnabled, onStep],
  );

  function startRepeating(): void {
    setIsHeld(true);
    onStep();
  }

  return (
    <IconButton
      icon={icon}
      colour="link"
      variant="plain"
      accessibilityLabel={accessibilityLabel}
      disabled={!isEnabled && !isHeld}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.arrow}
    />
  );
}

const styles = StyleSheet.create({
  arrow: { alignSelf: 'stretch' },
});
