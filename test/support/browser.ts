import which from 'which';

export const VIEWPORT = { width: 360, height: 740 };

/** Playwright's own browser download is not used. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};

/** The address that test builds check for updates. Tests answer it by intercepting the request. */
export const TEST_RULES_URL = 'https://localhost:4174/rules.json';
