import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, typeText } from '@/test/screens/render-app';
import { buildObligation, buildPension, buildProfile } from '@/test/support/builders';

async function enterNoticeDate(dateParts) {
  for (const [part, text] of Object.entries(dateParts)) {
    await typeText(`When did you receive the notice?: ${part}`, text);
  }
}

async function analyseRefusal(profile, category = null) {
  const { connection } = await renderApp('/rejections/new', { profiles: [profile] });
  await enterNoticeDate({ Year: '2026', Month: '10', Day: '19' });
  await pressControl('button', 'Next');
  await pressControl('button', 'Next');
  if (category) await pressControl('radio', category);
  await pressControl('button', 'Analyse');
  return connection;
}

test('the Yesterday shortcut fills and echoes the date', async () => {
  await renderApp('/rejections/new');
  await pressControl('button', 'Yesterday');
  expect(screen.getByText('Wed 6 Jan 2027, 1 day ago')).toBeOnTheScreen();
});

test('without a household, a passed appeal period still leaves a way forward', async () => {
  await renderApp('/rejections/new');
  await enterNoticeDate({ Year: '2026', Month: '10', Day: '8' });
  expect(screen.getByText('90 days have passed')).toBeOnTheScreen();
  expect(screen.getByText(/ask today. You can always apply again/)).toBeOnTheScreen();
});

test('with no cause found, it still gives the deadline and says to ask for the calculation', async () => {
  await analyseRefusal(buildProfile());
  expect(await screen.findByText('No cause was found in your figures')).toBeOnTheScreen();
  expect(screen.getByText(/Ask the center for its calculation/)).toBeOnTheScreen();
  expect(screen.getByText('10 days left to appeal')).toBeOnTheScreen();
});

test('unknown savings are not said to change nothing', async () => {
  await analyseRefusal(buildProfile({ financial: null }), 'Financial assets');
  expect(await screen.findByText(/can't be told until you know: Financial assets/)).toBeOnTheScreen();
  expect(screen.queryByText(/changes nothing/)).toBeNull();
});

test.each([
  ['low', 1],
  ['high', 0],
])(
  'with a %s obligor and income over the line, %d cause decides the outcome alone',
  async (obligorBand, expectedCount) => {
    await analyseRefusal(
      buildProfile(buildPension(1_500_000), { obligation: buildObligation({ obligorBand }) }),
    );
    expect(await screen.findByText('1. Income')).toBeOnTheScreen();
    expect(screen.queryAllByText('Decides the outcome')).toHaveLength(expectedCount);
  },
);

test('a closed case stays closed when it is analysed again', async () => {
  await analyseRefusal(buildProfile());
  await pressControl('checkbox', /Appeal filed or dropped/);
  for (const name of ['Analyse again', 'Next', 'Next', 'Analyse']) await pressControl('button', name);
  expect(screen.getByRole('checkbox', { name: /Appeal filed or dropped/ })).toBeChecked();
});

test('an appeal that is reopened during a slow write starts from the edited text', async () => {
  const connection = await analyseRefusal(buildProfile());
  await pressControl('button', 'Write the appeal draft');
  const { runAsync } = connection;
  let finishWrite;
  connection.runAsync = (sql, params) =>
    new Promise((resolve) => (finishWrite = resolve)).then(() => runAsync(sql, params));

  await typeText('Text of the appeal', '고친 글');
  await pressControl('button', 'Previous screen');
  await pressControl('button', 'Write the appeal draft');
  finishWrite();
  await advanceTime();
  expect(await screen.findByLabelText('Text of the appeal')).toHaveDisplayValue('고친 글');
});
