import { BUNDLED_PACKS } from '@/api/bundled-packs';
import type { Dependencies, KeyValueStore } from '@/api/dependencies';
import { RulesFetchError } from '@/api/fetch-rules-pack';
import { getKoreanDate, type IsoDate } from '@/engine/calendar';
import type { RulesPack } from '@/engine/rules/schema';
import { isPackUpdate, selectPack } from '@/engine/rules/select';
import { validateRulesPack } from '@/engine/rules/validate';
import type { DownloadedPacks, UpdateOutcome } from '@/services/rules/types';

export const DOWNLOADED_PACKS_KEY = 'downloadedPacks';

/** Text that is not a JSON array counts as one invalid pack. */
function parseStoredEntries(text: string): unknown[] {
  try {
    return [JSON.parse(text)].flat();
  } catch {
    return [text];
  }
}

function writeDownloadedPacks(store: KeyValueStore, packs: RulesPack[]): Promise<void> {
  return store.setItem(DOWNLOADED_PACKS_KEY, JSON.stringify(packs));
}

/** Validates the stored packs again and removes those that fail. */
export async function readDownloadedPacks(store: KeyValueStore, today: IsoDate): Promise<DownloadedPacks> {
  const entries = parseStoredEntries((await store.getItem(DOWNLOADED_PACKS_KEY)) ?? '[]');
  const packs = entries
    .map((entry) => validateRulesPack(entry, today))
    .flatMap((validation) => (validation.ok ? [validation.pack] : []));
  const hasDroppedPack = packs.length < entries.length;
  // If this write fails, the invalid pack is ignored again on the next launch.
  if (hasDroppedPack) await writeDownloadedPacks(store, packs).catch(() => undefined);
  return { packs, hasDroppedPack };
}

/** Fetches the published pack and stores it if it is newer. Rejects only when storage fails. */
export async function checkForRulesUpdate(dependencies: Dependencies): Promise<UpdateOutcome> {
  const { fetchRulesPack, keyValueStore, getCurrentTime } = dependencies;
  if (!fetchRulesPack) return { status: 'notConfigured' };

  let pack: RulesPack;
  try {
    pack = await fetchRulesPack();
  } catch (error) {
    if (error instanceof RulesFetchError) return { status: error.reason };
    throw error;
  }

  const today = getKoreanDate(getCurrentTime());
  const { packs: downloadedPacks } = await readDownloadedPacks(keyValueStore, today);
  const knownPacks = [...BUNDLED_PACKS, ...downloadedPacks];
  const isFuture = pack.effectiveFrom > today;
  const isInForce = selectPack([...knownPacks, pack], today) === pack;
  if (!isPackUpdate(pack, knownPacks) || !(isFuture || isInForce)) return { status: 'upToDate' };

  const otherPacks = downloadedPacks.filter(({ effectiveFrom }) => effectiveFrom !== pack.effectiveFrom);
  await writeDownloadedPacks(keyValueStore, [...otherPacks, pack]);
  return { status: isFuture ? 'scheduled' : 'updated', pack };
}
