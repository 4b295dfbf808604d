/** Runs `command` after all earlier commands have settled, and settles as it does. */
export type CommandQueue = (command: () => Promise<unknown>) => Promise<void>;

export function createCommandQueue(): CommandQueue {
  let lastCommand: Promise<void> = Promise.resolve();
  return (command) => {
    const runCommand = async (): Promise<void> => {
      await command();
    };
    // An earlier command's rejection has gone to its own caller, and must not block this one.
    lastCommand = lastCommand.then(runCommand, runCommand);
    return lastCommand;
  };
}
