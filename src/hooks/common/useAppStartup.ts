import {useEffect, useState} from 'react';
import type {AppDependencies} from '../../platform/dependencies';
import type {Unsubscribe} from '../../platform/subscription';
import {
  createAppServices,
  startAppServices,
  type AppServices,
} from '../../services/appServices';

interface AppStartup {
  services: AppServices | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Opens the stored data, and runs the services until the app unmounts. */
export function useAppStartup(dependencies: AppDependencies): AppStartup {
  const [services, setServices] = useState<AppServices | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    let isMounted = true;
    let stopServices: Unsubscribe | undefined;
    createAppServices(dependencies)
      .then(createdServices => {
        if (isMounted) {
          stopServices = startAppServices(createdServices);
          setServices(createdServices);
        }
      })
      .catch(error => {
        dependencies.reportError(error);
        setHasFailed(true);
      });
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [dependencies, hasFailed]);

  return {services, hasFailed, retry: () => setHasFailed(false)};
}
