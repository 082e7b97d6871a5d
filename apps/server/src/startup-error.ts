/** A failure that the operator can fix. Its message is one line that says how. */
export class StartupError extends Error {}

/** Runs a command's entry point, and prints a StartupError without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
