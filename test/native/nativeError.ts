/** What JavaScript receives when a native module rejects a promise. */
export function createNativeError(code: string, message = 'Native failure') {
  return Object.assign(new Error(message), {code});
}
