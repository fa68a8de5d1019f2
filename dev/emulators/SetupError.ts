/** A fault in the developer's environment. Its message is one line that names the fix. */
export class SetupError extends Error {}

/** Runs a command-line script, and prints a SetupError without a stack trace. */
export function runScript(script: () => Promise<void>): void {
  script().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}
