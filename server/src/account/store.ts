import type {Knex} from 'knex';

interface Deletion {
  userId: string;
  requestedAt: number;
  cutoff: number;
}

export interface AccountStore {
  /**
   * Deletes the user's history up to `cutoff` and assigns a new epoch, unless
   * an earlier call covers it. Returns false if the user does not exist.
   */
  deleteRecords(deletion: Deletion): Promise<boolean>;
  findEncryptedAppleToken(userId: string): Promise<string | undefined>;
  deleteUser(userId: string): Promise<void>;
  /** Assigns every user a new epoch and returns the user count. */
  assignNewEpochs(): Promise<number>;
}

const DELETE_RECORDS_SQL = `
  DELETE FROM records
  WHERE user_id = :userId
    AND NOT (updated_at > :cutoff AND received_at > :cutoff)
    AND NOT (type IN ('counterSession', 'sequenceRun') AND id IN (
      SELECT data ->> 'parentId' FROM records
      WHERE user_id = :userId AND type = 'tally'
        AND updated_at > :cutoff AND received_at > :cutoff
    ))`;

export function createAccountStore(database: Knex): AccountStore {
  return {
    deleteRecords({userId, requestedAt, cutoff}): Promise<boolean> {
      return database.transaction(async transaction => {
        const user = await transaction('users')
          .where({id: userId})
          .forUpdate()
          .first<
            {deleted_before: number; deletion_requested_at: number} | undefined
          >('deleted_before', 'deletion_requested_at');
        if (!user) {
          return false;
        }
        // A retry from a device whose clock is ahead has a later cutoff than
        // its first attempt, so it is recognized by requestedAt.
        const isRetry = requestedAt === user.deletion_requested_at;
        if (cutoff > user.deleted_before && !isRetry) {
          await transaction.raw(DELETE_RECORDS_SQL, {userId, cutoff});
          await transaction('users').where({id: userId}).update({
            deleted_before: cutoff,
            deletion_requested_at: requestedAt,
            data_epoch: database.fn.uuid(),
          });
        }
        return true;
      });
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
      return database.transaction(async transaction => {
        // The user's row goes first: its lock waits for a push in progress.
        await transaction('users').where({id: userId}).delete();
        await transaction('records').where({user_id: userId}).delete();
      });
    },

    async assignNewEpochs(): Promise<number> {
      return await database('users').update({data_epoch: database.fn.uuid()});
    },
  };
}
