import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Database} from '../../platform/database';
import {
  loadDhikrDetailData,
  type DhikrDetailData,
} from '../../services/db/collectionRepository';
import {setFavourite as storeFavourite} from '../../services/collection/favouriteActions';
import {useToday} from '../goal/useProgress';
import {useRunAction} from '../common/useRunAction';
import {useScreenQuery} from '../common/useScreenQuery';
import type {ScreenTask} from '../common/useScreenTask';

interface DhikrDetail {
  task: ScreenTask<DhikrDetailData>;
  setFavourite: (isFavourite: boolean) => void;
}

export function useDhikrDetail(dhikrId: string): DhikrDetail {
  const services = useServices();
  const runAction = useRunAction();
  const today = useToday();
  const task = useScreenQuery(
    useCallback(
      (database: Database) => loadDhikrDetailData(database, dhikrId, today),
      [dhikrId, today],
    ),
  );
  const setFavourite = (isFavourite: boolean): void => {
    runAction(storeFavourite(services, {dhikrId, isFavourite}));
  };
  return {task, setFavourite};
}
