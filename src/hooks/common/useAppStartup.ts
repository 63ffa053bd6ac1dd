import {useEffect, useState} from 'react';
import type {AppDependencies} from '../../platform/dependencies';
import type {Unsubscribe} from '../../platform/subscription';
import {
  createAppStores,
  startAppStores,
  type AppStores,
} from '../../services/appServices';

interface AppStartup {
  stores: AppStores | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Opens the stored data, and runs the stores until the app unmounts. */
export function useAppStartup(dependencies: AppDependencies): AppStartup {
  const [stores, setStores] = useState<AppStores | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    let isMounted = true;
    let stopStores: Unsubscribe | undefined;
    createAppStores(dependencies)
      .then(createdStores => {
        if (isMounted) {
          stopStores = startAppStores(createdStores);
          setStores(createdStores);
        }
      })
      .catch(error => {
        dependencies.reportError(error);
        setHasFailed(true);
      });
    return () => {
      isMounted = false;
      stopStores?.();
    };
  }, [dependencies, hasFailed]);

  return {stores, hasFailed, retry: () => setHasFailed(false)};
}
