import type {Knex} from 'knex';
import type {EpochState} from '../sync/schemas.js';

interface NewSession {
  appleSubject: string;
  encryptedAppleToken: string;
  tokenHash: string;
  now: number;
  expiresAt: number;
}

interface Rotation {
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
  /** Returns the user id, or undefined if `tokenHash` has no unexpired session. */
  rotateRefreshToken(rotation: Rotation): Promise<string | undefined>;
  deleteSession(tokenHash: string): Promise<void>;
  hasUser(userId: string): Promise<boolean>;
}

function selectSessionId(database: Knex, tokenHash: string): Knex.QueryBuilder {
  return database('refresh_tokens')
    .select('session_id')
    .where({token_hash: tokenHash});
}

export function createAuthStore(database: Knex): AuthStore {
  return {
    createSession(session): Promise<User> {
      return database.transaction(async transaction => {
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

    rotateRefreshToken(rotation): Promise<string | undefined> {
      const {tokenHash, successorHash, now, expiresAt} = rotation;
      return database.transaction(async transaction => {
        const session = await transaction('sessions')
          .whereIn('id', selectSessionId(transaction, tokenHash))
          .where('expires_at', '>', now)
          .forUpdate()
          .first<{id: string; user_id: string} | undefined>('id', 'user_id');
        // The previous holder of the row lock can have deleted the token.
        if (
          !session ||
          !(await selectSessionId(transaction, tokenHash).first())
        ) {
          return undefined;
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
        return session.user_id;
      });
    },

    async deleteSession(tokenHash): Promise<void> {
      await database('sessions')
        .whereIn('id', selectSessionId(database, tokenHash))
        .delete();
    },

    async hasUser(userId): Promise<boolean> {
      const ids = await database('users').where({id: userId}).pluck('id');
      return ids.length > 0;
    },
  };
}
