import { createTestApp } from '@/test/fakes/createTestApp';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';

describe('the displayed frame', () => {
  it('is the latest frame in the foreground', () => {
    const { engine, stores } = createTestApp();
    const frame = createAnalysisFrame();

    engine.emit('frame', frame);

    expect(stores.frame.getState().frame).toBe(frame);
  });

  it('is not written in the background', () => {
    const { engine, stores, adapters } = createTestApp();
    adapters.system.setStatus({ isForeground: false });

    engine.emit('frame', createAnalysisFrame());

    expect(stores.frame.getState().frame).toBeNull();
  });

  it('is discarded when the microphone closes', () => {
    const { engine, stores } = createTestApp();
    engine.emit('frame', createAnalysisFrame());

    engine.emit('micState', 'off');

    expect(stores.frame.getState().frame).toBeNull();
  });
});
