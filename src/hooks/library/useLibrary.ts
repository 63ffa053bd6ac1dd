import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import type {Library} from '../../model/library/library';

export function useLibrary(): Library {
  return useStore(useServices().libraryStore, state => state.library);
}
