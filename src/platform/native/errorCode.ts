/** A native module's rejection carries its code as a string property. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}
