import type {Knex} from 'knex';
import {createDeletedAccountError} from '../auth/authenticate.js';
import type {WriteQueue} from '../database/writeQueue.js';
import {assertVersionAccepted} from '../sync/protocolVersion.js';
import {deleteRecordBatches} from './deleteRecordBatches.js';
import {listParentIds, PARENT_TYPES} from './listParentIds.js';

const REMEMBERED_DELETION_COUNT = 1000;

interface Deletion {
  userId: string;
  protocolVersion: number;
  deletionId: string;
  cutoff: number;
}

interface UserRow {
  deleted_before: number;
  protocol_version: number;
  byte_count: number;
}

export interface AccountStore {
  /**
   * Deletes the user's history up to `cutoff` and assigns a new epoch, unless
   * `deletionId` is repeated or a later cutoff is in effect. Returns the
   * deletion's deletedBefore. Throws a 401 or a 426 if the account refuses it.
   */
  deleteRecords(deletion: Deletion): Promise<number>;
  findEncryptedAppleToken(userId: string): Promise<string | undefined>;
  /** Throws a 401 if the user does not exist. */
  deleteUser(userId: string): Promise<void>;
}

/** Returns the size of the deleted records in bytes. */
async function deleteCoveredRecords(
  transaction: Knex.Transaction,
  {userId, protocolVersion, cutoff}: Deletion,
): Promise<number> {
  // Protocol version 1 also deletes by the device's updatedAt.
  const isCovered = transaction.raw(
    protocolVersion === 1
      ? 'least(received_at, updated_at) <= ?'
      : 'received_at <= ?',
    [cutoff],
  );
  const parentIds = await listParentIds(transaction, userId, isCovered);
  return deleteRecordBatches(
    transaction,
    userId,
    transaction.raw('? AND NOT (type = ANY(?) AND id = ANY(?))', [
      isCovered,
      PARENT_TYPES,
      parentIds,
    ]),
  );
}

async function rememberDeletion(
  transaction: Knex.Transaction,
  {userId, deletionId}: Deletion,
  deletedBefore: number,
): Promise<void> {
  await transaction('deletions').insert({
    user_id: userId,
    id: deletionId,
    deleted_before: deletedBefore,
  });
  const selectDeletions = (): Knex.QueryBuilder =>
    transaction('deletions').where({user_id: userId});
  await selectDeletions()
    .whereIn(
      'id',
      selectDeletions()
        .select('id')
        .orderBy('sequence_number', 'desc')
        .offset(REMEMBERED_DELETION_COUNT),
    )
    .delete();
}

async function applyDeletion(
  transaction: Knex.Transaction,
  deletion: Deletion,
): Promise<number> {
  const {userId, deletionId, cutoff} = deletion;
  const user = await transaction('users')
    .where({id: userId})
    .forUpdate()
    .first<UserRow | undefined>(
      'deleted_before',
      'protocol_version',
      'byte_count',
    );
  if (!user) {
    throw createDeletedAccountError();
  }
  assertVersionAccepted(deletion.protocolVersion, user.protocol_version);

  const firstAttempt = await transaction('deletions')
    .where({user_id: userId, id: deletionId})
    .first<{deleted_before: number} | undefined>('deleted_before');
  if (firstAttempt) {
    return firstAttempt.deleted_before;
  }

  let deletedBefore = cutoff;
  if (cutoff >= user.deleted_before) {
    // A device tells a deletion from a restore by a greater deleted_before.
    deletedBefore = Math.max(cutoff, user.deleted_before + 1);
    const deletedBytes = await deleteCoveredRecords(transaction, deletion);
    await transaction('users')
      .where({id: userId})
      .update({
        deleted_before: deletedBefore,
        data_epoch: transaction.fn.uuid(),
        byte_count: user.byte_count - deletedBytes,
      });
  }
  await rememberDeletion(transaction, deletion, deletedBefore);
  return deletedBefore;
}

async function deleteUserRows(
  transaction: Knex.Transaction,
  userId: string,
): Promise<void> {
  // The user's row goes first: its lock waits for a push in progress.
  const userCount = await transaction('users').where({id: userId}).delete();
  if (userCount === 0) {
    throw createDeletedAccountError();
  }
  await deleteRecordBatches(transaction, userId, transaction.raw('true'));
}

export function createAccountStore(
  database: Knex,
  writeQueue: WriteQueue,
): AccountStore {
  return {
    deleteRecords(deletion): Promise<number> {
      return writeQueue.runWrite(deletion.userId, () =>
        database.transaction(transaction =>
          applyDeletion(transaction, deletion),
        ),
      );
    },

    async findEncryptedAppleToken(userId): Promise<string | undefined> {
      const user = await database('users')
        .where({id: userId})
        .first<{encrypted_apple_token: string} | undefined>(
          'encrypted_apple_token',
        );
      return user?.encrypted_apple_token;
    },

    deleteUser(userId): Promise<void> {
      return writeQueue.runWrite(userId, () =>
        database.transaction(transaction =>
          deleteUserRows(transaction, userId),
        ),
      );
    },
  };
}
