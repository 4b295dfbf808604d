import { gluestackUIConfig } from '@gluestack-ui/config';
import { createComponents, createStyle } from '@gluestack-ui/themed';

import { colourTokens } from './colourTokens';
import { PRESSED_OPACITY, radii, SLIDER_THUMB_SIZE } from './dimensions';

/** gluestack's base tokens, with this theme's styles for the components that the app uses. */
export const gluestackConfig = {
  ...gluestackUIConfig,
  components: createComponents({
    Alert: createStyle({
      backgroundColor: colourTokens.raised,
      borderColor: colourTokens.panelBorder,
      borderRadius: radii.medium,
      borderWidth: 1,
    }),
    Pressable: createStyle({ ':active': { opacity: PRESSED_OPACITY } }),
    Slider: createStyle({ justifyContent: 'center', height: SLIDER_THUMB_SIZE }),
    SliderTrack: createStyle({
      backgroundColor: colourTokens.track,
    }),
    SliderFilledTrack: createStyle({ height: '100%' }),
    SliderThumb: createStyle({
      position: 'absolute',
      width: SLIDER_THUMB_SIZE,
      height: SLIDER_THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colourTokens.thumb,
    }),
  }),
};
