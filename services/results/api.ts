import { insertRows } from '@/api/database/connection';
import type { Database } from '@/api/database/database';
import type { RulesPack } from '@/engine/rules/schema';
import { listAllHouseholds } from '@/services/households/api';
import type { HouseholdRecord } from '@/services/households/types';
import type { Page } from '@/services/records/queries';
import { isResultOutdated } from '@/services/results/freshness';
import { createResultRow, parseResultRow, type ResultRow } from '@/services/results/result-rows';
import type { SavedResult } from '@/services/results/types';

export interface ResultInput {
  record: HouseholdRecord;
  pack: RulesPack;
}

interface ResultsInput {
  records: HouseholdRecord[];
  pack: RulesPack;
}

const SELECT_RESULTS = `SELECT CalcResult.*, label
  FROM CalcResult JOIN HouseholdProfile ON HouseholdProfile.id = profileId`;

export async function listResults(database: Database, { limit, offset }: Page): Promise<SavedResult[]> {
  const sql = `${SELECT_RESULTS} ORDER BY sequence DESC LIMIT ? OFFSET ?`;
  return (await database.queryRows<ResultRow>(sql, [limit, offset])).map(parseResultRow);
}

export async function readResult(database: Database, resultId: string): Promise<SavedResult | null> {
  const [row] = await database.queryRows<ResultRow>(`${SELECT_RESULTS} WHERE CalcResult.id = ?`, [resultId]);
  return row ? parseResultRow(row) : null;
}

/** Counts the households whose latest saved result is stale or from older standards. */
export async function countOutdatedHouseholds(database: Database, pack: RulesPack): Promise<number> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const groups = await database.queryRows<{ stale: number; rulesVersion: string; count: number }>(
    `SELECT stale, rulesVersion, count(*) AS count
    FROM (SELECT max(sequence), stale, rulesVersion FROM CalcResult GROUP BY profileId)
    GROUP BY stale, rulesVersion`,
  );
  return groups
    .filter(({ stale, rulesVersion }) => isResultOutdated({ stale: stale === 1, rulesVersion }, pack))
    .reduce((total, { count }) => total + count, 0);
}

/** Adds a current result. Earlier results are kept. */
export function saveResult(database: Database, { record, pack }: ResultInput, now: Date): Promise<void> {
  const row = createResultRow(record, pack, now);
  return database.runStatement((connection) => insertRows(connection, 'CalcResult', [row]));
}

/** Like `saveResult`, for many households in one transaction. */
export function saveResults(database: Database, { records, pack }: ResultsInput, now: Date): Promise<void> {
  const rows = records.map((record) => createResultRow(record, pack, now));
  return database.runTransaction((connection) => insertRows(connection, 'CalcResult', rows));
}

/** Returns the number of households that got a new result. */
export async function recalculateOutdatedResults(
  database: Database,
  pack: RulesPack,
  now: Date,
): Promise<number> {
  const records = (await listAllHouseholds(database)).filter(
    ({ latestResult }) => latestResult !== null && isResultOutdated(latestResult, pack),
  );
  await saveResults(database, { records, pack }, now);
  return records.length;
}

export function deleteResult(database: Database, resultId: string): Promise<void> {
  return database.runDeletion((connection) =>
    connection.runAsync('DELETE FROM CalcResult WHERE id = ?', [resultId]),
  );
}
