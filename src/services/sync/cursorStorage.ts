import {z} from 'zod';
import {PROTOCOL_VERSION} from '../../model/sync/records';
import type {SyncAccount} from '../../model/sync/syncAccount';
import type {KeyValueStorage} from '../../platform/keyValueStorage';

const STORAGE_KEY = 'syncCursor';

const storedCursorSchema = z.object({tag: z.string(), cursor: z.int()});

export interface CursorStorage {
  /** Returns 0 unless the cursor was saved for this `account` state and protocol. */
  loadCursor(account: SyncAccount): Promise<number>;
  saveCursor(account: SyncAccount, cursor: number): Promise<void>;
}

export function createCursorStorage(
  storage: KeyValueStorage,
  installationId: string,
): CursorStorage {
  const getTag = ({userId, dataEpoch, generationId}: SyncAccount): string =>
    [PROTOCOL_VERSION, userId, dataEpoch, installationId, generationId].join(
      '/',
    );

  return {
    loadCursor: async account => {
      const json = await storage.getItem(STORAGE_KEY);
      const {data} = storedCursorSchema.safeParse(JSON.parse(json ?? '{}'));
      return data?.tag === getTag(account) ? data.cursor : 0;
    },
    saveCursor: (account, cursor) =>
      storage.setItem(
        STORAGE_KEY,
        JSON.stringify({tag: getTag(account), cursor}),
      ),
  };
}
