import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';

/**
 * Returns a function that awaits the save of a one-tap action, such as a
 * switch, and shows the app's failure banner when it rejects.
 */
export function useRunAction(): (action: Promise<unknown>) => void {
  const {saveStatusStore, dependencies} = useServices();
  return useCallback(
    action => {
      action.catch(error => {
        dependencies.reportError(error);
        saveStatusStore.setState({hasFailedAction: true});
      });
    },
    [saveStatusStore, dependencies],
  );
}
