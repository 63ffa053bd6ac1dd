import {
  keepPreviousData,
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import {BackupError} from '../../model/backup/backupError';
import type {RecordType} from '../../model/sync/records';
import type {AppServices} from '../../services/appServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {recordTypes: readonly RecordType[]};
  }
}

// The default, a zero timeout, delays each result by a frame in React Native.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

/**
 * Results are always stale, so a screen rereads the taps when it gains focus.
 * An edit, a pull or a new date refetches the focused screen's queries.
 */
export function createQueryClient({
  dependencies: {reportError},
  events,
}: AppServices): QueryClient {
  const onError = (error: Error): void => {
    if (!(error instanceof BackupError)) {
      reportError(error);
    }
  };
  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError}),
    mutationCache: new MutationCache({onError}),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
        placeholderData: keepPreviousData,
      },
      mutations: {networkMode: 'always'},
    },
  });
  events.on('recordsReloaded', types =>
    queryClient.invalidateQueries({
      predicate: ({meta}) =>
        types.some(type => meta?.recordTypes.includes(type)),
    }),
  );
  return queryClient;
}
