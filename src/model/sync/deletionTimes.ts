import {MAX_TIMESTAMP} from '../limits';
import type {PendingDeletion, ServerContact, SyncAccount} from './syncAccount';

// A deletion compares times of different clocks. An age converts a time
// correctly unless the clock was set after it, and the clocks' offset at a
// contact does so unless the clock was set in between. Where the two disagree,
// each function takes the reading that keeps more taps.

function getClockOffset({serverTime, deviceTime}: ServerContact): number {
  return serverTime - deviceTime;
}

/**
 * Returns the offset that dates this device's pending records latest, or
 * -Infinity before the first contact.
 */
function getMaxClockOffset({
  lastContact,
  lastCleanContact,
}: SyncAccount): number {
  const contacts = [lastContact, lastCleanContact].filter(
    contact => contact !== null,
  );
  return Math.max(...contacts.map(getClockOffset));
}

/** Returns the server's time at `now` by earlier contacts, or 0 without any. */
export function getExpectedServerTime(
  account: SyncAccount,
  now: number,
): number {
  return Math.max(0, now + getMaxClockOffset(account));
}

/**
 * Returns the age of a pending record's last tap or edit, or undefined if it is
 * in doubt. The change followed `lastCleanContact`, so an earlier `changedAt`
 * can come from a clock that was set back.
 */
export function getChangeAge(
  {lastCleanContact}: SyncAccount,
  changedAt: number,
  now: number,
): number | undefined {
  return lastCleanContact && changedAt >= lastCleanContact.deviceTime
    ? Math.max(0, now - changedAt)
    : undefined;
}

/** Returns the age of a pending record's import, or 0 if it is in doubt. */
export function getImportAge(
  account: SyncAccount,
  importedAt: number,
  now: number,
): number {
  // The import of a first sign-in precedes every clean contact.
  return account.lastCleanContact
    ? getChangeAge(account, importedAt, now) ?? 0
    : Math.max(0, now - importedAt);
}

/**
 * Returns this device's time of a deletion that the server reported, in answer
 * to a request sent at `sentAt`.
 */
export function getLocalCutoff(
  account: SyncAccount,
  {
    deletedBefore,
    deletionAgeMs,
  }: {deletedBefore: number; deletionAgeMs: number},
  sentAt: number,
): number {
  const cutoffByOffset = deletedBefore - getMaxClockOffset(account);
  return Math.min(sentAt - deletionAgeMs, cutoffByOffset);
}

interface RequestTiming {
  now: number;
  /** The longest time that a request can be in flight. */
  timeoutMs: number;
}

/**
 * Returns `deletion` redated to the end of the push that was in flight at its
 * request, since the server can have received that push until then. The push
 * ended by `now`, and within `timeoutMs` even if the app was suspended or killed.
 */
export function postponeDeletion(
  deletion: PendingDeletion,
  {now, timeoutMs}: RequestTiming,
): PendingDeletion {
  if (!deletion.isPushInFlight) {
    return deletion;
  }
  const {requestedAt} = deletion;
  const delayMs = Math.min(Math.max(0, now - requestedAt), timeoutMs);
  return {
    ...deletion,
    requestedAt: requestedAt + delayMs,
    isPushInFlight: false,
  };
}

/** Returns the times that the request of `deletion` sends. */
export function getDeletionTimes(
  {requestedAt, notBefore}: PendingDeletion,
  {lastContact}: SyncAccount,
  {now, timeoutMs}: RequestTiming,
): {ageMs: number; notBefore: number; notAfter?: number} {
  const ageMs = now - requestedAt;
  if (!lastContact) {
    return {ageMs: Math.max(0, ageMs), notBefore};
  }
  const serverTime = Math.max(
    notBefore,
    requestedAt + getClockOffset(lastContact),
  );
  if (ageMs < 0) {
    // The clock was set back; the greatest age makes the server use notBefore.
    return {ageMs: MAX_TIMESTAMP, notBefore: serverTime};
  }
  // The age is right if the clock was set back before the request, or if the
  // deletion is sent at once.
  if (requestedAt < lastContact.deviceTime || ageMs <= timeoutMs) {
    return {ageMs, notBefore};
  }
  // The contact's response took up to timeoutMs, which the offset lacks.
  return {ageMs, notBefore, notAfter: serverTime + timeoutMs};
}
