/** The https address of the published rules pack. While it is unset, the app makes no request. */
export const RULES_URL: string | undefined = process.env.EXPO_PUBLIC_RULES_URL;

export const RULES_FETCH_TIMEOUT_MS = 10_000;
export const MAX_PACK_BYTES = 512 * 1024;

export const DATABASE_NAME = 'mirisem.db';
export const DATABASE_OPEN_TIMEOUT_MS = 15_000;
export const SPLASH_TIMEOUT_MS = 3_000;

/** Home lists this many households. With more, it adds search and a link to the full list. */
export const HOME_HOUSEHOLD_COUNT = 4;
export const LIST_PAGE_SIZE = 12;
