import { nanoid } from 'nanoid/non-secure';

import { upsertRow, type SqlConnection } from '@/api/database/connection';
import type { Database } from '@/api/database/database';
import type { IsoDate } from '@/engine/calendar';
import { PROFILE_FLAGS, type ProfileContent } from '@/engine/household/profile';
import { getRegionClass } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';
import { buildSearchPattern } from '@/lib/hangul-search';
import { deleteDraftRow } from '@/services/drafts/api';
import { writeEntryRows } from '@/services/households/entry-rows';
import {
  buildRecordQuery,
  parseFirstRecord,
  parseRecordRow,
  RECORD_BY_ID_QUERY,
  type RecordRow,
} from '@/services/households/record-query';
import type { HouseholdFilter, HouseholdRecord } from '@/services/households/types';
import type { Page } from '@/services/records/queries';

export interface ProfileInput {
  /** Null creates a profile. */
  profileId: string | null;
  content: ProfileContent;
  pack: RulesPack;
}

const URGENCY_ORDER = 'nearestNoticeDate NULLS LAST, isOutdated DESC, lastUpdate DESC, profileRowId DESC';

const LIST_QUERY = buildRecordQuery(
  `SELECT id, rowid AS profileRowId, updatedAt AS lastUpdate,
    (SELECT min(noticeDate) FROM RejectionCase
      WHERE profileId = HouseholdProfile.id AND closed = 0 AND noticeDate >= ?) AS nearestNoticeDate,
    coalesce((SELECT stale OR rulesVersion != ? FROM CalcResult
      WHERE profileId = HouseholdProfile.id ORDER BY sequence DESC LIMIT 1), 0) AS isOutdated
  FROM HouseholdProfile
  WHERE lower(replace(label, ' ', '')) GLOB lower(?)
  ORDER BY ${URGENCY_ORDER} LIMIT ? OFFSET ?`,
  URGENCY_ORDER,
);

const ACTIVE_QUERY = buildRecordQuery(`SELECT coalesce(
  (SELECT id FROM HouseholdProfile WHERE id = ?),
  (SELECT id FROM HouseholdProfile ORDER BY rowid DESC LIMIT 1)) AS id`);

/** Lists the nearest running appeal deadline first, then outdated results, then the latest edit. */
export async function listHouseholds(
  database: Database,
  filter: HouseholdFilter,
  page: Page,
): Promise<HouseholdRecord[]> {
  const params = [filter.minNoticeDate, filter.rulesVersion, buildSearchPattern(filter.searchText)];
  const rows = await database.queryRows<RecordRow>(LIST_QUERY, [...params, page.limit, page.offset]);
  return rows.map(parseRecordRow);
}

export async function listAllHouseholds(database: Database): Promise<HouseholdRecord[]> {
  const rows = await database.queryRows<RecordRow>(buildRecordQuery('SELECT id FROM HouseholdProfile'));
  return rows.map(parseRecordRow);
}

export async function countHouseholds(database: Database): Promise<number> {
  const [{ count }] = await database.queryRows<{ count: number }>(
    'SELECT count(*) AS count FROM HouseholdProfile',
  );
  return count;
}

export async function readHousehold(
  database: Database,
  profileId: string | null,
): Promise<HouseholdRecord | null> {
  return parseFirstRecord(await database.queryRows<RecordRow>(RECORD_BY_ID_QUERY, [profileId]));
}

/** Reads the household `preferredId`, or the newest one if there is no such household. */
export async function readActiveHousehold(
  database: Database,
  preferredId: string | null,
): Promise<HouseholdRecord | null> {
  return parseFirstRecord(await database.queryRows<RecordRow>(ACTIVE_QUERY, [preferredId]));
}

async function readRecord(connection: SqlConnection, profileId: string): Promise<HouseholdRecord | null> {
  return parseFirstRecord(await connection.getAllAsync<RecordRow>(RECORD_BY_ID_QUERY, [profileId]));
}

/** Serializes every answer of a profile except its label. */
function serializeAnswers({ place, tenure, flags, household }: HouseholdRecord): string {
  return JSON.stringify([place, tenure, flags, household]);
}

/** Runs `edit` and returns the record. If an answer changed, saved results and cases become stale. */
export async function applyProfileEdit(
  connection: SqlConnection,
  profileId: string,
  edit: (previous: HouseholdRecord | null) => Promise<unknown>,
): Promise<HouseholdRecord> {
  const previous = await readRecord(connection, profileId);
  await edit(previous);
  const current = await readRecord(connection, profileId);
  if (!current) throw new Error(`No HouseholdProfile with id=${profileId}`);
  if (!previous || serializeAnswers(previous) === serializeAnswers(current)) return current;

  await connection.runAsync('UPDATE CalcResult SET stale = 1 WHERE profileId = ? AND NOT stale', [profileId]);
  await connection.runAsync('UPDATE RejectionCase SET stale = 1 WHERE profileId = ?', [profileId]);
  return { ...current, latestResult: current.latestResult && { ...current.latestResult, stale: true } };
}

/** Saves the profile, its stale marks and the removal of its draft in one transaction. */
export function saveProfile(database: Database, input: ProfileInput, now: Date): Promise<HouseholdRecord> {
  const { label, place, tenure, flags, household } = input.content;
  const id = input.profileId ?? nanoid();
  return database.runTransaction(async (connection) => {
    await deleteDraftRow(connection, input.profileId);
    return applyProfileEdit(connection, id, async (previous) => {
      await upsertRow(connection, 'HouseholdProfile', {
        id,
        label,
        householdSize: household.householdSize,
        regionClass: getRegionClass(input.pack, household.area),
        place,
        tenure,
        flags: JSON.stringify(flags, [...PROFILE_FLAGS]),
        childrenUnder18: household.childrenUnder18,
        nobodyCanWork: household.nobodyCanWork,
        createdAt: previous?.createdAt ?? now.toISOString(),
        updatedAt: now.toISOString(),
      });
      await writeEntryRows(connection, id, household, previous?.household);
    });
  });
}

export function deleteProfile(database: Database, profileId: string): Promise<void> {
  return database.runDeletion((connection) =>
    connection.runAsync('DELETE FROM HouseholdProfile WHERE id = ?', [profileId]),
  );
}

export interface ApplicationDateInput {
  profileId: string;
  applicationDate: IsoDate | null;
}

export function saveApplicationDate(database: Database, input: ApplicationDateInput): Promise<void> {
  return database.runStatement((connection) =>
    connection.runAsync('UPDATE HouseholdProfile SET applicationDate = ? WHERE id = ?', [
      input.applicationDate,
      input.profileId,
    ]),
  );
}
