import type { Conditions, ConditionsStore } from '../phone/conditions';
import { PHONE_MODELS } from '../phone/phoneModels';

/**
 * react-native-safe-area-context measures the padding of a hidden element, which is `env(safe-area-inset-*)`.
 * A page cannot set those variables, so this overrides the padding.
 */
export function simulateSafeArea(conditions: ConditionsStore): void {
  const styleElement = document.head.appendChild(document.createElement('style'));

  function applyInsets({ phoneSize, isKeyboardShown }: Conditions): void {
    const { topInset, bottomInset } = PHONE_MODELS[phoneSize];
    const padding = `${topInset}px 0 ${isKeyboardShown ? 0 : bottomInset}px`;
    styleElement.textContent = `[style*='safe-area-inset-top'] { padding: ${padding} !important; }`;
  }

  applyInsets(conditions.getState());
  conditions.subscribe(applyInsets);
}
