import {createStore, type StoreApi} from 'zustand';
import {BUILT_IN_LIBRARY, type Library} from '../model/library/library';
import {LIBRARY_RECORD_TYPES} from '../model/sync/records';
import {loadLibrary} from '../services/db/libraryRepository';
import type {Reloadable} from './storeContext';

export interface LibraryState extends Reloadable {
  library: Library;
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(set => ({
    library: BUILT_IN_LIBRARY,
    recordTypes: LIBRARY_RECORD_TYPES,
    load: async database => set({library: await loadLibrary(database)}),
  }));
}
