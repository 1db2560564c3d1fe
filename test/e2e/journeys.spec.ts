import { expect } from '@playwright/test';

import { loadSampleHouseholds } from '@/dev/sample-households';
import { installDatabaseFile } from '@/test/e2e/support/browser-storage';
import { test } from '@/test/e2e/support/fixtures';
import { analyseRejection, answerObligationCheck, createHousehold } from '@/test/e2e/support/flows';
import { NOW } from '@/test/support/builders';
import { buildDatabaseFile } from '@/test/support/test-storage';

test.use({ locale: 'ko-KR' });

test('journey 1: alone in a rented Seoul room, estranged from the only child', async ({ app, page }) => {
  await createHousehold(app, {
    transfers: { basicPension: '35만' },
    tenure: 'renting',
    assets: { deposit: '300만', monthlyRent: '30만' },
  });
  await expect(page.getByRole('button', { name: '생계급여: 525,540원' })).toBeVisible();
  // 300,000 + 3,000,000 × 4% ÷ 12
  await expect(page.getByRole('button', { name: '주거급여: 310,000원' })).toBeVisible();

  await app.pressButton('tool.obligation.title');
  await answerObligationCheck(app, { band: 'unknown', isEstranged: true });
  await app.pressButton('result.checkDocuments');
  await expect(page.getByRole('checkbox', { name: '소명서' })).toBeVisible();

  await app.pressButton('checklist.prepareVisit');
  await app.pressButton('tool.counterSheet.title');
  expect(await app.capturePrintedHtml()).toMatch(/525,540원[^]*소명서[^]*법적 효력이 없/);
});

test('journey 2: three people in 경기 with a disputed car', async ({ app, page }) => {
  const vehicles = [{ cc: '1,999', value: '400만', modelYear: '2015', seats: '5' }];
  await createHousehold(app, { size: 3, place: 'gyeonggi', earnings: { earned: '120만' }, vehicles });
  await expect(page.getByRole('button', { name: /^소득인정액: / })).toContainText([
    '4,840,000원',
    '소득인정액840,000원',
  ]);
  await expect(app.getText('신청해 볼 만해요')).toBeVisible();

  await app.pressButton('tool.counterSheet.title');
  await expect(app.getCard('여쭤볼 것')).toContainText(/제 자동차에 일반재산 환산율이 적용되나요.*154쪽/);
});

test('journey 3: severely disabled on 장애인연금, with obligors in the mid band', async ({ app, page }) => {
  await createHousehold(app, { transfers: { disabilityPension: '43만' } });
  await expect(page.getByRole('button', { name: '소득인정액: 0원' })).toBeVisible();

  await app.pressButton('tool.obligation.title');
  await answerObligationCheck(app, { band: 'mid', isSeverelyDisabled: true });
  await expect(app.getText('기다리지 말고 오늘 신청하세요')).toBeVisible();
  await expect(app.getText('의료급여: 부양의무자 때문에 막히지 않아요')).toBeVisible();
});

test('journey 4: two people in 부산 with a work truck and unknown savings', async ({ app }) => {
  await createHousehold(app, {
    size: 2,
    place: 'busan',
    earnings: { business: '150만' },
    assets: { financial: null },
    vehicles: [{ body: 'smallTruck', purpose: 'business', cc: '2497', value: '900만', modelYear: '2021' }],
    whoCanWork: 'someone',
  });
  await expect(app.getText('임시 결과')).toBeVisible();
  // 82m is deducted. The rest, at 6.26%, must fit between 1,050,000 (medical: 1,500,000) and the threshold.
  await expect(app.getCard('모르는 금액이 있어요').getByRole('listitem')).toHaveText([
    '생계급여88,131,102원 이하',
    '의료급여86,668,674원 이하',
    '주거급여99,583,242원 이하',
    '교육급여101,014,760원 이하',
  ]);
});

test('journey 5: refused in 2026 on a pension that qualifies in 2027', async ({ app }) => {
  await createHousehold(app, { transfers: { nationalPension: '85만' } });
  await analyseRejection(app, { noticeDate: '2026-10-19' });
  await expect(app.getText('이의신청 10일 남았어요')).toBeVisible();
  await expect(app.getText('지금 다시 신청하세요')).toBeVisible();
  await expect(app.getCard('결정 당시 기준으로')).toContainText('820,556원');
  await expect(app.getCard('오늘 기준으로')).toContainText('875,533원');
});

test('journey 6: a helper with forty households', async ({ app, page }) => {
  const options = { householdCount: 40, resultsPerHousehold: 1, now: NOW };
  await installDatabaseFile(
    app,
    await buildDatabaseFile((database) => loadSampleHouseholds(database, options)),
  );
  await app.launch();
  const cards = page.getByRole('button', { name: '인 가구' });
  // The sixth cycle of samples has the oldest notice, received 85 days ago.
  await expect(cards.first()).toContainText(/감나무집 6.*이의신청 5일 남았어요.*서류 0\/5/);
  await expect(cards.filter({ hasText: /\d원/ })).toHaveCount(0);

  await page.getByRole('searchbox').fill('ㄱㅊㄱㄱ 2');
  await expect(cards).toHaveCount(1);
  await cards.click();
  await expect(app.getText('김치가게 2 · 2인 가구')).toBeVisible();
});
