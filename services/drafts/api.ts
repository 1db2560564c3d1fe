import { upsertRow, type SqlConnection } from '@/api/database/connection';
import type { Database } from '@/api/database/database';
import type { ProfileDraft } from '@/services/drafts/types';

type DraftRow = Omit<ProfileDraft, 'formValues'> & { formValues: string };

function getDraftId(profileId: string | null): string {
  return profileId ?? 'new';
}

export async function listDrafts(database: Database): Promise<ProfileDraft[]> {
  const rows = await database.queryRows<DraftRow>(
    'SELECT profileId, stepIndex, formValues FROM ProfileDraft ORDER BY rowid DESC',
  );
  return rows.map((row) => ({ ...row, formValues: JSON.parse(row.formValues) }));
}

export function writeDraftRow(connection: SqlConnection, draft: ProfileDraft): Promise<void> {
  const row = { id: getDraftId(draft.profileId), ...draft, formValues: JSON.stringify(draft.formValues) };
  return upsertRow(connection, 'ProfileDraft', row);
}

export async function deleteDraftRow(connection: SqlConnection, profileId: string | null): Promise<void> {
  await connection.runAsync('DELETE FROM ProfileDraft WHERE id = ?', [getDraftId(profileId)]);
}

export function deleteDraft(database: Database, profileId: string | null): Promise<void> {
  return database.runDeletion((connection) => deleteDraftRow(connection, profileId));
}
