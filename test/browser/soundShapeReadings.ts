import type { PreviewDriver } from '@/dev/preview/automation/previewDriver';

/** Returns the length of each bar that an overlay draws, bass first, in path units. Empty if it draws none. */
export async function getBarLengths({ app }: PreviewDriver, overlay: 'noise' | 'change'): Promise<number[]> {
  // The Player stays mounted under other screens, so its path comes first.
  const pathData = await app.getByTestId(`sound-shape-${overlay}`).last().getAttribute('d');
  return [...(pathData ?? '').matchAll(/M(\S+) (\S+?)L(\S+) ([^M]+)/g)].map((match) => {
    const [startX, startY, endX, endY] = match.slice(1).map(Number);
    return Math.hypot(endX - startX, endY - startY);
  });
}
