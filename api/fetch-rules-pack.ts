import type { FetchRulesPack } from '@/api/dependencies';
import { MAX_PACK_BYTES, RULES_FETCH_TIMEOUT_MS } from '@/constants/config';
import { getKoreanDate } from '@/engine/calendar';
import { parseRulesPack } from '@/engine/rules/validate';
import { TimeoutError, withTimeout } from '@/lib/timeout';

export type FetchFailure = 'offline' | 'timeout' | 'serverError' | 'tooLarge' | 'invalidPack';

export class RulesFetchError extends Error {
  constructor(
    readonly reason: FetchFailure,
    message: string,
  ) {
    super(message);
  }
}

/** A fetch with a streaming body, such as `expo/fetch`. React Native's global fetch has none. */
type StreamingFetch = (
  url: string,
  init: { signal: AbortSignal; credentials: 'omit' },
) => Promise<Pick<Response, 'ok' | 'status'> & { body: ReadableStream<Uint8Array> | null }>;

interface FetcherOptions {
  url: string;
  fetch: StreamingFetch;
  getCurrentTime: () => Date;
  timeoutMs?: number;
}

async function downloadText(fetch: StreamingFetch, url: string, signal: AbortSignal): Promise<string> {
  const { ok, status, body } = await fetch(url, { signal, credentials: 'omit' });
  if (!ok || !body) throw new RulesFetchError('serverError', `GET ${url} returned status ${status}`);

  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_PACK_BYTES) {
      throw new RulesFetchError('tooLarge', `GET ${url} returned more than ${MAX_PACK_BYTES} bytes`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

/** Returns a `fetchRulesPack` that makes one GET and rejects only with a `RulesFetchError`. */
export function createRulesPackFetcher({
  url,
  fetch,
  getCurrentTime,
  timeoutMs = RULES_FETCH_TIMEOUT_MS,
}: FetcherOptions): FetchRulesPack {
  if (!url.startsWith('https://')) throw new Error(`url must use https, received ${url}`);

  return async function fetchRulesPack() {
    const controller = new AbortController();
    const text = await withTimeout(downloadText(fetch, url, controller.signal), timeoutMs).catch(
      (error: unknown) => {
        controller.abort();
        if (error instanceof RulesFetchError) throw error;
        throw new RulesFetchError(
          error instanceof TimeoutError ? 'timeout' : 'offline',
          `GET ${url}: ${error}`,
        );
      },
    );
    try {
      return parseRulesPack(JSON.parse(text), getKoreanDate(getCurrentTime()));
    } catch (error) {
      throw new RulesFetchError('invalidPack', `GET ${url}: ${error}`);
    }
  };
}
