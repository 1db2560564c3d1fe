import { nanoid } from 'nanoid/non-secure';

import { insertRows, upsertRow, type SqlConnection, type SqlValue } from '@/api/database/connection';
import type { HouseholdAnswers } from '@/engine/household/types';

interface ChildTable {
  table: string;
  rows: Record<string, SqlValue>[];
  previousRows: unknown[] | undefined;
}

/** Writes a profile's income, asset, earner, transfer and vehicle rows. Call it inside a transaction. */
export async function writeEntryRows(
  connection: SqlConnection,
  profileId: string,
  household: HouseholdAnswers,
  previous: HouseholdAnswers | undefined,
): Promise<void> {
  await upsertRow(connection, 'IncomeEntry', {
    profileId,
    privateTransfer: household.privateTransfer,
    privateTransferIsRegular: household.privateTransferIsRegular,
    propertyIncome: household.propertyIncome,
    medicalCosts: household.medicalCosts,
    pensionContribution: household.pensionContribution,
    tuition: household.tuition,
  });
  await upsertRow(connection, 'AssetEntry', {
    profileId,
    housing: household.home,
    deposit: household.deposit,
    monthlyRent: household.monthlyRent,
    financial: household.financial,
    longTermSavings: household.longTermSavings,
    other: household.other,
    debts: household.debts,
  });

  const earners = household.earners.map(({ groups, ...amounts }) => ({
    earnerGroups: JSON.stringify(groups),
    ...amounts,
  }));
  const transfers = household.publicTransfers.map(({ kind, amount }) => ({ kind, amount }));
  const vehicles = household.vehicles.map((vehicle) => ({ id: nanoid(), ...vehicle }));
  const childTables: ChildTable[] = [
    { table: 'Earner', rows: earners, previousRows: previous?.earners },
    { table: 'PublicTransfer', rows: transfers, previousRows: previous?.publicTransfers },
    { table: 'Vehicle', rows: vehicles, previousRows: previous?.vehicles },
  ];
  for (const { table, rows, previousRows } of childTables) {
    if (previousRows?.length)
      await connection.runAsync(`DELETE FROM ${table} WHERE profileId = ?`, [profileId]);
    await insertRows(
      connection,
      table,
      rows.map((row, position) => ({ profileId, position, ...row })),
    );
  }
}
