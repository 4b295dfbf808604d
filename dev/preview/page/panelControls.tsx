import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Conditions, ConditionsStore } from '../phone/conditions';

type FlagName = Extract<keyof Conditions, `is${string}`>;
type ChoiceName = 'room' | 'permission' | 'output' | 'phoneSize';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ConditionChoiceProps<Name extends ChoiceName> {
  conditions: ConditionsStore;
  name: Name;
  label: string;
  optionLabels: Record<Conditions[Name], string>;
}

export function ConditionChoice<Name extends ChoiceName>({
  conditions,
  name,
  label,
  optionLabels,
}: ConditionChoiceProps<Name>): ReactElement {
  const selectedValue = useStore(conditions, (state) => state[name]);
  return (
    <fieldset className="panel-choice">
      <legend>{label}</legend>
      {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
        <label key={value}>
          <input
            type="radio"
            name={name}
            checked={value === selectedValue}
            onChange={() => conditions.setState({ [name]: value })}
          />
          {optionLabel}
        </label>
      ))}
    </fieldset>
  );
}

interface ConditionSwitchProps {
  conditions: ConditionsStore;
  name: FlagName;
  label: string;
  /** Reloads the page after a change, for a condition that the app meets only at launch. */
  isRestartRequired?: boolean;
}

export function ConditionSwitch({
  conditions,
  name,
  label,
  isRestartRequired,
}: ConditionSwitchProps): ReactElement {
  const isOn = useStore(conditions, (state) => state[name]);

  function toggleCondition(): void {
    conditions.setState({ [name]: !isOn });
    if (isRestartRequired) location.reload();
  }

  return (
    <label className="panel-switch">
      <span>
        {label} {isRestartRequired && <small>restarts</small>}
      </span>
      <input type="checkbox" role="switch" checked={isOn} onChange={toggleCondition} />
    </label>
  );
}
