import React from 'react';
import CounterView from '../components/counter/CounterView';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import {useOpenCounter} from '../hooks/counter/useOpenCounter';
import type {RootScreenProps} from '../navigation/routes';

/** Serves both the Counter and the General Counter routes. */
const CounterScreen: React.FC<
  RootScreenProps<'Counter' | 'GeneralCounter'>
> = ({route: {params}}) => {
  const storeQuery = useOpenCounter(params);
  return storeQuery.isSuccess ? (
    <CounterView
      goalId={params && 'goalId' in params ? params.goalId : undefined}
    />
  ) : (
    <StackScreen title="">
      <QueryResult query={storeQuery} />
    </StackScreen>
  );
};

export default CounterScreen;
