// Only the device that started a run resumes it, so this table does not sync.
export const STEP_MARKS: string[] = [
  `CREATE TABLE step_marks (
    run_id TEXT NOT NULL,
    step_index INTEGER NOT NULL,
    credited_count INTEGER NOT NULL,
    marked_at INTEGER NOT NULL,
    PRIMARY KEY (run_id, step_index)) WITHOUT ROWID`,
  'INSERT INTO step_marks SELECT run_id, step_index, 0, 0 FROM skipped_steps',
  'DROP TRIGGER run_deleted',
  'DROP TABLE skipped_steps',
  `CREATE TRIGGER run_deleted AFTER DELETE ON sequence_runs BEGIN
    DELETE FROM step_marks WHERE run_id = OLD.id;
  END`,
  // Deleting a run's entry, on any device, replaces its tallies with tombstones.
  `CREATE TRIGGER tally_erased AFTER UPDATE OF deleted ON tallies
    WHEN NEW.deleted AND NOT OLD.deleted BEGIN
    DELETE FROM step_marks WHERE run_id = OLD.parent_id;
  END`,
];
