import type { Area, HouseholdAnswers } from '@/engine/household/types';

export const PLACES = [
  'seoul',
  'gyeonggi',
  'incheon',
  'busan',
  'daegu',
  'daejeon',
  'gwangju',
  'ulsan',
  'sejong',
  'changwon',
  'elsewhere',
] as const;
export const TENURES = ['renting', 'owning', 'rentFree'] as const;
export const PROFILE_FLAGS = [
  'tenant',
  'homeowner',
  'disabled',
  'severelyDisabled',
  'vehicleOwner',
  'elderly',
  'schoolChild',
] as const;

/** The situations that a document of the checklist can depend on. */
export const DOCUMENT_FLAGS = [
  ...PROFILE_FLAGS,
  'rentFree',
  'wageEarner',
  'businessIncome',
  'debts',
  'medicalCosts',
  'unfitForWork',
  'specialCircumstance',
  'proxy',
] as const;

export type Place = (typeof PLACES)[number];
export type Tenure = (typeof TENURES)[number];
export type ProfileFlag = (typeof PROFILE_FLAGS)[number];
export type ProfileFlags = Record<ProfileFlag, boolean>;
export type DocumentFlag = (typeof DOCUMENT_FLAGS)[number];
export type DocumentFlags = Record<DocumentFlag, boolean>;

/** Everything that the profile editor collects. */
export interface ProfileContent {
  label: string;
  place: Place;
  tenure: Tenure;
  flags: ProfileFlags;
  household: HouseholdAnswers;
}

export const AREA_BY_PLACE: Record<Place, Area> = {
  seoul: 'seoul',
  gyeonggi: 'gyeonggi',
  incheon: 'incheon',
  busan: 'metroCity',
  daegu: 'metroCity',
  daejeon: 'metroCity',
  gwangju: 'metroCity',
  ulsan: 'metroCity',
  sejong: 'metroCity',
  changwon: 'metroCity',
  elsewhere: 'elsewhere',
};
