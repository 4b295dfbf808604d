import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SLIDER_THUMB_SIZE } from '@/theme';

import { actAsync } from './renderApp';

const TRACK_WIDTH = 200;

/** Presses the control whose accessible name is `label`. */
export async function pressControl(label: string | RegExp) {
  const control = screen.getByLabelText(label);
  await actAsync(() => fireEvent.press(control));
}

/** Performs a screen reader's action on the control whose accessible name is `label`. */
export async function performAccessibilityAction(label: string | RegExp, actionName: string) {
  const control = screen.getByLabelText(label);
  await actAsync(() => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function layOutSlider(label: string) {
  const slider = screen.getByLabelText(label);
  const layout = { width: TRACK_WIDTH + SLIDER_THUMB_SIZE, height: 48 };
  await actAsync(() => fireEvent(slider, 'layout', { nativeEvent: { layout } }));
  await actAsync(() => jest.runOnlyPendingTimers());
}

/** Drags a slider by `fraction` of its track, starting at the right end of the track. */
export async function dragSlider(label: string, fraction: number) {
  await layOutSlider(label);
  await actAsync(() =>
    fireGestureHandler(getByGestureTestId(`${label} pan`), [
      { state: State.BEGAN, x: TRACK_WIDTH, translationX: 0 },
      { state: State.ACTIVE, x: TRACK_WIDTH, translationX: 0 },
      { state: State.ACTIVE, translationX: fraction * TRACK_WIDTH },
      { state: State.END },
    ]),
  );
}

/** Taps a slider at `fraction` of its track. */
export async function tapSlider(label: string, fraction: number) {
  await layOutSlider(label);
  const x = SLIDER_THUMB_SIZE / 2 + fraction * TRACK_WIDTH;
  await actAsync(() =>
    fireGestureHandler(getByGestureTestId(`${label} tap`), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}
