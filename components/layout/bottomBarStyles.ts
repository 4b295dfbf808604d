import { StyleSheet } from 'react-native';

import { colourTokens } from '@/theme';

/**
 * The scrolling body ends this far below the top of the bottom pill, in dp. The pill has its full width there, so
 * the content slides under it and no cut edge shows.
 */
export const BOTTOM_BAR_OVERLAP = 34;

export const bottomBarStyles = StyleSheet.create({
  body: { flex: 1, marginBottom: -BOTTOM_BAR_OVERLAP },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colourTokens.panelBorder,
    backgroundColor: colourTokens.bottomBar,
    boxShadow: `0 -2px 18px 4px ${colourTokens.shadow}`,
  },
});
