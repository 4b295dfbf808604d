import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { ThemedText } from '@/components/ui/ThemedText';
import { space, type TextVariant } from '@/theme';

import { StepperArrow } from './StepperArrow';

interface ArrowStepperProps {
  name: string;
  text: string;
  textVariant?: TextVariant;
  unit?: string;
  /** What a screen reader says after each step: the whole duration or time, since a step can carry over. */
  spokenValue: string;
  stepMinutes: number;
  canIncrease?: boolean;
  canDecrease?: boolean;
  /** Called with `stepMinutes` or its negative. */
  onStep: (stepMinutes: number) => void;
}

export function ArrowStepper({
  name,
  text,
  textVariant = 'numeral',
  unit,
  spokenValue,
  stepMinutes,
  canIncrease = true,
  canDecrease = true,
  onStep,
}: ArrowStepperProps): ReactElement {
  const { t } = useTranslation();

  function increaseValue(): void {
    if (canIncrease) onStep(stepMinutes);
  }

  function decreaseValue(): void {
    if (canDecrease) onStep(-stepMinutes);
  }

  return (
    <View style={styles.column}>
      <StepperArrow
        icon="chevron-up"
        accessibilityLabel={t('timer.stepper.increase', { name })}
        isEnabled={canIncrease}
        onStep={increaseValue}
      />
      <View
        {...getAdjustableProps(increaseValue, decreaseValue)}
        accessibilityLabel={name}
        aria-valuetext={spokenValue}
        style={styles.value}
      >
        <ThemedText variant={textVariant}>{text}</ThemedText>
        {unit !== undefined && <ThemedText colour="softText">{unit}</ThemedText>}
      </View>
      <StepperArrow
        icon="chevron-down"
        accessibilityLabel={t('timer.stepper.decrease', { name })}
        isEnabled={canDecrease}
        onStep={decreaseValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 60, alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: space.x1 },
});
