import type {Knex} from 'knex';
import type {WriteQueue} from '../database/writeQueue.js';
import type {EpochState} from '../sync/schemas.js';

interface NewSession {
  appleSubject: string;
  encryptedAppleToken: string;
  tokenHash: string;
  now: number;
  expiresAt: number;
}

interface Rotation {
  userId: string;
  tokenHash: string;
  successorHash: string;
  now: number;
  expiresAt: number;
}

interface User extends EpochState {
  userId: string;
}

export interface AuthStore {
  /** Creates the user too, on the first sign-in of `appleSubject`. */
  createSession(session: NewSession): Promise<User>;
  /** Returns the id of the user whose session has `tokenHash`. */
  findTokenOwner(tokenHash: string): Promise<string | undefined>;
  /** Returns false if `tokenHash` has no unexpired session. */
  rotateRefreshToken(rotation: Rotation): Promise<boolean>;
  deleteSession(userId: string, tokenHash: string): Promise<void>;
  hasUser(userId: string): Promise<boolean>;
}

function selectSessionId(database: Knex, tokenHash: string): Knex.QueryBuilder {
  return database('refresh_tokens')
    .select('session_id')
    .where({token_hash: tokenHash});
}

export function createAuthStore(
  database: Knex,
  writeQueue: WriteQueue,
): AuthStore {
  function runTransaction<Result>(
    userKey: string,
    write: (transaction: Knex.Transaction) => Promise<Result>,
  ): Promise<Result> {
    return writeQueue.runWrite(userKey, () => database.transaction(write));
  }

  return {
    createSession(session): Promise<User> {
      return runTransaction(session.appleSubject, async transaction => {
        const [user] = (await transaction('users')
          .insert({
            apple_subject: session.appleSubject,
            encrypted_apple_token: session.encryptedAppleToken,
          })
          .onConflict('apple_subject')
          .merge(['encrypted_apple_token'])
          .returning([
            'id as userId',
            'data_epoch as dataEpoch',
            'deleted_before as deletedBefore',
          ])) as [User];
        await transaction('sessions')
          .where({user_id: user.userId})
          .where('expires_at', '<=', session.now)
          .delete();
        const [{id}] = (await transaction('sessions')
          .insert({user_id: user.userId, expires_at: session.expiresAt})
          .returning('id')) as [{id: string}];
        await transaction('refresh_tokens').insert({
          token_hash: session.tokenHash,
          session_id: id,
        });
        return user;
      });
    },

    async findTokenOwner(tokenHash): Promise<string | undefined> {
      const session = await database('sessions')
        .whereIn('id', selectSessionId(database, tokenHash))
        .first<{user_id: string} | undefined>('user_id');
      return session?.user_id;
    },

    rotateRefreshToken(rotation): Promise<boolean> {
      const {userId, tokenHash, successorHash, now, expiresAt} = rotation;
      return runTransaction(userId, async transaction => {
        const session = await transaction('sessions')
          .whereIn('id', selectSessionId(transaction, tokenHash))
          .where('expires_at', '>', now)
          .forUpdate()
          .first<{id: string} | undefined>('id');
        // The previous holder of the row lock can have deleted the token.
        if (
          !session ||
          !(await selectSessionId(transaction, tokenHash).first())
        ) {
          return false;
        }
        // The token and its earlier successors stay valid, because the server
        // cannot know which response, if any, reached the device.
        await transaction('refresh_tokens')
          .where({session_id: session.id})
          .whereNot({token_hash: tokenHash})
          .whereRaw('predecessor_hash IS DISTINCT FROM ?', [tokenHash])
          .delete();
        await transaction('refresh_tokens').insert({
          token_hash: successorHash,
          session_id: session.id,
          predecessor_hash: tokenHash,
        });
        await transaction('sessions')
          .where({id: session.id})
          .update({expires_at: expiresAt});
        return true;
      });
    },

    deleteSession(userId, tokenHash): Promise<void> {
      return runTransaction(userId, async transaction => {
        await transaction('sessions')
          .whereIn('id', selectSessionId(transaction, tokenHash))
          .delete();
      });
    },

    async hasUser(userId): Promise<boolean> {
      const ids = await database('users').where({id: userId}).pluck('id');
      return ids.length > 0;
    },
  };
}
