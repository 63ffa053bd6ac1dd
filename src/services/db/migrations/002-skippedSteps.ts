// Only the device that started a run resumes it, so this table does not sync.
export const SKIPPED_STEPS: string[] = [
  `CREATE TABLE skipped_steps (
    run_id TEXT NOT NULL,
    step_index INTEGER NOT NULL,
    PRIMARY KEY (run_id, step_index)) WITHOUT ROWID`,
  `CREATE TRIGGER run_deleted AFTER DELETE ON sequence_runs BEGIN
    DELETE FROM skipped_steps WHERE run_id = OLD.id;
  END`,
];
