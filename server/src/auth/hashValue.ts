import {createHash} from 'node:crypto';

/** Returns the SHA-256 hex digest of `value`. */
export function hashValue(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
