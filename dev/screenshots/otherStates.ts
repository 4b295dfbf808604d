import type { ScreenStates } from './screenState';

const LARGE_TEXT_ROUTES = ['', 'sound', 'adaptive', 'timer', 'sound-shape', 'presets', 'about', 'night'];

export const OTHER_STATES: ScreenStates = {
  'night-playing': {
    settings: { timerClockTime: '06:30' },
    isPlaying: true,
    prepare: ({ pressControl }) => pressControl('Night screen'),
  },
  'night-stopped': { route: '/night' },
  'other-unknown-route': { route: '/unknown' },
  'other-error-boundary': {
    async prepare({ page, pressControl }) {
      // The Timer screen reads the clock while it renders.
      await page.evaluate(() => {
        const clock = window.previewPhone?.adapters.clock;
        if (clock === undefined) return;
        const { getTime } = clock;
        clock.getTime = () => {
          if (frames[0].document.activeElement?.ariaLabel === 'No timer') throw new Error('Simulated fault');
          return getTime();
        };
      });
      await pressControl('No timer');
    },
  },
  ...Object.fromEntries(
    LARGE_TEXT_ROUTES.map((route) => [
      `large-text-${route || 'player'}`,
      { route: `/${route}`, conditions: { isTextLarge: true } },
    ]),
  ),
};
