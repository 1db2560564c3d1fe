import { useQueryClient } from '@tanstack/react-query';

import {
  deleteProfile,
  saveApplicationDate,
  saveProfile,
  type ApplicationDateInput,
  type ProfileInput,
} from '@/services/households/api';
import { getActiveHouseholdKey } from '@/services/households/cache';
import type { HouseholdRecord } from '@/services/households/types';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';
import { useUpdateSettings } from '@/services/settings/mutations';

/** Saves a profile and makes it the active household. */
export function useSaveProfile(onSaved: () => void): Mutation<ProfileInput, HouseholdRecord> {
  const activateHousehold = useActivateHousehold();
  return useRecordMutation(saveProfile, (record) => {
    activateHousehold(record);
    onSaved();
  });
}

export function useDeleteProfile(onSuccess: () => void): Mutation<string> {
  return useRecordMutation(deleteProfile, onSuccess);
}

export function useSaveApplicationDate(): Mutation<ApplicationDateInput> {
  return useRecordMutation(saveApplicationDate);
}

/** Makes `record` the active household. It seeds the cache, so the next screen needs no read. */
export function useActivateHousehold(): (record: HouseholdRecord) => void {
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  return (record) => {
    queryClient.setQueryData(getActiveHouseholdKey(record.id), record);
    updateSettings({ activeProfileId: record.id });
  };
}
