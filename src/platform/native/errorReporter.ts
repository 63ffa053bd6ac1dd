/** Writes to LogBox in a debug build and to the system log in a release. */
export function reportError(error: unknown): void {
  console.error(error);
}
