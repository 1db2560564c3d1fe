import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/AppProviders';
import { NOW } from '@/test/support/builders';
import { createMemoryStore, insertProfile, openTestDatabase } from '@/test/support/test-storage';

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

/** Renders the real routes in English, on SQLite in memory that holds `profiles`. */
export async function renderApp(
  initialUrl,
  { profiles = [], storeEntries = {}, routeOverrides = {}, ...overrides } = {},
) {
  const { connection, database } = await openTestDatabase();
  for (const profile of profiles) await insertProfile(database, profile);

  const keyValueStore = createMemoryStore({ settings: '{"language":"en"}', ...storeEntries });
  const dependencies = {
    database,
    keyValueStore,
    getCurrentTime: () => NOW,
    fetchRulesPack: null,
    ...overrides,
  };
  renderRouter(
    { appDir: 'app', overrides: routeOverrides },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
    },
  );
  await advanceTime();
  await advanceTime();
  return { connection, database };
}

/** Lets reads finish and the double-tap guard expire. */
export function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export function failWrites(connection) {
  connection.onStatement = (sql) => {
    if (/^(INSERT|UPDATE|DELETE)/.test(sql)) throw new Error('disk full');
  };
}
