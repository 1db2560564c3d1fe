import { BUNDLED_PACKS } from '@/api/bundled-packs';
import type { FetchRulesPack } from '@/api/dependencies';
import { RulesFetchError } from '@/api/fetch-rules-pack';
import { countDaysBetween, getKoreanDate, MS_PER_DAY, type IsoDate } from '@/engine/calendar';
import { getPackYear } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';
import { selectPack } from '@/engine/rules/select';

export const SERVER_RESPONSES = [
  'samePack',
  'newerPack',
  'futurePack',
  'offline',
  'timeout',
  'serverError',
  'tooLarge',
  'invalidPack',
] as const;

export type ServerResponse = (typeof SERVER_RESPONSES)[number];

export interface FakeOptions {
  /** Null is the real date. */
  today: IsoDate | null;
  serverResponse: ServerResponse;
}

/** Returns a clock that keeps the real time of day on the date `today`. */
export function createFakeClock(today: IsoDate | null): () => Date {
  const offsetDays = today ? countDaysBetween(getKoreanDate(new Date()), today) : 0;
  return () => new Date(Date.now() + offsetDays * MS_PER_DAY);
}

/** A correction to `pack` that settles the car test in favour of the handbook. */
export function createNewerPack(pack: RulesPack): RulesPack {
  return {
    ...pack,
    version: `${pack.version}.1`,
    vehicleRules: { ...pack.vehicleRules, ...pack.alternativeCarTest },
    alternativeCarTest: null,
  };
}

function createFuturePack(pack: RulesPack): RulesPack {
  const year = getPackYear(pack) + 1;
  return { ...createNewerPack(pack), version: `${year}.1`, effectiveFrom: `${year}-01-01` };
}

/** Makes no request. It is offline whenever the browser is. */
export function createFakeFetcher(response: ServerResponse, getCurrentTime: () => Date): FetchRulesPack {
  return async () => {
    if (navigator.onLine === false) throw new RulesFetchError('offline', 'navigator.onLine is false');

    const pack = selectPack(BUNDLED_PACKS, getKoreanDate(getCurrentTime()));
    if (response === 'samePack') return pack;
    if (response === 'newerPack') return createNewerPack(pack);
    if (response === 'futurePack') return createFuturePack(pack);
    throw new RulesFetchError(response, `serverResponse is ${response}`);
  };
}
