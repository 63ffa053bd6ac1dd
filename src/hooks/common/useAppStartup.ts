import {useEffect, useRef, useState} from 'react';
import {DatabaseCorruptError} from '../../platform/database';
import type {AppDependencies} from '../../platform/dependencies';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {subscribeToEvent} from '../../services/appEvents';
import {
  createAppServices,
  startAppServices,
  type AppServices,
} from '../../services/appServices';

/** `setAside`: the corrupt database could not be set aside. */
export type StartupFailure = 'startup' | 'corruption' | 'setAside';

interface AppStartup {
  services: AppServices | null;
  failure: StartupFailure | null;
  /** True once an empty database has replaced a corrupt one. */
  isDatabaseReplaced: boolean;
  retry: () => void;
  replaceDatabase: () => Promise<void>;
}

/**
 * Opens the stored data, and runs the services until the app unmounts or the
 * database proves corrupt.
 */
export function useAppStartup(dependencies: AppDependencies): AppStartup {
  const [services, setServices] = useState<AppServices | null>(null);
  const [failure, setFailure] = useState<StartupFailure | null>(null);
  const [isDatabaseReplaced, setIsDatabaseReplaced] = useState(false);
  const isReplacing = useRef(false);

  useEffect(() => {
    if (failure) {
      return undefined;
    }
    let isMounted = true;
    let stopServices: Unsubscribe | undefined;
    createAppServices(dependencies)
      .then(createdServices => {
        if (isMounted) {
          stopServices = combineSubscriptions([
            subscribeToEvent(createdServices.events, 'corruptionFound', () => {
              setServices(null);
              setFailure('corruption');
            }),
            startAppServices(createdServices),
          ]);
          setServices(createdServices);
        }
      })
      .catch(error => {
        dependencies.reportError(error);
        setFailure(
          error instanceof DatabaseCorruptError ? 'corruption' : 'startup',
        );
      });
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [dependencies, failure]);

  async function replaceDatabase(): Promise<void> {
    // A second press would set the new database aside too.
    if (isReplacing.current) {
      return;
    }
    isReplacing.current = true;
    try {
      await dependencies.setDatabaseAside();
      setIsDatabaseReplaced(true);
      setFailure(null);
    } catch (error) {
      dependencies.reportError(error);
      setFailure('setAside');
    } finally {
      isReplacing.current = false;
    }
  }

  function retry(): void {
    if (!isReplacing.current) {
      setIsDatabaseReplaced(false);
      setFailure(null);
    }
  }

  return {services, failure, isDatabaseReplaced, retry, replaceDatabase};
}
