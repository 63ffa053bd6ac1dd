/** @jest-environment node */
import fc from 'fast-check';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {openSqliteDatabase} from '../sqliteDatabase';
import {setUpTemporaryDirectory} from '../temporaryDirectory';

const KILL_COUNT = 200;
const DATABASE_COUNT = 2;
const MAX_TAPS_PER_WRITE = 3;

const getTemporaryPath = setUpTemporaryDirectory();

/** Kills a writer after `writeCount` writes; returns its last committed count. */
async function runAndKillWriter(databasePath, writeCount) {
  const writer = spawn(
    process.execPath,
    [
      '--require',
      'tsx/cjs',
      path.join(__dirname, 'tapWriter.ts'),
      databasePath,
    ],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  let output = '';
  writer.stdout.on('data', chunk => {
    output += chunk;
    // The writer continues until SIGKILL arrives, at any point of a write.
    if (output.split('\n').length > writeCount) {
      writer.kill('SIGKILL');
    }
  });
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

function expectIntactDatabase(databasePath, committedCount) {
  const {connection} = openSqliteDatabase(databasePath);
  const selectRows = sql => connection.prepare(sql).raw().all();
  const [[storedCount]] = selectRows('SELECT SUM(count) FROM tallies');

  expect(storedCount).toBeGreaterThanOrEqual(committedCount);
  expect(storedCount).toBeLessThanOrEqual(committedCount + MAX_TAPS_PER_WRITE);
  expect(
    selectRows('SELECT date, total FROM daily_totals ORDER BY date'),
  ).toEqual(
    selectRows(
      'SELECT date, SUM(count) FROM tallies GROUP BY date ORDER BY date',
    ),
  );
  expect(selectRows('SELECT total FROM dhikr_totals')).toEqual([[storedCount]]);
  expect(selectRows('SELECT total FROM parent_totals')).toEqual([
    [storedCount],
  ]);
  connection.close();
}

it(`keeps every committed tap through ${KILL_COUNT} kills`, async () => {
  const killSchedules = fc.sample(
    fc.array(fc.integer({min: 1, max: 60}), {
      minLength: KILL_COUNT / DATABASE_COUNT,
      maxLength: KILL_COUNT / DATABASE_COUNT,
    }),
    {seed: 20270110, numRuns: DATABASE_COUNT},
  );

  await Promise.all(
    killSchedules.map(async (writeCounts, index) => {
      const databasePath = getTemporaryPath(`${index}.sqlite`);
      for (const writeCount of writeCounts) {
        const committedCount = await runAndKillWriter(databasePath, writeCount);
        expectIntactDatabase(databasePath, committedCount);
      }
    }),
  );
}, 900_000);
