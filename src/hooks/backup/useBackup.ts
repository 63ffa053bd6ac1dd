import {useRef, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Backup} from '../../model/backup/backup';
import {
  BackupError,
  type BackupFailure,
} from '../../services/backup/backupError';
import {
  exportBackup,
  importBackup,
  previewImport,
  type ImportPreview,
} from '../../services/backup/backupActions';

type Operation = 'export' | 'preview' | 'import';

export type OperationState =
  | {status: 'idle' | 'running' | 'succeeded'}
  | {status: 'failed'; failure: BackupFailure};

const IDLE_STATE: OperationState = {status: 'idle'};

interface BackupControls {
  isBusy: boolean;
  /** Only the latest operation has a state other than idle. */
  getState: (operation: Operation) => OperationState;
  /** The backup that awaits confirmation. */
  preview: ImportPreview | null;
  startExport: () => void;
  startPreview: () => void;
  startImport: (backup: Backup) => void;
  closePreview: () => void;
}

/** Runs the backup screen's operations, one at a time. */
export function useBackup(): BackupControls {
  const services = useServices();
  const [latest, setLatest] = useState<{
    operation: Operation;
    state: OperationState;
  }>();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  // A second press can arrive before the running state has rendered.
  const isRunning = useRef(false);

  /** `action` resolves to `false` when the user cancels it. */
  const runOperation = async (
    operation: Operation,
    action: () => Promise<boolean>,
  ): Promise<void> => {
    if (isRunning.current) {
      return;
    }
    const setState = (state: OperationState): void =>
      setLatest({operation, state});
    isRunning.current = true;
    setState({status: 'running'});
    try {
      setState({status: (await action()) ? 'succeeded' : 'idle'});
    } catch (error) {
      if (error instanceof BackupError) {
        setState({status: 'failed', failure: error.failure});
      } else {
        services.dependencies.reportError(error);
        setState({status: 'failed', failure: {code: `${operation}Failed`}});
      }
    }
    isRunning.current = false;
  };

  return {
    isBusy: latest?.state.status === 'running',
    getState: operation =>
      latest?.operation === operation ? latest.state : IDLE_STATE,
    preview,
    startExport: () => runOperation('export', () => exportBackup(services)),
    startPreview: () =>
      runOperation('preview', async () => {
        const result = await previewImport(services);
        setPreview(result);
        return result !== null;
      }),
    startImport: backup =>
      runOperation('import', async () => {
        await importBackup(services, backup);
        setPreview(null);
        return true;
      }),
    closePreview: () => {
      if (!isRunning.current) {
        setPreview(null);
      }
    },
  };
}
