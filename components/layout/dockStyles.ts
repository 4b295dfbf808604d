import { StyleSheet } from 'react-native';

import { colourTokens } from '@/theme';

/**
 * The scrolling body ends this far below the top of the bottom pill, in dp. The pill has its full width there, so
 * the content slides under it and no cut edge shows.
 */
export const DOCK_OVERLAP = 34;

export const dockStyles = StyleSheet.create({
  body: { flex: 1, marginBottom: -DOCK_OVERLAP },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colourTokens.panelBorder,
    backgroundColor: colourTokens.dock,
    boxShadow: `0 0 16px ${colourTokens.shadow}`,
  },
});
