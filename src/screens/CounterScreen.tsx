import React, {useCallback, useMemo} from 'react';
import CounterView from '../components/counter/CounterView';
import StackScreen from '../components/common/StackScreen';
import TaskResult from '../components/common/TaskResult';
import {useServices} from '../contexts/ServicesContext';
import {useScreenTask} from '../hooks/common/useScreenTask';
import {FREE_DHIKR_KEY} from '../model/counter/counter';
import type {RootScreenProps} from '../navigation/routes';

/** Serves both the Counter and the General Counter routes. */
const CounterScreen: React.FC<
  RootScreenProps<'Counter' | 'GeneralCounter'>
> = ({route: {params}}) => {
  const {openCounter} = useServices().counterStore.getState();
  const key = useMemo(() => params && {...FREE_DHIKR_KEY, ...params}, [params]);
  const opening = useScreenTask(
    useCallback(() => openCounter(key), [openCounter, key]),
  );
  return opening.status === 'loaded' ? (
    <CounterView />
  ) : (
    <StackScreen title="">
      <TaskResult task={opening} />
    </StackScreen>
  );
};

export default CounterScreen;
