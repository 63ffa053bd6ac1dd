import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';

type Outcome<Data> =
  | {status: 'loading'}
  | {status: 'failed'}
  | {status: 'loaded'; data: Data};

export type ScreenTask<Data> = Outcome<Data> & {retry: () => void};

/**
 * Runs the memoized `task` each time the screen gains focus, and when `task` or
 * `revision` changes. The previous result stays until the next one arrives.
 */
export function useScreenTask<Data>(
  task: () => Promise<Data>,
  revision = 0,
): ScreenTask<Data> {
  const {reportError} = useServices().dependencies;
  const [outcome, setOutcome] = useState<Outcome<Data>>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      task().then(
        data => isCurrent && setOutcome({status: 'loaded', data}),
        error => {
          reportError(error);
          return isCurrent && setOutcome({status: 'failed'});
        },
      );
      return () => {
        isCurrent = false;
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the two counters only trigger a rerun
    }, [task, reportError, revision, attemptCount]),
  );

  const retry = (): void => {
    setOutcome({status: 'loading'});
    setAttemptCount(count => count + 1);
  };
  return {...outcome, retry};
}
