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
  const opening = useOpenCounter(params);
  return opening.isSuccess ? (
    <CounterView />
  ) : (
    <StackScreen title="">
      <QueryResult query={opening} />
    </StackScreen>
  );
};

export default CounterScreen;
