import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { reviewDecision } from '@/engine/rejection/review';
import { buildAppealPage, buildAppealText } from '@/lib/print/appeal-draft';
import { buildCounterSheet } from '@/lib/print/counter-sheet';
import { renderPageHtml } from '@/lib/print/page';
import {
  buildNotice,
  buildObligation,
  buildPension,
  buildProfile,
  PACK_2027,
  TODAY,
} from '@/test/support/builders';

const renderSheet = (profile) => renderPageHtml(buildCounterSheet(profile, PACK_2027, TODAY));

function writeAppeal(profile, overrides) {
  const notice = buildNotice({ noticeDate: '2026-10-19', ...overrides });
  return buildAppealText(notice, reviewDecision(profile, notice, BUNDLED_PACKS));
}

describe('counter sheet', () => {
  test.each([
    ['<b>&"', '&lt;b&gt;&amp;&quot;'],
    ['{{date}} $t(appName)', '{{date}} $t(appName)'],
  ])('the label %s stays text', (label, expectedHtml) => {
    expect(renderSheet(buildProfile({}, { label }))).toContain(expectedHtml);
  });

  test('an unknown amount is not printed as 0', () => {
    expect(renderSheet(buildProfile({ financial: null }))).toContain(
      '<span>예금·적금·보험</span><b>아직 모름</b>',
    );
  });
});

describe('appeal draft', () => {
  test('gives the day of receipt and the figures of the pack in force at the decision', () => {
    expect(writeAppeal(buildProfile(buildPension(800_000)))).toMatch(
      /2026년 10월 19일[^]*800,000원[^]*820,556원[^]*선정기준 이하/,
    );
  });

  test.each([
    ['over the threshold', buildPension(850_000)],
    ['with an unknown amount', { financial: null }],
  ])('does not claim eligibility for a household %s', (_name, household) => {
    expect(writeAppeal(buildProfile(household))).not.toContain('선정기준 이하');
  });

  test.each([true, false])(
    'asserts a special circumstance only if it was entered (%s)',
    (specialCircumstance) => {
      const profile = buildProfile(
        {},
        { obligation: buildObligation({ obligorBand: 'high', specialCircumstance }) },
      );
      expect(writeAppeal(profile).includes('부양을 받을 수 없는 사정이 있습니다')).toBe(specialCircumstance);
    },
  );

  test('does not name a refused benefit that the user did not give', () => {
    expect(writeAppeal(buildProfile(), { benefit: null })).toContain('국민기초생활보장 급여 신청');
  });

  test.each([
    ['housing', '받는 곳: 시·도지사'],
    ['education', '받는 곳: 교육감'],
    ['medical', '받는 곳: 시장·군수·구청장'],
  ])('an appeal about %s is addressed with %s', (benefit, expected) => {
    expect(buildAppealPage('', buildNotice({ benefit })).subtitle).toContain(expected);
  });

  test('edited text stays text', () => {
    expect(renderPageHtml(buildAppealPage('<script>alert(1)</script>', buildNotice()))).not.toContain(
      '<script>',
    );
  });
});
