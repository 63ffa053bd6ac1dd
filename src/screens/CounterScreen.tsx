import React from 'react';
import CounterView from '../components/counter/CounterView';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import MissingItemScreen from '../components/library/MissingItemScreen';
import {useOpenCounter} from '../hooks/counter/useOpenCounter';
import {useLibrary} from '../hooks/library/useLibrary';
import {isCustomId} from '../model/library/customDhikrs';
import type {RootScreenProps} from '../navigation/routes';

/** Serves both the Counter and the General Counter routes. */
const CounterScreen: React.FC<
  RootScreenProps<'Counter' | 'GeneralCounter'>
> = ({route: {params}}) => {
  const storeQuery = useOpenCounter(params);
  const library = useLibrary();
  const dhikrId = params && 'dhikrId' in params ? params.dhikrId : null;
  // After another device's "Delete all my data", a tap would have no name.
  if (isCustomId(dhikrId) && !library.findDhikr(dhikrId)) {
    return <MissingItemScreen kind="dhikr" />;
  }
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
