import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { listDrafts } from '@/services/drafts/api';
import { countHouseholds } from '@/services/households/api';
import { advanceTime, failWrites, pressControl, renderApp, typeText } from '@/test/screens/render-app';
import { buildProfile } from '@/test/support/builders';

const MEDICAL_COSTS = 'Continuing medical costs (의료비)';

async function openIncomeStep() {
  const storage = await renderApp('/households/edit');
  await pressControl('radio', '1 person');
  await pressControl('radio', 'Seoul');
  await pressControl('button', 'Next');
  return storage;
}

async function continueToLastStep() {
  await pressControl('button', 'Next');
  await pressControl('radio', /Living rent-free/);
  await pressControl('button', 'Next');
  await pressControl('button', 'Next');
}

test('a household of 8 or more gets a message and cannot continue', async () => {
  await renderApp('/households/edit');
  await pressControl('radio', '8 or more');
  await pressControl('radio', 'Seoul');
  await pressControl('button', 'Next');
  expect(screen.getByText(/confirm at the community service center/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 5, Household')).toBeOnTheScreen();
});

test('the 만 key completes an amount, which is echoed', async () => {
  await openIncomeStep();
  await typeText('Earned income (근로소득)', '120');
  fireEvent.press(screen.getAllByLabelText(/Add 만/)[0]);
  expect(await screen.findByText('₩1,200,000')).toBeOnTheScreen();
});

test('a very small amount can be multiplied by 만 with one tap', async () => {
  await openIncomeStep();
  await typeText(MEDICAL_COSTS, '35');
  await pressControl('button', 'Did you mean ₩350,000?');
  expect(screen.getByLabelText(MEDICAL_COSTS)).toHaveDisplayValue('35만');
});

test('an invalid amount is announced with its label', async () => {
  await openIncomeStep();
  await typeText(MEDICAL_COSTS, '10~20만');
  await pressControl('button', 'Next');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `${MEDICAL_COSTS}. Enter one average amount, not a range.`,
  );
});

test('an invalid Save goes to the step at fault', async () => {
  await renderApp('/households/overview', { profiles: [buildProfile()] });
  await pressControl('button', 'Edit household profile');
  await pressControl('button', 'Next');
  await typeText(MEDICAL_COSTS, '-5');
  await pressControl('button', 'Back');
  await pressControl('button', 'Save');
  expect(screen.getByText(/without a minus sign/)).toBeOnTheScreen();
});

test('a failed Save keeps the form and does not say saved', async () => {
  const { connection } = await openIncomeStep();
  await typeText(MEDICAL_COSTS, '12만');
  await continueToLastStep();
  failWrites(connection);
  await pressControl('button', 'Save');
  expect(screen.getByText(/tap Save again/)).toBeOnTheScreen();
  expect(screen.queryByText(/saved/i)).toBeNull();
  for (let count = 0; count < 3; count += 1) await pressControl('button', 'Back');
  expect(screen.getByLabelText(MEDICAL_COSTS)).toHaveDisplayValue('12만');
});

test('a burst of keystrokes stores the last text in one write', async () => {
  const { connection, database } = await openIncomeStep();
  connection.onStatement = jest.fn();
  for (const text of ['1', '12', '12만']) fireEvent.changeText(screen.getByLabelText(MEDICAL_COSTS), text);
  await advanceTime();
  expect(connection.onStatement.mock.calls.filter(([sql]) => sql.startsWith('INSERT'))).toHaveLength(1);
  expect(await listDrafts(database)).toMatchObject([{ formValues: { medicalCosts: '12만' } }]);
});

test('a draft that cannot be stored is reported', async () => {
  const { connection } = await openIncomeStep();
  failWrites(connection);
  await typeText(MEDICAL_COSTS, '12만');
  expect(screen.getByText(/The draft can't be stored/)).toBeOnTheScreen();
});

test('a double tap on Save creates one household', async () => {
  const { database } = await openIncomeStep();
  await continueToLastStep();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(await countHouseholds(database)).toBe(1);
});

if (Platform.OS === 'android') {
  test("Android's Back button goes one step back", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openIncomeStep();
    const [, handleBack] = addListener.mock.lastCall;
    await act(async () => handleBack());
    expect(screen.getByRole('radio', { name: 'Seoul' })).toBeChecked();
  });
}
