import { flushPromises } from '@/test/support/flushPromises';
import { createCommandQueue } from '@/utils/commandQueue';

describe('createCommandQueue', () => {
  it('starts a command only after the previous one has finished', async () => {
    const enqueue = createCommandQueue();
    const finishedCommands = [];

    enqueue(() => flushPromises().then(() => finishedCommands.push('slow')));
    await enqueue(async () => finishedCommands.push('fast'));

    expect(finishedCommands).toEqual(['slow', 'fast']);
  });

  it('rejects only for the command that failed', async () => {
    const enqueue = createCommandQueue();

    const results = await Promise.allSettled([
      enqueue(() => Promise.reject(new Error())),
      enqueue(async () => {}),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
