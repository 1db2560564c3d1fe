import { createServer } from 'node:http';

import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { createRulesPackFetcher } from '@/api/fetch-rules-pack';
import { selectPack } from '@/engine/rules/select';
import { checkForRulesUpdate, readDownloadedPacks } from '@/services/rules/api';
import { calculateReadings, NOW, PACK_2026, PACK_2027, TODAY } from '@/test/support/builders';
import { createMemoryStore } from '@/test/support/test-storage';

const NEWER_PACK = { ...PACK_2027, version: '2027.2', earnedIncomeDeductionRate: 0.4 };
const FUTURE_PACK = { ...NEWER_PACK, version: '2028.1', effectiveFrom: '2028-01-01' };
const NEWER_JSON = JSON.stringify(NEWER_PACK);
const MAX_BYTES = 512 * 1024;

const getCurrentTime = () => NOW;
const sendPack = (pack) => (response) => response.end(JSON.stringify(pack));
const sendPadded = (byteCount) => (response) =>
  response.end(NEWER_JSON + ' '.repeat(byteCount - Buffer.byteLength(NEWER_JSON)));

/** Runs the real fetch code against a loopback server. A null `respond` is a server that is down. */
async function checkAgainstServer(keyValueStore, respond, timeoutMs = undefined) {
  const server = createServer((_request, response) => respond(response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `https://127.0.0.1:${server.address().port}/rules.json`;
  if (!respond) server.close();

  // The test server has no certificate.
  const fetchWithoutTls = (requestUrl, init) => fetch(requestUrl.replace('https:', 'http:'), init);
  const fetchRulesPack = createRulesPackFetcher({ url, fetch: fetchWithoutTls, getCurrentTime, timeoutMs });
  try {
    return await checkForRulesUpdate({ keyValueStore, getCurrentTime, fetchRulesPack });
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

/** What a wage of 1,000,000 counts as after a restart. */
async function calculateIncomeAfterRestart(store, date = TODAY) {
  const { packs } = await readDownloadedPacks(store, date);
  return calculateReadings(
    { earners: [{ earned: 1_000_000 }] },
    selectPack([...BUNDLED_PACKS, ...packs], date),
  )[0].recognizedIncome;
}

test.each([
  ['is down', null, 'offline'],
  ['answers 500', (response) => response.writeHead(500).end(NEWER_JSON), 'serverError'],
  ['sends HTML', (response) => response.end('<html>Wi-Fi login</html>'), 'invalidPack'],
  ['sends cut-off JSON', (response) => response.end(NEWER_JSON.slice(0, 2000)), 'invalidPack'],
  ['sends one byte over 512 KB', sendPadded(MAX_BYTES + 1), 'tooLarge'],
  ['sends absurd figures', sendPack({ ...NEWER_PACK, financialDeduction: 5e12 }), 'invalidPack'],
  ['sends an older pack', sendPack({ ...NEWER_PACK, version: '2027.0' }), 'upToDate'],
  ["sends last year's pack", sendPack({ ...PACK_2026, version: '2026.7' }), 'upToDate'],
  ['sends the same version', sendPack({ ...NEWER_PACK, version: '2027.1' }), 'upToDate'],
  ['sends a future pack', sendPack(FUTURE_PACK), 'scheduled'],
])("a server that %s leaves today's result unchanged", async (_name, respond, status) => {
  const store = createMemoryStore();
  expect(await checkAgainstServer(store, respond)).toMatchObject({ status });
  expect(await calculateIncomeAfterRestart(store)).toBe(700_000);
});

test('a server that hangs in mid-body times out and stores nothing', async () => {
  const store = createMemoryStore();
  expect(
    await checkAgainstServer(store, (response) => response.write(NEWER_JSON.slice(0, 100)), 300),
  ).toEqual({ status: 'timeout' });
  expect(store.entries).toEqual({});
});

test("a newer pack of exactly 512 KB changes today's result", async () => {
  const store = createMemoryStore();
  expect(await checkAgainstServer(store, sendPadded(MAX_BYTES))).toMatchObject({ status: 'updated' });
  expect(await calculateIncomeAfterRestart(store)).toBe(600_000);
});

test('a future pack takes effect on its date', async () => {
  const store = createMemoryStore();
  await checkAgainstServer(store, sendPack(FUTURE_PACK));
  expect(await calculateIncomeAfterRestart(store, '2028-01-01')).toBe(600_000);
});

test("a stored future pack does not block a correction to this year's", async () => {
  const store = createMemoryStore();
  await checkAgainstServer(store, sendPack(FUTURE_PACK));
  await checkAgainstServer(store, sendPack(NEWER_PACK));
  expect((await readDownloadedPacks(store, TODAY)).packs).toEqual([FUTURE_PACK, NEWER_PACK]);
});

test('an update that cannot be stored is not announced', async () => {
  const store = { ...createMemoryStore(), setItem: () => Promise.reject(new Error('quota exceeded')) };
  await expect(checkAgainstServer(store, sendPack(NEWER_PACK))).rejects.toThrow('quota exceeded');
});

test.each(['{broken', JSON.stringify([{ ...NEWER_PACK, appealDays: -1 }])])(
  'an invalid stored pack is reported once (%#)',
  async (downloadedPacks) => {
    const store = createMemoryStore({ downloadedPacks });
    expect(await readDownloadedPacks(store, TODAY)).toEqual({ packs: [], hasDroppedPack: true });
    expect(await readDownloadedPacks(store, TODAY)).toEqual({ packs: [], hasDroppedPack: false });
  },
);

test('without an address, the check claims neither offline nor up to date', async () => {
  expect(await checkForRulesUpdate({ fetchRulesPack: null })).toEqual({ status: 'notConfigured' });
});

test('an address that is not https is refused', () => {
  expect(() => createRulesPackFetcher({ url: 'http://127.0.0.1/rules.json', fetch, getCurrentTime })).toThrow(
    'https',
  );
});

test('the default timeout is 10 seconds', async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  const fetchForever = () => new Promise(() => {});
  createRulesPackFetcher({
    url: 'https://127.0.0.1/rules.json',
    fetch: fetchForever,
    getCurrentTime,
  })().catch(handleError);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
  jest.useRealTimers();
});
