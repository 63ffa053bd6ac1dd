import type {RecordType} from '../sync/records';

export type BackupFailure =
  | {
      code:
        | 'emptyFile'
        | 'damagedFile'
        | 'foreignFile'
        | 'newerVersion'
        | 'fileTooLarge'
        | 'unreadableFile'
        | 'invalidEncoding'
        | 'unsavedTaps'
        | 'exportTooLarge'
        | 'exportFailed'
        | 'previewFailed'
        | 'importFailed';
    }
  | {code: 'invalidField'; fieldPath: string}
  | {
      code: 'invalidRecord';
      recordType: RecordType | 'tombstone';
      /** Starts at 1 in each table. */
      rowNumber: number;
      columnName: string;
    };

/** An export or import that failed for a cause that the user is told. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`Backup operation failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
