import React from 'react';
import CounterView from '../components/counter/CounterView';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import {useServices} from '../contexts/ServicesContext';
import {useStoreQuery} from '../hooks/common/queries';
import {FREE_DHIKR_KEY} from '../model/counter/counter';
import type {RootScreenProps} from '../navigation/routes';

/** Serves both the Counter and the General Counter routes. */
const CounterScreen: React.FC<
  RootScreenProps<'Counter' | 'GeneralCounter'>
> = ({route: {params}}) => {
  const {openCounter} = useServices().counterStore.getState();
  const occasionTarget =
    params && 'dhikrId' in params ? params.occasionTarget : undefined;
  const opening = useStoreQuery(params, () =>
    openCounter(params && {...FREE_DHIKR_KEY, ...params}, occasionTarget),
  );
  return opening.isSuccess ? (
    <CounterView />
  ) : (
    <StackScreen title="">
      <QueryResult query={opening} />
    </StackScreen>
  );
};

export default CounterScreen;
