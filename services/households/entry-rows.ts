import { insertRows, type SqlConnection, type SqlValue } from '@/api/database/connection';
import type { HouseholdAnswers } from '@/engine/household/types';

type RowsByTable = Record<string, Record<string, SqlValue>[]>;

function buildEntryRows(profileId: string, household: HouseholdAnswers): RowsByTable {
  const income = {
    profileId,
    privateTransfer: household.privateTransfer,
    privateTransferIsRegular: household.privateTransferIsRegular,
    propertyIncome: household.propertyIncome,
    medicalCosts: household.medicalCosts,
    pensionContribution: household.pensionContribution,
    tuition: household.tuition,
  };
  const assets = {
    profileId,
    housing: household.home,
    deposit: household.deposit,
    monthlyRent: household.monthlyRent,
    financial: household.financial,
    longTermSavings: household.longTermSavings,
    other: household.other,
    debts: household.debts,
  };
  return {
    IncomeEntry: [income],
    AssetEntry: [assets],
    Earner: household.earners.map(({ groups, earned, business }, position) => ({
      profileId,
      position,
      earnerGroups: JSON.stringify(groups),
      earned,
      business,
    })),
    PublicTransfer: household.publicTransfers.map(({ kind, amount }, position) => ({
      profileId,
      position,
      kind,
      amount,
    })),
    Vehicle: household.vehicles.map((vehicle, position) => ({
      id: `${profileId}:${position}`,
      profileId,
      position,
      ...vehicle,
    })),
  };
}

function areRowsEqual(left: RowsByTable[string], right: RowsByTable[string]): boolean {
  return (
    left.length === right.length &&
    left.every((row, index) => Object.keys(row).every((column) => row[column] === right[index][column]))
  );
}

/** Replaces the profile's rows in each table in which they changed. Call it inside a transaction. */
export async function writeEntryRows(
  connection: SqlConnection,
  profileId: string,
  household: HouseholdAnswers,
  previous: HouseholdAnswers | undefined,
): Promise<void> {
  const previousRowsByTable = previous && buildEntryRows(profileId, previous);
  for (const [table, rows] of Object.entries(buildEntryRows(profileId, household))) {
    const previousRows = previousRowsByTable?.[table] ?? [];
    if (areRowsEqual(rows, previousRows)) continue;
    if (previousRows.length > 0)
      await connection.runAsync(`DELETE FROM ${table} WHERE profileId = ?`, [profileId]);
    await insertRows(connection, table, rows);
  }
}
