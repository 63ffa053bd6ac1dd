import {useCallback} from 'react';
import {useStores} from '../../contexts/StoresContext';

/**
 * Returns a function that awaits the save of a one-tap action, such as a
 * switch, and shows the app's failure banner when it rejects.
 */
export function useRunAction(): (action: Promise<unknown>) => void {
  const {dataStore, dependencies} = useStores();
  return useCallback(
    action => {
      action.catch(error => {
        dependencies.reportError(error);
        dataStore.setState({hasFailedAction: true});
      });
    },
    [dataStore, dependencies],
  );
}
