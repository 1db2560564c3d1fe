import { upsertRow, type SqlConnection } from '@/api/database/connection';
import type { Database } from '@/api/database/database';
import type { ObligationAnswers } from '@/engine/obligation';
import { applyProfileEdit } from '@/services/households/api';

export interface ObligationInput {
  profileId: string;
  answers: ObligationAnswers;
}

async function serializeAnswerRow(connection: SqlConnection, profileId: string): Promise<string> {
  return JSON.stringify(
    await connection.getAllAsync('SELECT * FROM ObligationAnswers WHERE profileId = ?', [profileId]),
  );
}

/** Saves the answers. Severe disability goes to the profile, so changing it is a profile edit. */
export function saveObligationAnswers(
  database: Database,
  { profileId, answers }: ObligationInput,
): Promise<void> {
  const { severelyDisabledRecipient, medicalExemptions, ...columns } = answers;
  const row = { profileId, ...columns, medicalExemptions: JSON.stringify(medicalExemptions) };
  const flagChanges = severelyDisabledRecipient
    ? { severelyDisabled: true, disabled: true }
    : { severelyDisabled: false };

  return database.runTransaction(async (connection) => {
    const rowBefore = await serializeAnswerRow(connection, profileId);
    await upsertRow(connection, 'ObligationAnswers', row);
    if ((await serializeAnswerRow(connection, profileId)) !== rowBefore) {
      await connection.runAsync('UPDATE RejectionCase SET stale = 1 WHERE profileId = ?', [profileId]);
    }
    await applyProfileEdit(connection, profileId, () =>
      connection.runAsync('UPDATE HouseholdProfile SET flags = json_patch(flags, ?) WHERE id = ?', [
        JSON.stringify(flagChanges),
        profileId,
      ]),
    );
  });
}
