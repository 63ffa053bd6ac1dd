export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses has no message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its message and exits with code 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exit(1);
  }
}
