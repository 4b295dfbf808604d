import type { LaunchOptions, PreviewDriver } from '../preview/automation/previewDriver';

/** One state of a screen, and how to reach it from a launch. */
export interface ScreenState extends LaunchOptions {
  /** Presses Play after the launch. */
  isPlaying?: boolean;
  /** The steps from the launch, or from Play, to the state. */
  prepare?(driver: PreviewDriver): Promise<unknown>;
}

export type ScreenStates = Record<string, ScreenState>;

/** Returns a `prepare` step that scrolls the button into the middle of the screen, as far as possible. */
export function createScrollStep(buttonName: string | RegExp): ScreenState['prepare'] {
  return ({ getControl }) =>
    getControl('button', buttonName).evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

export const ADAPTIVE_SETTINGS = { adaptiveOn: true, micExplained: true };

/** Plays with Adaptive Masking on, and captures while the room outline shows a snore. */
export const LIFTING_STATE: ScreenState = {
  settings: {
    ...ADAPTIVE_SETTINGS,
    colour: 'warmPink',
    tone: 62,
    volume: 0.6,
    maxLiftDb: 9,
    timerClockTime: '06:30',
  },
  isPlaying: true,
  async prepare(driver) {
    await driver
      .getText(/lifting.* [89] dB|\+[89] dB/i)
      .first()
      .waitFor();
    await waitForSnore(driver);
  },
};

/** Waits until the room outline, which is longest when the room is loudest, has lengthened by a tenth. */
async function waitForSnore({ app }: PreviewDriver): Promise<void> {
  await app.locator('body').evaluate(async (body) => {
    const outline = [...body.querySelectorAll<SVGPathElement>('[data-testid="sound-shape-room"]')].at(-1);
    let minimumLength = Infinity;
    while (outline && outline.getTotalLength() <= 1.1 * minimumLength) {
      minimumLength = Math.min(minimumLength, outline.getTotalLength());
      await new Promise(requestAnimationFrame);
    }
  });
}
