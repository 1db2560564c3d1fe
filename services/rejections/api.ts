import { nanoid } from 'nanoid/non-secure';

import { upsertRow, type SqlConnection } from '@/api/database/connection';
import type { Database } from '@/api/database/database';
import type { DecisionReview, RejectionNotice } from '@/engine/rejection/types';
import type { RejectionCase } from '@/services/rejections/types';

interface CaseRow extends Omit<RejectionCase, 'review' | 'stale' | 'closed'> {
  causes: string;
  review: string;
  stale: number;
  closed: number;
}

export interface RejectionCaseInput {
  /** Null creates a case. Otherwise the case is analysed again and keeps its appeal text. */
  caseId: string | null;
  profileId: string;
  notice: RejectionNotice;
  review: DecisionReview;
}

export interface AppealTextInput {
  id: string;
  appealText: string | null;
}

export type CaseClosedInput = Pick<RejectionCase, 'id' | 'closed'>;

const SELECT_CASES = `SELECT id, profileId, noticeDate, decisionDate, benefit, noticeCategory, stale, closed,
  causes, review FROM RejectionCase`;

function parseCaseRow({ causes, review, stale, closed, ...columns }: CaseRow): RejectionCase {
  return {
    ...columns,
    review: { ...JSON.parse(review), causes: JSON.parse(causes) },
    stale: stale === 1,
    closed: closed === 1,
  };
}

export async function listRejectionCases(database: Database, profileId: string): Promise<RejectionCase[]> {
  const sql = `${SELECT_CASES} WHERE profileId = ? ORDER BY noticeDate DESC, rowid DESC`;
  return (await database.queryRows<CaseRow>(sql, [profileId])).map(parseCaseRow);
}

export async function readRejectionCase(database: Database, caseId: string): Promise<RejectionCase | null> {
  const [row] = await database.queryRows<CaseRow>(`${SELECT_CASES} WHERE id = ?`, [caseId]);
  return row ? parseCaseRow(row) : null;
}

/** Returns the ID of the case. */
export async function saveRejectionCase(database: Database, input: RejectionCaseInput): Promise<string> {
  const { causes, ...review } = input.review;
  const row = {
    id: input.caseId ?? nanoid(),
    profileId: input.profileId,
    ...input.notice,
    stale: false,
    causes: JSON.stringify(causes),
    review: JSON.stringify(review),
  };
  await database.runStatement((connection) => upsertRow(connection, 'RejectionCase', row));
  return row.id;
}

/** Returns null until the user has edited the generated appeal draft. */
export async function readAppealText(database: Database, caseId: string): Promise<string | null> {
  const [row] = await database.queryRows<AppealTextInput>(
    'SELECT id, appealText FROM RejectionCase WHERE id = ?',
    [caseId],
  );
  return row?.appealText ?? null;
}

export async function writeAppealText(
  connection: SqlConnection,
  { id, appealText }: AppealTextInput,
): Promise<void> {
  await connection.runAsync('UPDATE RejectionCase SET appealText = ? WHERE id = ?', [appealText, id]);
}

export function saveCaseClosed(database: Database, { id, closed }: CaseClosedInput): Promise<void> {
  return database.runStatement((connection) =>
    connection.runAsync('UPDATE RejectionCase SET closed = ? WHERE id = ?', [closed, id]),
  );
}

export function deleteRejectionCase(database: Database, caseId: string): Promise<void> {
  return database.runDeletion((connection) =>
    connection.runAsync('DELETE FROM RejectionCase WHERE id = ?', [caseId]),
  );
}
