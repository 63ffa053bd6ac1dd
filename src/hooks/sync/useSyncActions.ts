import {useServices} from '../../contexts/ServicesContext';
import type {HistoryChoice} from '../../model/sync/syncAccount';
import {
  deleteAccount,
  resolveSignIn,
  signIn,
  signOut,
} from '../../services/sync/accountActions';
import {deleteAllData} from '../../services/sync/dataDeletion';
import {syncNow} from '../../services/sync/syncActions';

interface SyncActions {
  signIn(): Promise<void>;
  resolveSignIn(choice: HistoryChoice | null): Promise<void>;
  signOut(): Promise<void>;
  syncNow(): Promise<void>;
  deleteAccount(): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function useSyncActions(): SyncActions {
  const services = useServices();
  return {
    signIn: () => signIn(services),
    resolveSignIn: choice => resolveSignIn(services, choice),
    signOut: () => signOut(services),
    syncNow: () => syncNow(services),
    deleteAccount: () => deleteAccount(services),
    deleteAllData: () => deleteAllData(services),
  };
}
