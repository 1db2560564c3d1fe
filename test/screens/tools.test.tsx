import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { printAsync } from 'expo-print';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';

import { failWrites, pressControl, renderApp } from '@/test/screens/render-app';
import { buildObligation, buildPension, buildProfile, buildVehicle } from '@/test/support/builders';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const profiles = [buildProfile(buildPension(350_000))];

describe('result', () => {
  test.each([
    'Other income: ₩350,000',
    'Livelihood (생계급여): Income ₩350,000, Threshold ₩875,533, ₩525,533 under the threshold',
  ])('speaks "%s" as one sentence', async (sentence) => {
    await renderApp('/results/current', { profiles });
    expect(await screen.findByLabelText(sentence)).toBeOnTheScreen();
  });

  test('a household over every line is told that anyone may apply', async () => {
    await renderApp('/results/current', { profiles: [buildProfile(buildPension(2_000_000))] });
    expect(await screen.findByText(/Only the office decides, and anyone may apply/)).toBeOnTheScreen();
    expect(screen.getByText('Emergency welfare (긴급복지)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call the helpline, 129' })).toBeOnTheScreen();
  });

  test('a household over the line can read the deductions that the app leaves out', async () => {
    await renderApp('/results/current', { profiles: [buildProfile(buildPension(2_000_000))] });
    await pressControl('button', 'When more may be deducted');
    expect(screen.getByText(/replaced your Disability Pension/)).toBeOnTheScreen();
  });

  test('a question that became relevant after saving is pointed out', async () => {
    await renderApp('/results/current', {
      profiles: [buildProfile({ vehicles: [buildVehicle({ cc: 1999, modelYear: 2018 })] })],
    });
    expect(await screen.findByText('One more answer could improve this result.')).toBeOnTheScreen();
  });

  test("after the last pack's year, it says that newer standards may exist", async () => {
    await renderApp('/results/current', { profiles, getCurrentTime: () => new Date('2027-12-31T15:00:00Z') });
    expect(await screen.findByText('Newer standards may exist')).toBeOnTheScreen();
  });
});

test('the comparison leads to the support obligation check while it is undone', async () => {
  await renderApp('/compare', { profiles });
  await pressControl('button', 'Support obligation check');
  expect(screen.getByText(/Do you have parents or children/)).toBeOnTheScreen();
});

test('what-if says so when no wage would qualify', async () => {
  await renderApp('/what-if', { profiles: [buildProfile(buildPension(2_000_000))] });
  expect(await screen.findByText(/all four benefits, even with no wage/)).toBeOnTheScreen();
});

test('the overview shows a step that was done on the screen above it', async () => {
  await renderApp('/households/overview', { profiles });
  await pressControl('button', 'Continue');
  await pressControl('button', 'Save result');
  await pressControl('button', 'Previous screen');
  expect(screen.getByText('Next: Do the family check')).toBeOnTheScreen();
});

describe('checklist', () => {
  test('without a household, it offers to create one', async () => {
    await renderApp('/checklist');
    expect(await screen.findByRole('button', { name: 'Create household profile' })).toBeOnTheScreen();
  });

  test('a tick gives a light haptic tap', async () => {
    await renderApp('/checklist', { profiles });
    await pressControl('checkbox', /ID card/);
    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  test('a tick that cannot be stored is taken back', async () => {
    const { connection } = await renderApp('/checklist', { profiles });
    failWrites(connection);
    await pressControl('checkbox', /ID card/);
    expect(screen.getByText('Ready: 0/4')).toBeOnTheScreen();
    expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();
  });
});

test('the obligation outcome follows the date when the app comes to the front', async () => {
  let now = new Date('2027-06-30T14:59:00Z');
  const profile = buildProfile({}, { obligation: buildObligation({ severelyDisabledRecipient: true }) });
  await renderApp('/obligation', { profiles: [profile], getCurrentTime: () => now });
  expect(await screen.findByText('Likely exempt from Thu 1 Jul 2027')).toBeOnTheScreen();

  now = new Date('2027-06-30T15:00:00Z');
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByText('Exempt')).toBeOnTheScreen();
});

test('the Saved tab lists a result that was saved after Home was shown', async () => {
  await renderApp('/', { profiles: [buildProfile({}, { label: '김치가게' })] });
  await pressControl('button', /^Income calculator/);
  await pressControl('button', 'Save result');
  await pressControl('button', 'Previous screen');
  act(() => router.navigate('/results'));
  expect(screen.getByRole('button', { name: /^김치가게, .*Recognized income/ })).toBeOnTheScreen();
});

test('the day of application shows when the decision is due', async () => {
  await renderApp('/visit', { profiles });
  await pressControl('button', 'Today');
  expect(screen.getByText('The decision is due by Sat 6 Feb 2027')).toBeOnTheScreen();
});

test('what-if follows the step buttons and stores nothing', async () => {
  const { connection } = await renderApp('/what-if', { profiles });
  const tablesBefore = connection.dumpTables();
  await pressControl('button', '+ ₩100,000');
  expect(screen.getByText('Wage ₩100,000 + livelihood ₩455,540 + housing ₩0')).toBeOnTheScreen();
  expect(connection.dumpTables()).toEqual(tablesBefore);
});

test('the counter sheet goes to the print dialog in Korean', async () => {
  await renderApp('/visit/sheet', { profiles });
  await pressControl('button', 'Print or save as PDF');
  expect(printAsync.mock.lastCall[0].html).toMatch(/예상 생계급여.*525,540원/);
});

test('a source opens in the browser sheet and can be retried', async () => {
  await renderApp('/changes');
  await pressControl('button', /Bokjiro/);
  expect(screen.getByText('https://www.bokjiro.go.kr')).toBeOnTheScreen();
  await pressControl('button', 'Try again');
  expect(openBrowserAsync.mock.calls).toEqual(Array(2).fill(['https://www.bokjiro.go.kr/']));
});
