import { getBlockCount } from '@/dsp/analysis/analysisFormat';
import { type BandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { BAND_COUNT } from '@/dsp/bands';
import { smoothLiftDb } from '@/dsp/lift/liftSmoothing';
import { getBandLiftDb, getTargetLiftDb } from '@/dsp/lift/liftTarget';
import { createRepetitionHold, type RepetitionHold } from '@/dsp/lift/repetitionHold';
import type { AppStores } from '@/stores/appStores';
import type { AnalysisFrame } from '@/types/analysisFrame';
import type { AudioEngine } from '@/types/audioEngine';
import type { SessionState } from '@/types/session';

/** Without frames, the lift is held for 1 s and then falls to 0 over 3 s. */
const HOLD_TICK_COUNT = getBlockCount(1);
const DECAY_TICK_COUNT = getBlockCount(3);

/** The output is closed in these states, and the next one starts without lift. */
const SILENT_STATES: SessionState[] = ['idle', 'stopped', 'interrupted'];

/** Turns the engine's analysis frames into `setLift` calls. */
export function connectLiftControl(
  engine: AudioEngine,
  { settings, session }: Pick<AppStores, 'settings' | 'session'>,
): void {
  let liftDb = ZERO_BANDS;
  let holdTarget: RepetitionHold | null = null;
  /** Counts down from the last frame, through the hold and then the decay. */
  let ticksUntilFlat = 0;

  const isFlat = (): boolean => !liftDb.some((bandLiftDb) => bandLiftDb > 0);

  function setLift(nextLiftDb: BandValues): void {
    if (nextLiftDb.every((bandLiftDb, bandIndex) => bandLiftDb === liftDb[bandIndex])) return;
    liftDb = nextLiftDb;
    const allBandsDb = new Float64Array(BAND_COUNT);
    allBandsDb.set(liftDb);
    engine.setLift(allBandsDb);
  }

  function handleFrame(frame: AnalysisFrame): void {
    const { adaptiveOn, adaptiveMode, response, maxLiftDb } = settings.getState().settings;
    const { state, isTimerFading } = session.getState();
    if (!adaptiveOn || SILENT_STATES.includes(state)) return;
    ticksUntilFlat = HOLD_TICK_COUNT + DECAY_TICK_COUNT - 1;
    if (frame.estimatorState === 'probing') return;
    if (frame.estimatorState === 'settling') holdTarget = null;

    const isReady = frame.estimatorState === 'ready';
    const hasSound = isReady && frame.isBandLiftable.includes(true);
    const frameTargetDb = hasSound ? getTargetLiftDb(frame, { adaptiveMode, maxLiftDb }) : ZERO_BANDS;
    holdTarget ??= createRepetitionHold(response);
    const targetDb = holdTarget(frameTargetDb, frame.t / 1000);
    if (targetDb === ZERO_BANDS && isFlat()) return;
    const canRise = state !== 'fadingOut' && !isTimerFading;
    setLift(
      liftDb.map((bandLiftDb, bandIndex) => {
        const bandTargetDb = getBandLiftDb(targetDb[bandIndex], canRise ? maxLiftDb : bandLiftDb);
        return smoothLiftDb(bandLiftDb, bandTargetDb, response);
      }),
    );
  }

  function handleTick(): void {
    if (ticksUntilFlat === 0) return;
    ticksUntilFlat--;
    if (ticksUntilFlat >= DECAY_TICK_COUNT) return;
    setLift(liftDb.map((bandLiftDb) => (bandLiftDb * ticksUntilFlat) / (ticksUntilFlat + 1)));
  }

  function startDecay(): void {
    ticksUntilFlat = Math.min(ticksUntilFlat, DECAY_TICK_COUNT);
    holdTarget = null;
  }

  function resetLift(): void {
    startDecay();
    setLift(ZERO_BANDS);
  }

  engine.on('frame', handleFrame);
  engine.on('tick', handleTick);
  engine.on('stalled', resetLift);
  engine.on('micState', (micState) => {
    if (micState !== 'granted') startDecay();
  });
  session.subscribe(({ state }, previous) => {
    if (state !== previous.state && SILENT_STATES.includes(state)) resetLift();
  });
  settings.subscribe(
    ({ settings: { adaptiveOn, adaptiveMode, response, maxLiftDb } }, { settings: previous }) => {
      if (previous.adaptiveOn && !adaptiveOn) startDecay();
      if (adaptiveMode !== previous.adaptiveMode || response !== previous.response) holdTarget = null;
      if (maxLiftDb < previous.maxLiftDb) {
        setLift(liftDb.map((bandLiftDb) => getBandLiftDb(bandLiftDb, maxLiftDb)));
      }
    },
  );
}
