import { BUNDLED_PACKS } from '@/api/bundled-packs';
import type { Database } from '@/api/database/database';
import { addDays, getKoreanDate } from '@/engine/calendar';
import { parseProfileForm } from '@/engine/profile-form/parse';
import { EMPTY_PROFILE_FORM, EMPTY_VEHICLE, type ProfileFormValues } from '@/engine/profile-form/values';
import { reviewDecision } from '@/engine/rejection/review';
import { selectPack } from '@/engine/rules/select';
import { listAllHouseholds, saveProfile } from '@/services/households/api';
import { saveRejectionCase } from '@/services/rejections/api';
import { saveResults } from '@/services/results/api';

export const SAMPLE_HOUSEHOLDS: Partial<ProfileFormValues>[] = [
  {
    label: '서울 원룸',
    householdSize: 1,
    place: 'seoul',
    tenure: 'renting',
    deposit: '500만',
    monthlyRent: '30만',
    publicTransfers: [{ kind: 'basicPension', amount: '35만' }],
  },
  {
    label: '경기 세 식구',
    householdSize: 3,
    place: 'gyeonggi',
    tenure: 'renting',
    deposit: '2000만',
    monthlyRent: '45만',
    earners: [{ groups: ['general'], earned: '120만', business: '' }],
    vehicles: [{ ...EMPTY_VEHICLE, cc: '1999', valueKrw: '400만', modelYear: '2012', seats: '5' }],
    flags: { schoolChild: true },
  },
  {
    label: '김치가게',
    householdSize: 2,
    place: 'busan',
    tenure: 'renting',
    monthlyRent: '35만',
    financial: null,
    nobodyCanWork: false,
    earners: [{ groups: ['general'], earned: '', business: '150만' }],
    vehicles: [
      {
        ...EMPTY_VEHICLE,
        body: 'smallTruck',
        purpose: 'business',
        cc: '2497',
        valueKrw: '900만',
        modelYear: '2021',
      },
    ],
  },
  {
    label: '대구 임대아파트',
    householdSize: 1,
    place: 'daegu',
    tenure: 'renting',
    deposit: '300만',
    monthlyRent: '8만',
    publicTransfers: [{ kind: 'disabilityPension', amount: '43만' }],
  },
  {
    label: '감나무집',
    householdSize: 1,
    place: 'elsewhere',
    tenure: 'owning',
    home: '4000만',
    publicTransfers: [{ kind: 'nationalPension', amount: '85만' }],
  },
];

interface SampleOptions {
  householdCount: number;
  resultsPerHousehold: number;
  now: Date;
}

/** Adds households by cycling through the samples. The last of each cycle gets a rejection case. */
export async function loadSampleHouseholds(database: Database, options: SampleOptions): Promise<void> {
  const { householdCount, resultsPerHousehold, now } = options;
  const today = getKoreanDate(now);
  const pack = selectPack(BUNDLED_PACKS, today);
  const profileIds = new Set<string>();

  for (let index = 0; index < householdCount; index += 1) {
    const sample = SAMPLE_HOUSEHOLDS[index % SAMPLE_HOUSEHOLDS.length];
    const cycle = Math.floor(index / SAMPLE_HOUSEHOLDS.length);
    const label = cycle === 0 ? `${sample.label}` : `${sample.label} ${cycle + 1}`;
    const { content, issues } = parseProfileForm({ ...EMPTY_PROFILE_FORM, ...sample, label }, pack, today);
    if (!content) throw new Error(`Sample ${label} is invalid on ${today}: ${JSON.stringify(issues)}`);

    const { id: profileId } = await saveProfile(database, { profileId: null, content, pack }, now);
    profileIds.add(profileId);
    if (sample === SAMPLE_HOUSEHOLDS.at(-1)) {
      const daysAgo = (20 + cycle * 31) % pack.appealDays;
      const notice = {
        noticeDate: addDays(today, -daysAgo),
        decisionDate: null,
        benefit: null,
        noticeCategory: null,
      };
      const review = reviewDecision({ ...content, obligation: null }, notice, BUNDLED_PACKS);
      await saveRejectionCase(database, { caseId: null, profileId, notice, review });
    }
  }

  const records = (await listAllHouseholds(database)).filter(({ id }) => profileIds.has(id));
  for (let round = 0; round < resultsPerHousehold; round += 1)
    await saveResults(database, { records, pack }, now);
}
