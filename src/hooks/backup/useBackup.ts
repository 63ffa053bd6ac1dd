import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Backup, ImportChoices} from '../../model/backup/backup';
import {BackupError, type BackupFailure} from '../../model/backup/backupError';
import type {ImportPreview} from '../../model/backup/importSummary';
import {
  exportBackup,
  importBackup,
  previewImport,
  type ExportResult,
} from '../../services/backup/backupActions';
import {useFormMutation} from '../common/mutations';

type BackupRequest =
  | {operation: 'export'}
  | {operation: 'preview'}
  | {operation: 'import'; backup: Backup; choices: ImportChoices};

export interface OperationState extends Partial<ExportResult> {
  isPending?: boolean;
  isSuccess?: boolean;
  failure?: BackupFailure;
}

interface BackupControls {
  isBusy: boolean;
  /** Only the latest operation has a state. */
  getState: (operation: BackupRequest['operation']) => OperationState;
  /** The backup that awaits confirmation. */
  preview: ImportPreview | null;
  startOperation: (request: BackupRequest) => void;
  closePreview: () => void;
}

/** Runs the backup screen's operations, one at a time. */
export function useBackup(): BackupControls {
  const services = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const {mutate, variables, data, error, isPending} = useFormMutation(
    async (request: BackupRequest): Promise<OperationState> => {
      switch (request.operation) {
        case 'export': {
          const result = await exportBackup(services);
          return {...result, isSuccess: result !== null};
        }
        case 'preview':
          setPreview(await previewImport(services));
          return {};
        case 'import':
          await importBackup(services, request.backup, request.choices);
          setPreview(null);
          return {isSuccess: true};
      }
    },
  );

  return {
    isBusy: isPending,
    getState: operation => {
      if (variables?.operation !== operation) {
        return {};
      }
      if (error instanceof BackupError) {
        return {failure: error.failure};
      }
      return error
        ? {failure: {code: `${operation}Failed`}}
        : {...data, isPending};
    },
    preview,
    startOperation: mutate,
    closePreview: () => (isPending ? undefined : setPreview(null)),
  };
}
