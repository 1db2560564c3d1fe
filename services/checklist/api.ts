import { upsertRow } from '@/api/database/connection';
import type { Database } from '@/api/database/database';
import type { DocumentFlag } from '@/engine/household/profile';

export interface ChecklistItemInput {
  profileId: string;
  docKey: string;
  title: string;
  checked: boolean;
}

export interface ChecklistFlagInput {
  profileId: string;
  flag: DocumentFlag;
  enabled: boolean;
}

export function saveChecklistItem(database: Database, item: ChecklistItemInput): Promise<void> {
  const row = { id: `${item.profileId}:${item.docKey}`, ...item };
  return database.runStatement((connection) => upsertRow(connection, 'ChecklistItem', row));
}

export function saveChecklistFlag(database: Database, flag: ChecklistFlagInput): Promise<void> {
  return database.runStatement((connection) => upsertRow(connection, 'ChecklistFlag', { ...flag }));
}

/** Clears the ticks and keeps the flags. */
export function resetChecklist(database: Database, profileId: string): Promise<void> {
  return database.runStatement((connection) =>
    connection.runAsync('DELETE FROM ChecklistItem WHERE profileId = ?', [profileId]),
  );
}
