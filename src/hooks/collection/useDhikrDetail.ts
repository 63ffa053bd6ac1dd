import {useCallback} from 'react';
import {useStores} from '../../contexts/StoresContext';
import type {Database} from '../../platform/database';
import {
  buildFavouriteWrite,
  loadDhikrDetailData,
  type DhikrDetailData,
} from '../../services/db/collectionRepository';
import {useToday} from '../goal/useProgress';
import {useRunAction} from '../common/useRunAction';
import {useScreenQuery} from '../common/useScreenQuery';
import type {ScreenTask} from '../common/useScreenTask';

interface DhikrDetail {
  task: ScreenTask<DhikrDetailData>;
  setFavourite: (isFavourite: boolean) => void;
}

export function useDhikrDetail(dhikrId: string): DhikrDetail {
  const {saveEdit, dependencies} = useStores();
  const runAction = useRunAction();
  const today = useToday();
  const task = useScreenQuery(
    useCallback(
      (database: Database) => loadDhikrDetailData(database, dhikrId, today),
      [dhikrId, today],
    ),
  );
  const setFavourite = (isFavourite: boolean): void => {
    const now = dependencies.clock.now();
    runAction(saveEdit([buildFavouriteWrite(dhikrId, isFavourite, now)]));
  };
  return {task, setFavourite};
}
