import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDatabase } from '@/api/database/database';
import { pressControl, renderApp } from '@/test/screens/render-app';
import { openSqlJsConnection } from '@/test/support/sql-js-connection';
import { readDatabaseFixture } from '@/test/support/test-storage';

test('an unknown address leads back to Home', async () => {
  await renderApp('/no-such-page');
  await pressControl('button', 'Go to Home');
  expect(await screen.findByRole('button', { name: 'Create household profile' })).toBeOnTheScreen();
});

test('a crashed screen leads back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen() {
    throw new Error('render failed');
  }
  await renderApp('/broken', { routeOverrides: { broken: BrokenScreen } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('button', 'Go to Home');
  expect(await screen.findByRole('button', { name: 'Create household profile' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a database that would not open shows its records after a retry', async () => {
  const connection = await openSqlJsConnection(readDatabaseFixture(1));
  const openConnection = jest.fn().mockRejectedValue(new Error('locked'));
  await renderApp('/', { database: createDatabase(openConnection) });
  expect(await screen.findByText('Your records could not be opened')).toBeOnTheScreen();

  openConnection.mockResolvedValue(connection);
  await pressControl('button', 'Try again');
  expect(screen.getByText('김치가게')).toBeOnTheScreen();
});

test('without an update address, a toast announces that rules come with app updates', async () => {
  await renderApp('/settings');
  await pressControl('button', 'Check for rule update');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Rules come with app updates.');
});

test('an invalid stored pack is announced once', async () => {
  await renderApp('/', { storeEntries: { downloadedPacks: '[{}]' } });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining('has been removed')],
  ]);
});

test('the largest text size doubles body text', async () => {
  await renderApp('/settings');
  await pressControl('radio', 'Largest');
  expect(screen.getByText('Text size')).toHaveStyle({ fontSize: 34 });
});

test('the language can be changed', async () => {
  await renderApp('/settings');
  await pressControl('radio', '한국어');
  expect(screen.getByText('글자 크기')).toBeOnTheScreen();
});
