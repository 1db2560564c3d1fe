import { expect } from '@playwright/test';
import { sample } from 'fast-check';

import { buildCounterSheet } from '@/lib/print/counter-sheet';
import { renderPageHtml } from '@/lib/print/page';
import { test } from '@/test/e2e/support/fixtures';
import { analyseRejection, createHousehold } from '@/test/e2e/support/flows';
import { householdArbitrary, SEED } from '@/test/support/arbitraries';
import { buildLargestProfile, buildProfile, PACK_2027, TODAY } from '@/test/support/builders';

/** Prints `html` to a PDF in the test's output directory and returns its page count. */
async function printToPdf(page, html, name) {
  await page.goto('about:blank');
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${name}.pdf`) });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('the counter sheet prints in Korean, with the label as typed', async ({ app, page }) => {
  await createHousehold(app, {
    label: '<b>&"',
    transfers: { basicPension: '35만' },
    tenure: 'renting',
    assets: { monthlyRent: '30만' },
  });
  await app.pressButton('tool.counterSheet.title');
  await printToPdf(page, await app.capturePrintedHtml(), 'counter-sheet');
  await expect(page.locator('body')).toContainText(/기초생활보장 상담 준비표\s*<b>&" · /);
});

test('the counter sheet fits one A4 page, from the smallest household to the largest', async ({ page }) => {
  const randomProfiles = sample(householdArbitrary, { seed: SEED, numRuns: 15 }).map((household) =>
    buildProfile({}, { household }),
  );
  for (const [index, profile] of [buildProfile(), buildLargestProfile(), ...randomProfiles].entries()) {
    const html = renderPageHtml(buildCounterSheet(profile, PACK_2027, TODAY));
    expect.soft(await printToPdf(page, html, `household-${index}`), `household ${index}`).toBe(1);
  }
});

test('the appeal prints on one page with the name and address left blank', async ({ app, page }) => {
  await createHousehold(app, { transfers: { nationalPension: '60만', disabilityPension: '40만' } });
  await analyseRejection(app, { noticeDate: '2026-12-8' });
  await app.pressButton('appeal.openDraft');
  expect(await printToPdf(page, await app.capturePrintedHtml(), 'appeal')).toBe(1);
  await expect(page.locator('.figure')).toHaveText(['성명', '주소', '연락처', '제출일', '신청인 서명']);
});
